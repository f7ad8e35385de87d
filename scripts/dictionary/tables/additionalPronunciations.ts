import { splitRows } from './parseTable';

/**
 * Sound words, picture-book words and everyday words that CMUdict lacks and that the speech engines
 * disagree on. The rows are model-labelled.
 */
export const ADDITIONAL_PRONUNCIATIONS = new Map(
  splitRows(`
  aah AA1
  aargh AA1 R G
  abbess AE1 B EH2 S
  abuela AA2 B W EY1 L AH0
  abuelo AA2 B W EY1 L OW0
  acclimatize AH0 K L AY1 M AH0 T AY2 Z
  achoo AH0 CH UW1
  adjectival AE2 JH AH0 K T AY1 V AH0 L
  agave AH0 G AA1 V IY0
  ahchoo AA2 CH UW1
  ahem AH0 HH EH1 M
  ahh AA1
  ahhh AA1
  alfresco AE2 L F R EH1 S K OW0
  allosaurus AE2 L AH0 S AO1 R AH0 S
  amylase AE1 M IH0 L EY2 S
  anaesthetise AH0 N EH1 S TH AH0 T AY2 Z
  anesthetize AH0 N EH1 S TH AH0 T AY2 Z
  ankylosaurus AE2 NG K IH0 L AH0 S AO1 R AH0 S
  antipathetic AE2 N T IH0 P AH0 TH EH1 T IH0 K
  antiperspirant AE2 N T IY0 P ER1 S P ER0 AH0 N T
  apatosaurus AH0 P AE2 T AH0 S AO1 R AH0 S
  apiary EY1 P IY0 EH2 R IY0
  app AE1 P
  apposite AE1 P AH0 Z IH0 T
  arachnophobia AH0 R AE2 K N AH0 F OW1 B IY0 AH0
  archaeopteryx AA2 R K IY0 AA1 P T ER0 IH0 K S
  argh AA1 R G
  artefact AA1 R T AH0 F AE2 K T
  asphyxiation AH0 S F IH0 K S IY0 EY1 SH AH0 N
  astern AH0 S T ER1 N
  atishoo AH0 T IH1 SH UW2
  aunty AE1 N T IY0
  aw AO1
  aweigh AH0 W EY1
  awry AH0 R AY1
  aww AO1
  axolotl AE1 K S AH0 L AA2 T AH0 L
  baa B AA1
  bagatelle B AE2 G AH0 T EH1 L
  bairn B EH1 R N
  baklava B AA1 K L AH0 V AA2
  balalaika B AE2 L AH0 L AY1 K AH0
  baluster B AE1 L AH0 S T ER0
  balustrade B AE1 L AH0 S T R EY2 D
  bamboozle B AE2 M B UW1 Z AH0 L
  bani B AA1 N IY0
  bannock B AE1 N AH0 K
  baobab B EY1 OW0 B AE2 B
  basilisk B AE1 S IH0 L IH0 S K
  bassinet B AE2 S IH0 N EH1 T
  baster B EY1 S T ER0
  baulk B AO1 K
  bazillion B AH0 Z IH1 L Y AH0 N
  beauteous B Y UW1 T IY0 AH0 S
  beeswax B IY1 Z W AE2 K S
  besom B IY1 Z AH0 M
  bestie B EH1 S T IY0
  betrothal B IH0 T R OW1 DH AH0 L
  biathlon B AY2 AE1 TH L AA2 N
  bigamy B IH1 G AH0 M IY0
  bigmouth B IH1 G M AW2 TH
  biped B AY1 P EH2 D
  bipedal B AY2 P IY1 D AH0 L
  bitsy B IH1 T S IY0
  blabbermouth B L AE1 B ER0 M AW2 TH
  blackcurrant B L AE1 K K ER0 AH0 N T
  blazon B L EY1 Z AH0 N
  bloodcurdling B L AH1 D K ER0 D L IH0 NG
  blowzy B L AW1 Z IY0
  bluet B L UW1 IH0 T
  boing B OY1 NG
  bonbon B AA1 N B AA2 N
  booger B UH1 G ER0
  boogeyman B UH1 G IY0 M AE2 N
  bowlegged B OW1 L EH2 G IH0 D
  bowsprit B AW1 S P R IH0 T
  bowwow B AW1 W AW2
  brachiosaurus B R AE2 K IY0 AH0 S AO1 R AH0 S
  braggart B R AE1 G ER0 T
  brassiere B R AH0 Z IH1 R
  brigand B R IH1 G AH0 N D
  brilliancy B R IH1 L Y AH0 N S IY0
  brontosaur B R AA1 N T AH0 S AO2 R
  brr B ER1
  brrr B ER1
  bucktoothed B AH1 K T UW2 TH T
  buckyball B AH1 K IY0 B AO2 L
  budgerigar B AH1 JH ER0 IY0 G AA2 R
  buffoonery B AH0 F UW1 N ER0 IY0
  bumpity B AH1 M P IH0 T IY0
  bunion B AH1 N Y AH0 N
  burdock B ER1 D AA2 K
  burgh B ER1 G
  bursar B ER1 S ER0
  calabash K AE1 L AH0 B AE2 SH
  calculi K AE1 L K Y AH0 L AY2
  calve K AE1 V
  camellia K AH0 M IY1 L IY0 AH0
  camphor K AE1 M F ER0
  cantilever K AE1 N T IH0 L IY0 V ER0
  capybara K AE2 P IH0 B AA1 R AH0
  carburettor K AA1 R B AH0 R EH2 T ER0
  carnivora K AA2 R N IH1 V ER0 AH0
  cartographer K AA2 R T AA1 G R AH0 F ER0
  cartography K AA2 R T AA1 G R AH0 F IY0
  casaba K AH0 S AA1 B AH0
  cascara K AE2 S K EH1 R AH0
  castanet K AE2 S T AH0 N EH1 T
  cataleptic K AE2 T AH0 L EH1 P T IH0 K
  catarrh K AH0 T AA1 R
  cayuse K AY1 Y UW2 S
  celeriac S AH0 L EH1 R IY0 AE2 K
  centiliter S EH1 N T IH0 L IY0 T ER0
  cephalic S AH0 F AE1 L IH0 K
  cervices S ER1 V IH0 S IY0 Z
  cesarean S IH0 Z EH1 R IY0 AH0 N
  chamois SH AE1 M IY0
  chapati CH AH0 P AA1 T IY0
  chapatti CH AH0 P AA1 T IY0
  chaperon SH AE1 P ER0 OW0 N
  chenille SH AH0 N IY1 L
  cheroot SH AH0 R UW1 T
  cherubim CH EH1 R AH0 B IH0 M
  chicer SH IY1 K ER0
  chicest SH IY1 K IH0 S T
  chickadee CH IH1 K AH0 D IY2
  chicory CH IH1 K ER0 IY0
  chivalrous SH IH1 V AH0 L R AH0 S
  chocoholic CH AA2 K AH0 HH AA1 L IH0 K
  choirboy K W AY1 R B OY2
  choo CH UW1
  chronometer K R AH0 N AA1 M AH0 T ER0
  ciabatta CH AH0 B AA1 T AH0
  clackety K L AE1 K AH0 T IY0
  claret K L EH1 R IH0 T
  clickety K L IH1 K AH0 T IY0
  clippety K L IH1 P AH0 T IY0
  cloaca K L OW0 EY1 K AH0
  clop K L AA1 P
  cockleshell K AA1 K AH0 L SH EH2 L
  codswallop K AA1 D Z W AA2 L AH0 P
  coital K OW1 IH0 T AH0 L
  colones K AH0 L OW1 N EH2 S
  commutative K AH0 M Y UW1 T AH0 T IH0 V
  concordance K AH0 N K AO1 R D AH0 N S
  conquistador K AA2 N K IY1 S T AH0 D AO2 R
  consomme K AA2 N S AH0 M EY1
  contralto K AH0 N T R AE1 L T OW0
  copulation K AA2 P Y AH0 L EY1 SH AH0 N
  cordiality K AO2 R D IY0 AE1 L IH0 T IY0
  corpulent K AO1 R P Y AH0 L AH0 N T
  corpuscle K AO1 R P AH2 S AH0 L
  cosine K OW1 S AY2 N
  couplet K AH1 P L IH0 T
  courgette K UH2 R ZH EH1 T
  couscous K UW1 S K UW2 S
  coverlet K AH1 V ER0 L IH0 T
  covetous K AH1 V AH0 T AH0 S
  cravat K R AH0 V AE1 T
  crinoline K R IH1 N AH0 L IH0 N
  croquette K R OW0 K EH1 T
  crudites K R UW2 D IH0 T EY1
  cruet K R UW1 IH0 T
  cumulus K Y UW1 M Y AH0 L AH0 S
  currant K ER1 AH0 N T
  cygnet S IH1 G N IH0 T
  dal D AA1 L
  damnedest D AE1 M D IH0 S T
  daren't D EH1 R N T
  decal D IY1 K AE2 L
  defecate D EH1 F AH0 K EY2 T
  demigod D EH1 M IY0 G AA2 D
  demount D IY0 M AW1 N T
  deputation D EH2 P Y AH0 T EY1 SH AH0 N
  descant D EH1 S K AE2 N T
  dhoti D OW1 T IY0
  dhow D AW1
  diarrhea D AY2 AH0 R IY1 AH0
  diarrhoea D AY2 AH0 R IY1 AH0
  didgeridoo D IH2 JH ER0 IH0 D UW1
  digraph D AY1 G R AE2 F
  dilapidation D IH0 L AE2 P IH0 D EY1 SH AH0 N
  dino D AY1 N OW0
  diorama D AY2 AH0 R AE1 M AH0
  diplodocus D IH0 P L AA1 D AH0 K AH0 S
  diplomata D IH0 P L OW1 M AH0 T AH0
  disambiguate D IH0 S AE2 M B IH1 G Y UW2 EY2 T
  disconsolate D IH0 S K AA1 N S AH0 L AH0 T
  distrait D IH0 S T R EY1
  divot D IH1 V AH0 T
  dokey D OW1 K IY0
  dolorous D OW1 L ER0 AH0 S
  domicile D AA1 M IH0 S AY2 L
  dosa D OW1 S AH0
  draughtsman D R AE1 F T S M AH0 N
  draughtsmen D R AE1 F T S M AH0 N
  ducat D AH1 K AH0 T
  duenna D UW2 EH1 N AH0
  dullard D AH1 L ER0 D
  duvet D UW2 V EY1
  echidna IH0 K IH1 D N AH0
  eclair EY2 K L EH1 R
  ecu EY2 K Y UW1
  edamame EH2 D AH0 M AA1 M EY2
  eeek IY1 K
  eek IY1 K
  eensy IY1 N S IY0
  elocutionary EH2 L AH0 K Y UW1 SH AH0 N EH2 R IY0
  emoji IH0 M OW1 JH IY0
  enquiry EH2 N K W AY1 R IY0
  epaulet EH1 P AH0 L EH2 T
  epaulette EH1 P AH0 L EH2 T
  epiglottis EH2 P IH0 G L AA1 T IH0 S
  equilateral IY0 K W IH0 L AE1 T ER0 AH0 L
  esophagi IH0 S AA1 F AH0 G AY2
  eww UW1
  exaltation EH2 G Z AO2 L T EY1 SH AH0 N
  exclamatory EH2 K S K L AE1 M AH0 T AO2 R IY0
  exhibitionism EH2 K S IH0 B IH1 SH AH0 N IH0 Z AH0 M
  exoplanet EH1 K S OW0 P L AE2 N IH0 T
  exportation EH2 K S P AO2 R T EY1 SH AH0 N
  expository EH2 K S P AA1 Z IH0 T AO2 R IY0
  expostulate EH2 K S P AA1 S CH AH0 L EY2 T
  extemporaneous EH2 K S T EH2 M P ER0 EY1 N IY0 AH0 S
  exultation EH2 G Z AH2 L T EY1 SH AH0 N
  fa F AA1
  fakir F AH0 K IH1 R
  famish F AE1 M IH0 SH
  faun F AO1 N
  fi F AY1
  fiche F IY1 SH
  flautist F L AO1 T IH0 S T
  flibbertigibbet F L IH1 B ER0 T IY0 JH IH0 B IH0 T
  flyswatter F L AY1 S W AA2 T ER0
  fo F OW1
  fogey F OW1 G IY0
  fontanel F AA2 N T AH0 N EH1 L
  fontanelle F AA2 N T AH0 N EH1 L
  forestation F AO2 R AH0 S T EY1 SH AH0 N
  forsooth F AO2 R S UW1 TH
  forwent F AO2 R W EH1 N T
  fricassee F R IH1 K AH0 S IY0
  frontiersman F R AH2 N T IH1 R Z M AH0 N
  fuchsia F Y UW1 SH AH0
  fum F AH1 M
  funereal F Y UW2 N IH1 R IY0 AH0 L
  funicular F Y UW2 N IH1 K Y AH0 L ER0
  furore F Y UH1 R AO2 R
  gaiety G EY1 AH0 T IY0
  gallivant G AE1 L IH0 V AE2 N T
  gambol G AE1 M B AH0 L
  gamine G AE2 M IY1 N
  gangling G AE1 NG G L IH0 NG
  gazillion G AH0 Z IH1 L Y AH0 N
  geezer G IY1 Z ER0
  geld G EH1 L D
  genealogist JH IY0 N IY0 AA1 L AH0 JH IH0 S T
  genii JH IY1 N IY0 AY2
  genuflect JH EH1 N Y AH0 F L EH2 K T
  gesticulate JH EH2 S T IH1 K Y AH0 L EY2 T
  gherkin G ER1 K IH0 N
  giantess JH AY1 AH0 N T EH2 S
  gibbet JH IH1 B IH0 T
  ginkgo G IH1 NG K OW0
  ginormous JH AY2 N AO1 R M AH0 S
  glenoid G L IY1 N OY2 D
  gloop G L UW1 P
  gloopy G L UW1 P IY0
  glug G L AH1 G
  gobbledegook G AA1 B AH0 L D IY0 G UH2 K
  godchildren G AA1 D CH IH0 L D R AH0 N
  gonorrhea G AA2 N AH0 R IY1 AH0
  gonorrhoea G AA2 N AH0 R IY1 AH0
  goober G UW1 B ER0
  goopy G UW1 P IY0
  gosling G AA1 Z L IH0 NG
  graffito G R AH0 F IY1 T OW0
  gramma G R AE1 M AH0
  grampa G R AE1 M P AH0
  gramps G R AE1 M P S
  granary G R EY1 N AH0 R IY0
  granulate G R AE1 N Y AH0 L EY2 T
  grapheme G R AE1 F IY2 M
  grenadier G R EH2 N AH0 D IH1 R
  groyne G R OY1 N
  grr G ER1
  grrr G ER1
  guillemot G IH1 L AH0 M AA2 T
  gybe JH AY1 B
  haha HH AA1 HH AA2
  hahaha HH AA2 HH AA2 HH AA1
  halal HH AH0 L AA1 L
  halyard HH AE1 L Y ER0 D
  haversack HH AE1 V ER0 S AE2 K
  hedonist HH IY1 D AH0 N IH0 S T
  helter HH EH1 L T ER0
  hematoma HH IY2 M AH0 T OW1 M AH0
  hemorrhoid HH EH1 M AH0 R OY2 D
  heptagon HH EH1 P T AH0 G AA2 N
  hexadecimal HH EH2 K S AH0 D EH1 S IH0 M AH0 L
  hiccough HH IH1 K AH2 P
  hie HH AY1
  higgledy HH IH1 G AH0 L D IY0
  hippity HH IH1 P IH0 T IY0
  hiya HH AY1 Y AH0
  hmm HH M
  hmmm HH M
  hobgoblin HH AA1 B G AA2 B L IH0 N
  hocus HH OW1 K AH0 S
  homograph HH AA1 M AH0 G R AE2 F
  hoo HH UW1
  hoppity HH AA1 P IH0 T IY0
  hosanna HH OW0 Z AE1 N AH0
  hotheaded HH AA1 T HH EH2 D IH0 D
  how're HH AW1 ER0
  huh HH AH1
  hullabaloo HH AH2 L AH0 B AH0 L UW1
  humanitarianism HH Y UW2 M AE2 N IH0 T EH1 R IY0 AH0 N IH0 Z AH0 M
  hurray HH UH2 R EY1
  hydrangea HH AY2 D R EY1 N JH AH0
  hydroplane HH AY1 D R AH0 P L EY2 N
  hygienic HH AY2 JH IY1 N IH0 K
  hypotenuse HH AY2 P AA1 T AH0 N UW2 S
  ichthyosaur IH1 K TH IY0 AH0 S AO2 R
  icky IH1 K IY0
  iguanodon IH0 G W AA1 N AH0 D AA2 N
  illumine IH0 L UW1 M IH0 N
  immodest IH0 M AA1 D AH0 S T
  impermeable IH0 M P ER1 M IY0 AH0 B AH0 L
  imperturbable IH0 M P ER0 T ER1 B AH0 B AH0 L
  improvident IH0 M P R AA1 V IH0 D AH0 N T
  impudence IH1 M P Y AH0 D AH0 N S
  impudent IH1 M P Y AH0 D AH0 N T
  inbuilt IH1 N B IH0 L T
  incandescence IH2 N K AH0 N D EH1 S AH0 N S
  incy IH1 N S IY0
  indigestible IH2 N D IH0 JH EH1 S T IH0 B AH0 L
  infelicity IH2 N F AH0 L IH1 S IH0 T IY0
  inflexion IH0 N F L EH1 K SH AH0 N
  interment IH0 N T ER1 M AH0 N T
  intransitive IH0 N T R AE1 N S IH0 T IH0 V
  ironmonger AY1 ER0 N M AH2 NG G ER0
  irreproachable IH0 R IH0 P R OW1 CH AH0 B AH0 L
  irresolute IH0 R EH1 Z AH0 L UW2 T
  irretrievable IH2 R IH0 T R IY1 V AH0 B AH0 L
  italicize IH0 T AE1 L IH0 S AY2 Z
  itsy IH1 T S IY0
  jamboree JH AE2 M B AH0 R IY1
  jammies JH AE1 M IY0 Z
  jewellery JH UW1 AH0 L ER0 IY0
  jocularity JH AA2 K Y AH0 L EH1 R IH0 T IY0
  kaboom K AH0 B UW1 M
  kapow K AH0 P AW1
  kedgeree K EH1 JH ER0 IY2
  kerplop K ER0 P L AA1 P
  kerplunk K ER0 P L AH1 NG K
  kersplash K ER0 S P L AE1 SH
  kibosh K AY1 B AA2 SH
  kindhearted K AY1 N D HH AA2 R T IH0 D
  kinsfolk K IH1 N Z F OW0 K
  klaxon K L AE1 K S AH0 N
  kraken K R AA1 K AH0 N
  laburnum L AH0 B ER1 N AH0 M
  lacuna L AH0 K Y UW1 N AH0
  lagniappe L AE1 N Y AE2 P
  lamentation L AE2 M AH0 N T EY1 SH AH0 N
  languor L AE1 NG G ER0
  languorous L AE1 NG G ER0 AH0 S
  larynges L AH0 R IH1 N JH IY0 Z
  lasagne L AH0 Z AA1 N Y AH0
  laundress L AO1 N D R AH0 S
  lavage L AH0 V AA1 ZH
  leprechaun L EH1 P R AH0 K AO2 N
  ligature L IH1 G AH0 CH ER0
  lightninged L AY1 T N IH0 NG D
  limeade L AY2 M EY1 D
  lioness L AY1 AH0 N EH2 S
  lionhearted L AY1 AH0 N HH AA2 R T IH0 D
  liquorice L IH1 K ER0 IH0 SH
  loganberry L OW1 G AH0 N B EH2 R IY0
  luxuriate L AH0 G ZH UH1 R IY0 EY2 T
  lyrebird L AY1 R B ER0 D
  mage M EY1 JH
  magnanimity M AE2 G N AH0 N IH1 M IH0 T IY0
  maharajah M AA2 HH AH0 R AA1 JH AH0
  maharani M AA2 HH AH0 R AA1 N IY0
  malachite M AE1 L AH0 K AY2 T
  manege M AE2 N EH1 ZH
  manoeuvre M AH0 N UW1 V ER0
  marionette M EH2 R IY0 AH0 N EH1 T
  masseur M AH0 S ER1
  masseuse M AH0 S UW1 S
  maths M AE1 TH S
  matriculation M AH0 T R IH0 K Y AH0 L EY1 SH AH0 N
  mattock M AE1 T AH0 K
  mayoress M EY1 ER0 EH2 S
  meerkat M IH1 R K AE2 T
  megalith M EH1 G AH0 L IH0 TH
  megalodon M EH1 G AH0 L AH0 D AA2 N
  menage M EY2 N AA1 ZH
  meow M IY0 AW1
  meringue M AH0 R AE1 NG
  metallurgist M EH1 T AH0 L ER0 JH IH0 S T
  meteoroid M IY1 T IY0 ER0 OY2 D
  methinks M IH0 TH IH1 NG K S
  metronome M EH1 T R AH0 N OW0 M
  mewl M Y UW1 L
  miaow M IY0 AW1
  mightn't M AY1 T AH0 N T
  millinery M IH1 L IH0 N EH2 R IY0
  mindbogglingly M AY1 N D B AA2 G L IH0 NG L IY0
  minibeast M IH1 N IY0 B IY2 S T
  mitosis M AY2 T OW1 S IH0 S
  mizzen M IH1 Z AH0 N
  mmm M
  momma M AA1 M AH0
  moneylender M AH1 N IY0 L EH2 N D ER0
  mongrel M AA1 NG G R AH0 L
  moonscape M UW1 N S K EY2 P
  moorhen M UH1 R HH EH2 N
  motocross M OW1 T OW0 K R AO2 S
  multiplicative M AH2 L T IH0 P L IH1 K AH0 T IH0 V
  muscleman M AH1 S AH0 L M AE2 N
  must've M AH1 S T AH0 V
  mwah M W AA1
  mynah M AY1 N AH0
  mys M AY1 Z
  naiad N AY1 AE2 D
  naivety N AY2 IY1 V AH0 T IY0
  nana N AE1 N AH0
  narwhal N AA1 R W AH0 L
  nebulae N EH1 B Y AH0 L IY0
  necrophilia N EH2 K R AH0 F IH1 L IY0 AH0
  nectarine N EH2 K T AH0 R IY1 N
  negligee N EH2 G L IH0 ZH EY1
  nightie N AY1 T IY0
  nocturne N AA1 K T ER0 N
  noggin N AA1 G IH0 N
  nominative N AA1 M IH0 N AH0 T IH0 V
  nosegay N OW1 Z G EY2
  nougat N UW1 G AH0 T
  nutriment N UW1 T R IH0 M AH0 N T
  nymphomania N IH0 M F AH0 M EY1 N IY0 AH0
  o'er OW1 ER0
  obelisk AA1 B AH0 L IH0 S K
  ocarina AA2 K AH0 R IY1 N AH0
  ocher OW1 K ER0
  ohh OW1
  oho OW0 HH OW1
  oink OY1 NG K
  okapi OW0 K AA1 P IY0
  okey OW1 K IY0
  ombudsmen AA1 M B AH0 D Z M AH0 N
  omelette AA1 M AH0 L IH0 T
  omniscience AA2 M N IH1 SH AH0 N S
  onomatopoeia AA2 N AH0 M AA2 T AH0 P IY1 AH0
  oof UW1 F
  ooh UW1
  oooh UW1
  oops UW1 P S
  oopsie UW1 P S IY0
  opa OW1 P AH0
  orangeade AO2 R IH0 N JH EY1 D
  orientate AO1 R IY0 AH0 N T EY2 T
  orienteering AO2 R IY0 AH0 N T IH1 R IH0 NG
  orthographic AO2 R TH AH0 G R AE1 F IH0 K
  orthopedics AO2 R TH AH0 P IY1 D IH0 K S
  ouch AW1 CH
  oughtn't AO1 T AH0 N T
  outmanoeuvre AW2 T M AH0 N UW1 V ER0
  ovary OW1 V ER0 IY0
  ow AW1
  oyez OW0 Y EY1
  pachyderm P AE1 K IH0 D ER0 M
  paella P AA2 EY1 Y AH0
  palaver P AH0 L AE1 V ER0
  paleolithic P EY2 L IY0 AH0 L IH1 TH IH0 K
  palindrome P AE1 L IH0 N D R OW0 M
  pangolin P AE1 NG G AH0 L IH0 N
  pantie P AE1 N T IY0
  papoose P AE2 P UW1 S
  papyri P AH0 P AY1 R AY2
  papyrus P AH0 P AY1 R AH0 S
  paracetamol P EH2 R AH0 S IY1 T AH0 M AA2 L
  parachutist P EH1 R AH0 SH UW2 T IH0 S T
  paragliding P EH1 R AH0 G L AY2 D IH0 NG
  parasaurolophus P EH2 R AH0 S AO2 R AA1 L AH0 F AH0 S
  paratyphoid P EH2 R AH0 T AY1 F OY2 D
  parotid P AH0 R AA1 T IH0 D
  paroxysm P EH1 R AH0 K S IH0 Z AH0 M
  pastille P AE2 S T IY1 L
  pasturage P AE1 S CH ER0 IH0 JH
  pasty P EY1 S T IY0
  patricide P AE1 T R IH0 S AY2 D
  pavlova P AE2 V L OW1 V AH0
  peahen P IY1 HH EH2 N
  peashooter P IY1 SH UW2 T ER0
  peccary P EH1 K AH0 R IY0
  pentagonal P EH2 N T AE1 G AH0 N AH0 L
  perambulator P ER0 AE1 M B Y AH0 L EY2 T ER0
  periwinkle P EH1 R IH0 W IH0 NG K AH0 L
  permafrost P ER1 M AH0 F R AO2 S T
  persimmon P ER0 S IH1 M AH0 N
  phalli F AE1 L AY2
  pharmacopoeia F AA2 R M AH0 K AH0 P IY1 AH0
  phew F Y UW1
  phial F AY1 AH0 L
  philosophize F IH0 L AA1 S AH0 F AY2 Z
  phototypesetter F OW0 T OW0 T AY1 P S EH2 T ER0
  physiotherapist F IH0 Z IY0 OW0 TH EH1 R AH0 P IH0 S T
  physiotherapy F IH0 Z IY0 OW0 TH EH1 R AH0 P IY0
  piggledy P IH1 G AH0 L D IY0
  pilchard P IH1 L CH ER0 D
  pinafore P IH1 N AH0 F AO2 R
  pinata P IH0 N Y AA1 T AH0
  piquancy P IY1 K AH0 N S IY0
  piteous P IH1 T IY0 AH0 S
  pitter P IH1 T ER0
  plaice P L EY1 S
  plainclothesman P L EY1 N K L OW2 DH Z M AH0 N
  plesiosaur P L IY1 S IY0 AH0 S AO2 R
  plimsoll P L IH1 M S AH0 L
  pocus P OW1 K AH0 S
  podiatry P AH0 D AY1 AH0 T R IY0
  polliwog P AA1 L IY0 W AA2 G
  poly P OW1 L IY0
  polygamist P AH0 L IH1 G AH0 M IH0 S T
  polytheist P AA1 L IY0 TH IY2 IH0 S T
  polythene P AA1 L IY0 TH IY2 N
  portcullis P AO2 R T K AH1 L IH0 S
  posthumous P AA1 S CH AH0 M AH0 S
  posy P OW1 Z IY0
  praline P R AA1 L IY0 N
  predication P R EH2 D IH0 K EY1 SH AH0 N
  prehensile P R IY0 HH EH1 N S AY2 L
  preposition P R EH2 P AH0 Z IH1 SH AH0 N
  prepositional P R EH2 P AH0 Z IH1 SH AH0 N AH0 L
  presentiment P R IH0 Z EH1 N T IH0 M AH0 N T
  prithee P R IH1 DH IY0
  privateer P R AY2 V AH0 T IH1 R
  promontory P R AA1 M AH0 N T AO2 R IY0
  prophesy P R AA1 F AH0 S AY2
  protractor P R OW0 T R AE1 K T ER0
  protrusion P R OW0 T R UW1 ZH AH0 N
  provender P R AA1 V AH0 N D ER0
  psst P S T
  pteranodon T AH0 R AE1 N AH0 D AA2 N
  pterodactyl T EH2 R AH0 D AE1 K T IH0 L
  pterosaur T EH1 R AH0 S AO2 R
  puce P Y UW1 S
  pulsation P AH2 L S EY1 SH AH0 N
  pulverization P AH2 L V ER0 IH0 Z EY1 SH AH0 N
  pupae P Y UW1 P IY0
  pupal P Y UW1 P AH0 L
  quadrilateral K W AA2 D R IH0 L AE1 T ER0 AH0 L
  quadrille K W AA2 D R IH1 L
  quadruped K W AA1 D R AH0 P EH2 D
  quatrain K W AA1 T R EY2 N
  quesadilla K EY2 S AH0 D IY1 Y AH0
  quokka K W AA1 K AH0
  radii R EY1 D IY0 AY2
  ragamuffin R AE1 G AH0 M AH2 F IH0 N
  rajah R AA1 JH AH0
  ramen R AA1 M AH0 N
  rapacious R AH0 P EY1 SH AH0 S
  rappel R AH0 P EH1 L
  rapscallion R AE2 P S K AE1 L Y AH0 N
  recursion R IH0 K ER1 ZH AH0 N
  redcurrant R EH1 D K ER0 AH0 N T
  regurgitation R IH0 G ER0 JH IH0 T EY1 SH AH0 N
  relegation R EH2 L AH0 G EY1 SH AH0 N
  remonstrance R IH0 M AA1 N S T R AH0 N S
  remonstrate R IH0 M AA1 N S T R EY2 T
  reran R IY0 R AE1 N
  reticulated R IH0 T IH1 K Y AH0 L EY2 T IH0 D
  rewound R IY0 W AW1 N D
  rialto R IY0 AE1 L T OW0
  ribbit R IH1 B IH0 T
  rigmarole R IH1 G M AH0 R OW0 L
  ringlet R IH1 NG L IH0 T
  rivulet R IH1 V Y AH0 L IH0 T
  rollick R AA1 L IH0 K
  roly R OW1 L IY0
  roti R OW1 T IY0
  runic R UW1 N IH0 K
  sadhu S AA1 D UW2
  sagacious S AH0 G EY1 SH AH0 S
  sagacity S AH0 G AE1 S IH0 T IY0
  sahib S AA1 HH IH0 B
  salmonellae S AE2 L M AH0 N EH1 L IY0
  saltine S AO2 L T IY1 N
  salutation S AE2 L Y AH0 T EY1 SH AH0 N
  sandpiper S AE1 N D P AY2 P ER0
  sarcophagi S AA2 R K AA1 F AH0 G AY2
  satyr S EY1 T ER0
  sauropod S AO1 R AH0 P AA2 D
  scalawag S K AE1 L AH0 W AE2 G
  scarab S K EH1 R AH0 B
  scherzo S K EH1 R T S OW0
  schnitzel SH N IH1 T S AH0 L
  schuss SH UH1 S
  scimitar S IH1 M IH0 T AA2 R
  scintillate S IH1 N T IH0 L EY2 T
  scrumptious S K R AH1 M P SH AH0 S
  seascape S IY1 S K EY2 P
  sellotape S EH1 L AH0 T EY2 P
  semaphore S EH1 M AH0 F AO2 R
  senorita S EY2 N Y AH0 R IY1 T AH0
  sentience S EH1 N SH AH0 N S
  sentient S EH1 N SH AH0 N T
  septicemia S EH2 P T IH0 S IY1 M IY0 AH0
  sepulcher S EH1 P AH0 L K ER0
  serape S AH0 R AA1 P IY0
  seraph S EH1 R AH0 F
  serviette S ER0 V IY0 EH1 T
  sh SH
  shallot SH AH0 L AA1 T
  shan't SH AE1 N T
  shepherdess SH EH1 P ER0 D EH2 S
  shh SH
  shhh SH
  sightread S AY1 T R IY0 D
  signalman S IH1 G N AH0 L M AH0 N
  silage S AY1 L IH0 JH
  simile S IH1 M IH0 L IY0
  sinew S IH1 N Y UW2
  sirrah S IH1 R AH0
  sisal S AY1 S AH0 L
  sixpence S IH1 K S P AH0 N S
  skedaddle S K IH0 D AE1 D AH0 L
  skelter S K EH1 L T ER0
  smartypants S M AA1 R T IY0 P AE2 N T S
  snigger S N IH1 G ER0
  solemnify S AH0 L EH1 M N IH0 F AY2
  sorceress S AO1 R S ER0 AH0 S
  sparerib S P EH1 R R IH2 B
  spinosaurus S P AY2 N AH0 S AO1 R AH0 S
  splish S P L IH1 SH
  splosh S P L AA1 SH
  sporran S P AO1 R AH0 N
  squab S K W AA1 B
  ssh SH
  stamen S T EY1 M AH0 N
  stenography S T AH0 N AA1 G R AH0 F IY0
  stickleback S T IH1 K AH0 L B AE2 K
  stingray S T IH1 NG R EY2
  stouthearted S T AW1 T HH AA2 R T IH0 D
  stupefy S T UW1 P AH0 F AY2
  subtrahend S AH1 B T R AH0 HH EH2 N D
  succotash S AH1 K AH0 T AE2 SH
  suet S UW1 IH0 T
  sultana S AH2 L T AE1 N AH0
  swoosh S W UW1 SH
  sycophant S IH1 K AH0 F AH0 N T
  synopses S IH0 N AA1 P S IY0 Z
  tada T AA2 D AA1
  tagliatelle T AE2 L Y AH0 T EH1 L IY0
  tali T EY1 L AY2
  talus T EY1 L AH0 S
  tamale T AH0 M AA1 L IY0
  tangram T AE1 N G R AE2 M
  tanka T AA1 NG K AH0
  tapioca T AE2 P IY0 OW1 K AH0
  tapir T EY1 P ER0
  tarpaulin T AA2 R P AO1 L IH0 N
  tarragon T AE1 R AH0 G AA2 N
  taupe T OW1 P
  teehee T IY0 HH IY1
  telekinesis T EH2 L AH0 K IH0 N IY1 S IH0 S
  tepee T IY1 P IY0
  terrapin T EH1 R AH0 P IH0 N
  testis T EH1 S T IH0 S
  that've DH AE1 T AH0 V
  theoretic TH IY0 AH0 R EH1 T IH0 K
  there've DH EH1 R AH0 V
  thingamajig TH IH1 NG AH0 M AH0 JH IH0 G
  tigress T AY1 G R AH0 S
  til T IH1 L
  tis T IH1 Z
  titmice T IH1 T M AY2 S
  tobacconist T AH0 B AE1 K AH0 N IH0 S T
  tombola T AA2 M B OW1 L AH0
  tomfoolery T AA2 M F UW1 L ER0 IY0
  topographer T AH0 P AA1 G R AH0 F ER0
  topsy T AA1 P S IY0
  toreador T AO1 R IY0 AH0 D AO2 R
  toucan T UW1 K AE2 N
  tousle T AW1 Z AH0 L
  tragedian T R AH0 JH IY1 D IY0 AH0 N
  tranquillise T R AE1 NG K W IH0 L AY2 Z
  transitive T R AE1 N S IH0 T IH0 V
  trapezoid T R AE1 P AH0 Z OY2 D
  treacle T R IY1 K AH0 L
  trigonometry T R IH0 G AH0 N AA1 M AH0 T R IY0
  trigraph T R AY1 G R AE2 F
  trillionth T R IH1 L Y AH0 N TH
  tripos T R AY1 P AA2 S
  trivet T R IH1 V IH0 T
  trousseau T R UW1 S OW0
  tulle T UW1 L
  tum T AH1 M
  tuppence T AH1 P AH0 N S
  tuppenny T AH1 P AH0 N IY0
  tureen T AH0 R IY1 N
  turvy T ER1 V IY0
  twerp T W ER1 P
  twilit T W AY1 L IH0 T
  tyrannosaur T IH0 R AE1 N AH0 S AO2 R
  ugh AH1 G
  uh AH1
  ululate AH1 L Y AH0 L EY2 T
  um AH1 M
  undulation AH2 N JH AH0 L EY1 SH AH0 N
  unhygienic AH2 N HH AY2 JH IY1 N IH0 K
  unquenchable AH2 N K W EH1 N CH AH0 B AH0 L
  upperclassmen AH2 P ER0 K L AE1 S M AH0 N
  uteri Y UW1 T ER0 AY2
  utilitarianism Y UW2 T IH0 L IH0 T EH1 R IY0 AH0 N IH0 Z AH0 M
  uvula Y UW1 V Y AH0 L AH0
  vaginae V AH0 JH AY1 N IY0
  valise V AH0 L IY1 S
  veg V EH1 JH
  velociraptor V AH0 L AA1 S IH0 R AE2 P T ER0
  verbose V ER0 B OW1 S
  verbosity V ER0 B AA1 S IH0 T IY0
  verdure V ER1 JH ER0
  vermicelli V ER0 M IH0 CH EH1 L IY0
  verruca V AH0 R UW1 K AH0
  viand V AY1 AH0 N D
  vinaigrette V IH0 N AH0 G R EH1 T
  vivisection V IH0 V IH0 S EH1 K SH AH0 N
  vizier V IH0 Z IH1 R
  vroom V R UW1 M
  vuvuzela V UW2 V UW2 Z EY1 L AH0
  wahoo W AA2 HH UW1
  walkie W AO1 K IY0
  wassail W AA1 S AH0 L
  wastage W EY1 S T IH0 JH
  weensy W IY1 N S IY0
  what'd W AH1 T IH0 D
  what're W AH1 T ER0
  what've W AH1 T AH0 V
  whatchamacallit W AH1 CH AH0 M AH0 K AO2 L IH0 T
  whatshisname W AH1 T S IH0 Z N EY2 M
  whee W IY1
  where've W EH1 R AH0 V
  whereat W EH2 R AE1 T
  whereof W EH2 R AH1 V
  whippet W IH1 P IH0 T
  whippoorwill W IH1 P ER0 W IH0 L
  whirligig W ER1 L IH0 G IH2 G
  who're HH UW1 ER0
  whoo HH UW1
  whoops W UH1 P S
  whoopsie W UW1 P S IY0
  whoosh W UW1 SH
  wibble W IH1 B AH0 L
  wifi W AY1 F AY2
  wildebeest W IH1 L D AH0 B IY2 S T
  wincy W IH1 N S IY0
  windjammer W IH1 N D JH AE2 M ER0
  withal W IH0 DH AO1 L
  woohoo W UW1 HH UW2
  yay Y EY1
  yeomen Y OW1 M AH0 N
  yikes Y AY1 K S
  yippee Y IH0 P IY1
  yoghurt Y OW1 G ER0 T
  yogourt Y OW1 G ER0 T
  yoo Y UW1
  youngish Y AH1 NG IH0 SH
  yuck Y AH1 K
  yum Y AH1 M
  zonked Z AA1 NG K T
  zzz Z
`),
);
