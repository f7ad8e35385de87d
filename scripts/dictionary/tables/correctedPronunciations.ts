import { splitRows } from './parseTable';

/** Words whose CMUdict transcription is wrong or a poor default. The rows are model-labelled. */
export const CORRECTED_PRONUNCIATIONS = new Map(
  splitRows(`
  a AH0
  abdomen AE1 B D AH0 M AH0 N
  accent AE1 K S EH2 N T
  accompaniment AH0 K AH1 M P AH0 N IH0 M AH0 N T
  accursed AH0 K ER1 S IH0 D
  addict AE1 D IH0 K T
  aerobic EH2 R OW1 B IH0 K
  aerobics EH2 R OW1 B IH0 K S
  africa AE1 F R IH0 K AH0
  aisha AY2 IY1 SH AH0
  aladdin AH0 L AE1 D IH0 N
  alchemist AE1 L K AH0 M IH0 S T
  alcohol AE1 L K AH0 HH AO2 L
  alejandro AA2 L EH2 HH AA1 N D R OW0
  alienate EY1 L IY0 AH0 N EY2 T
  alms AA1 M Z
  aluminium AE2 L Y UW2 M IH1 N IY0 AH0 M
  alzheimer AA1 L T S HH AY2 M ER0
  amateur AE1 M AH0 CH ER0
  amie EY1 M IY0
  ampere AE1 M P IH2 R
  anemone AH0 N EH1 M AH0 N IY0
  angeline AE1 N JH AH0 L IY2 N
  angelita AE2 N JH AH0 L IY1 T AH0
  annul AH0 N AH1 L
  antitheses AE2 N T IH1 TH AH0 S IY0 Z
  antithesis AE2 N T IH1 TH AH0 S IH0 S
  anybody EH1 N IY0 B AA2 D IY0
  appendicitis AH0 P EH2 N D IH0 S AY1 T IH0 S
  archangel AA1 R K EY2 N JH AH0 L
  archetypal AA2 R K IH0 T AY1 P AH0 L
  aren't AA1 R N T
  arithmetic AH0 R IH1 TH M AH0 T IH0 K
  arkansas AA1 R K AH0 N S AO2
  aromatherapy AH0 R OW0 M AH0 TH EH1 R AH0 P IY0
  asexual EY2 S EH1 K SH UW2 AH0 L
  atheism EY1 TH IY0 IH0 Z AH0 M
  baba B AA1 B AA2
  backstreet B AE1 K S T R IY0 T
  baguette B AE2 G EH1 T
  bangladesh B AA2 NG G L AH0 D EH1 SH
  barack B AH0 R AA1 K
  barfly B AA1 R F L AY2
  beanstalk B IY1 N S T AO2 K
  belize B AH0 L IY1 Z
  beret B AH0 R EY1
  bibliographic B IH2 B L IY0 AH0 G R AE1 F IH0 K
  blase B L AA2 Z EY1
  blotch B L AA1 CH
  bogie B OW1 G IY0
  bossy B AO1 S IY0
  brandied B R AE1 N D IY0 D
  brandying B R AE1 N D IY0 IH0 NG
  britney B R IH1 T N IY0
  bronchial B R AA1 NG K IY0 AH0 L
  brooch B R OW1 CH
  brougham B R UW1 AH0 M
  bulimia B UW2 L IY1 M IY0 AH0
  bulimic B UW2 L IY1 M IH0 K
  bullseye B UH1 L Z AY2
  bureaucracy B Y UH2 R AA1 K R AH0 S IY0
  businesswomen B IH1 Z N AH0 S W IH2 M IH0 N
  cacao K AH0 K AA1 OW0
  cafe K AE2 F EY1
  callie K AE1 L IY0
  cameraman K AE1 M ER0 AH0 M AE2 N
  camus K AE2 M UW1
  carissa K AH0 R IH1 S AH0
  cashmere K AE1 SH M IH0 R
  cataclysm K AE1 T AH0 K L IH0 Z AH0 M
  catcher K AE1 CH ER0
  catsup K AE1 T S AH0 P
  causality K AO2 Z AE1 L IH0 T IY0
  cellist CH EH1 L IH0 S T
  chardonnay SH AA2 R D AH0 N EY1
  chauvinistic SH OW0 V IH0 N IH1 S T IH0 K
  chestnut CH EH1 S T N AH2 T
  chihuahua CH IH0 W AA1 W AH0
  chimera K AY2 M IH1 R AH0
  cigar S IH0 G AA1 R
  closer K L OW1 S ER0
  clumsily K L AH1 M Z IH0 L IY0
  codeine K OW1 D IY0 N
  coed K OW1 EH2 D
  coleslaw K OW1 L S L AO2
  colin K AA1 L IH0 N
  collagen K AA1 L AH0 JH AH0 N
  compress K AH0 M P R EH1 S
  concrete K AA1 N K R IY0 T
  condor K AA1 N D AO2 R
  confound K AH0 N F AW1 N D
  corps K AO1 R
  cosmology K AA2 Z M AA1 L AH0 JH IY0
  cranial K R EY1 N IY0 AH0 L
  croissant K R W AA2 S AA1 N T
  crosby K R AA1 Z B IY0
  cruelty K R UW1 AH0 L T IY0
  crumbly K R AH1 M B L IY0
  cuckoo K UW1 K UW2
  cyclone S AY1 K L OW0 N
  dais D EY1 IH0 S
  darren D EH1 R AH0 N
  datum D EY1 T AH0 M
  dauphin D AO1 F IH0 N
  decade D EH1 K EY2 D
  decoy D IY1 K OY2
  deliciously D IH0 L IH1 SH AH0 S L IY0
  delimiter D IH0 L IH1 M IH0 T ER0
  deloris D AH0 L AO1 R IH0 S
  dementia D IH0 M EH1 N SH AH0
  desecrate D EH1 S AH0 K R EY2 T
  deserter D IH0 Z ER1 T ER0
  desiree D EH2 Z IH0 R EY1
  detach D IH0 T AE1 CH
  detachable D IH0 T AE1 CH AH0 B AH0 L
  detachment D IH0 T AE1 CH M AH0 N T
  detour D IY1 T UH2 R
  devour D IH0 V AW1 ER0
  diamond D AY1 AH0 M AH0 N D
  diesel D IY1 Z AH0 L
  dinghy D IH1 NG G IY0
  dion D IY1 AA2 N
  diphtheria D IH0 F TH IH1 R IY0 AH0
  disobey D IH0 S OW0 B EY1
  disused D IH0 S Y UW1 Z D
  doorknob D AO1 R N AA2 B
  dopamine D OW1 P AH0 M IY2 N
  dos D UW1 Z
  dossier D AO1 S IY0 EY2
  dost D AH1 S T
  doth D AH1 TH
  earring IH1 R R IH0 NG
  echinacea EH2 K IH0 N EY1 SH AH0
  eh EY1
  eldest EH1 L D IH0 S T
  elijah IH0 L AY1 JH AH0
  elitism IH0 L IY1 T IH0 Z AH0 M
  elitist IH0 L IY1 T IH0 S T
  eloise EH1 L OW0 IY2 Z
  empress EH1 M P R AH0 S
  endurance EH2 N D UH1 R AH0 N S
  endure EH2 N D UH1 R
  entrails EH1 N T R EY2 L Z
  entranced EH2 N T R AE1 N S T
  entrancing EH2 N T R AE1 N S IH0 NG
  erasure IH0 R EY1 SH ER0
  espionage EH1 S P IY0 AH0 N AA2 ZH
  eva IY1 V AH0
  evasive IH0 V EY1 S IH0 V
  excellency EH1 K S AH0 L AH0 N S IY0
  extraordinary EH2 K S T R AO1 R D IH0 N EH2 R IY0
  falsehood F AO1 L S HH UH2 D
  faux F OW1
  felipe F AH0 L IY1 P EY2
  fete F EY1 T
  feverishly F IY1 V ER0 IH0 SH L IY0
  fiancee F IY0 AA1 N S EY2
  fie F AY1
  figuratively F IH1 G Y ER0 AH0 T IH0 V L IY0
  finance F AY1 N AE2 N S
  financial F AY2 N AE1 N SH AH0 L
  flaccid F L AE1 K S IH0 D
  florist F L AO1 R IH0 S T
  forgone F AO2 R G AO1 N
  freda F R IY1 D AH0
  frisco F R IH1 S K OW0
  fundraiser F AH1 N D R EY2 Z ER0
  fundraising F AH1 N D R EY2 Z IH0 NG
  fungi F AH1 NG G AY2
  furthest F ER1 DH IH0 S T
  gala G EY1 L AH0
  ganja G AA1 N JH AH0
  geneses JH EH1 N AH0 S IY2 Z
  genuine JH EH1 N Y UW2 IH0 N
  ghana G AA1 N AH0
  gibber JH IH1 B ER0
  gibberish JH IH1 B ER0 IH0 SH
  giovanni JH OW0 V AA1 N IY0
  grandma G R AE1 N D M AA2
  greenwich G R EH1 N IH0 CH
  greta G R EH1 T AH0
  gulag G UW1 L AA2 G
  hallie HH AE1 L IY0
  heifer HH EH1 F ER0
  hello HH EH2 L OW1
  hemorrhage HH EH1 M AH0 R IH0 JH
  herbal HH ER1 B AH0 L
  homage HH AA1 M IH0 JH
  hombre AA1 M B R EY2
  hooves HH UW1 V Z
  hospital HH AA1 S P IH0 T AH0 L
  hotshot HH AA1 T SH AA2 T
  housewarming HH AW1 S W AO2 R M IH0 NG
  humongous HH Y UW2 M AH1 NG G AH0 S
  hygienist HH AY2 JH IY1 N IH0 S T
  hypothalamus HH AY2 P OW0 TH AE1 L AH0 M AH0 S
  ideal AY2 D IY1 AH0 L
  iguana IH0 G W AA1 N AH0
  illinois IH0 L IH0 N OY1
  imam IH0 M AA1 M
  immaculate IH0 M AE1 K Y AH0 L AH0 T
  immature IH0 M AH0 CH UH1 R
  impetuous IH0 M P EH1 CH UW2 AH0 S
  impostor IH0 M P AA1 S T ER0
  inasmuch IH0 N AH0 Z M AH1 CH
  inauspicious IH0 N AO2 S P IH1 SH AH0 S
  incongruity IH0 N K AH0 N G R UW1 IH0 T IY0
  incongruous IH0 N K AA1 NG G R UW2 AH0 S
  inconsequential IH0 N K AA2 N S AH0 K W EH1 N SH AH0 L
  inconspicuous IH0 N K AH0 N S P IH1 K Y UW2 AH0 S
  indigestion IH0 N D IH0 JH EH1 S CH AH0 N
  individualism IH2 N D IH0 V IH1 JH UW2 AH0 L IH0 Z AH0 M
  individualist IH2 N D IH0 V IH1 JH UW2 AH0 L IH0 S T
  indivisible IH0 N D IH0 V IH1 Z IH0 B AH0 L
  inexplicable IH0 N EH2 K S P L IH1 K AH0 B AH0 L
  infantile IH1 N F AH0 N T AY2 L
  insecure IH0 N S AH0 K Y UH1 R
  insofar IH2 N S OW0 F AA1 R
  instantaneous IH0 N S T AH0 N T EY1 N IY0 AH0 S
  instantaneously IH2 N S T AH0 N T EY1 N IY0 AH0 S L IY0
  insubordinate IH2 N S AH0 B AO1 R D IH0 N AH0 T
  interpolation IH0 N T ER0 P AH0 L EY1 SH AH0 N
  intimated IH1 N T IH0 M EY2 T IH0 D
  intimating IH1 N T IH0 M EY2 T IH0 NG
  invaluable IH0 N V AE1 L Y UW2 AH0 B AH0 L
  involuntarily IH0 N V AA2 L AH0 N T EH1 R IH0 L IY0
  italic IH0 T AE1 L IH0 K
  janelle JH AH0 N EH1 L
  jarrod JH EH1 R AH0 D
  jayson JH EY1 S AH0 N
  josefina HH OW0 S AH0 F IY1 N AH0
  juanita W AA2 N IY1 T AH0
  jugular JH AH1 G Y AH0 L ER0
  keister K IY1 S T ER0
  khaki K AE1 K IY0
  kilo K IY1 L OW0
  kimono K IH0 M OW1 N OW0
  kookaburra K UH1 K AH0 B ER2 AH0
  lagos L EY1 G AA2 S
  laryngitis L EH2 R IH0 N JH AY1 T IH0 S
  lasagna L AH0 Z AA1 N Y AH0
  legalistic L IY2 G AH0 L IH1 S T IH0 K
  lego L EH1 G OW0
  leisure L IY1 ZH ER0
  leisurely L IY1 ZH ER0 L IY0
  lenora L AH0 N AO1 R AH0
  leola L IY0 OW1 L AH0
  lima L IY1 M AH0
  lindberg L IH1 N D B ER0 G
  liniment L IH1 N IH0 M AH0 N T
  lobotomy L AH0 B AA1 T AH0 M IY0
  luisa L UW2 IY1 S AH0
  lupe L UW1 P EY2
  luxury L AH1 K SH ER0 IY0
  malik M AH0 L IY1 K
  mam M AE1 M
  marcie M AA1 R S IY0
  mascot M AE1 S K AA2 T
  matured M AH0 CH UH1 R D
  mauve M OW1 V
  medieval M IY2 D IY1 V AH0 L
  medina M AH0 D IY1 N AH0
  megan M EH1 G AH0 N
  menopause M EH1 N AH0 P AO2 Z
  merengue M AH0 R EH1 NG G EY2
  merest M IH1 R IH0 S T
  mic M AY1 K
  microfiche M AY1 K R OW0 F IY0 SH
  microwave M AY1 K R OW0 W EY2 V
  mila M IY1 L AH0
  milieu M IH0 L Y UW1
  minuteness M AY2 N UW1 T N AH0 S
  molecular M AH0 L EH1 K Y AH0 L ER0
  mono M AA1 N OW0
  montreal M AA2 N T R IY0 AO1 L
  mortification M AO2 R T IH0 F IH0 K EY1 SH AH0 N
  muhammad M UW2 HH AA1 M AH0 D
  mural M Y UH1 R AH0 L
  nacho N AA1 CH OW0
  nadia N AA1 D IY0 AH0
  naively N AY2 IY1 V L IY0
  nauseous N AO1 SH AH0 S
  newsflash N UW1 Z F L AE2 SH
  newspapermen N UW1 Z P EY2 P ER0 M EH2 N
  nightingale N AY1 T IH0 N G EY2 L
  nitro N AY1 T R OW0
  nitrous N AY1 T R AH0 S
  nobly N OW1 B L IY0
  nostalgia N AA2 S T AE1 L JH AH0
  nostradamus N AA2 S T R AH0 D AA1 M AH0 S
  obligation AA2 B L IH0 G EY1 SH AH0 N
  omega OW0 M EY1 G AH0
  oregano AO2 R EH1 G AH0 N OW0
  oscar AA1 S K ER0
  ostrich AA1 S T R IH0 CH
  ottawa AA1 T AH0 W AH0
  outta AW1 T AH0
  overlies OW0 V ER0 L AY1 Z
  pallbearer P AO1 L B EH2 R ER0
  palled P AO1 L D
  paparazzi P AA2 P AH0 R AA1 T S IY0
  paperboy P EY1 P ER0 B OY2
  paraphernalia P EH2 R AH0 F ER0 N EY1 L Y AH0
  paraplegic P EH2 R AH0 P L IY1 JH IH0 K
  passersby P AE2 S ER0 Z B AY1
  petrol P EH1 T R AH0 L
  peyote P EY2 OW1 T IY0
  philippe F IH0 L IY1 P
  phraseology F R EY2 Z IY0 AA1 L AH0 JH IY0
  picturesque P IH0 K CH ER0 EH1 S K
  pilar P IY0 L AA1 R
  piranha P IH0 R AA1 N AH0
  pirouette P IH0 R UW2 EH1 T
  plainclothes P L EY1 N K L OW0 DH Z
  playa P L AA1 Y AH0
  pokemon P OW1 K EY2 M AA2 N
  policewomen P AH0 L IY1 S W IH2 M IH0 N
  ponce P AA1 N S
  posses P AA1 S IY0 Z
  posterior P AA2 S T IH1 R IY0 ER0
  prayer P R EH1 R
  prelude P R EH1 L Y UW2 D
  premed P R IY0 M EH1 D
  premier P R IH0 M IH1 R
  premiere P R IH0 M IH1 R
  presenter P R IH0 Z EH1 N T ER0
  presumptuous P R IH0 Z AH1 M P CH UW2 AH0 S
  pretzel P R EH1 T S AH0 L
  privatize P R AY1 V AH0 T AY2 Z
  proctologist P R AA2 K T AA1 L AH0 JH IH0 S T
  promiscuous P R AH0 M IH1 S K Y UW2 AH0 S
  psalm S AA1 M
  psychiatrist S AY2 K AY1 AH0 T R IH0 S T
  psychoses S AY2 K OW1 S IY2 Z
  pugnacious P AH2 G N EY1 SH AH0 S
  pulsar P AH1 L S AA2 R
  quadratic K W AA2 D R AE1 T IH0 K
  quahog K OW1 HH AA2 G
  rainforest R EY1 N F AO2 R AH0 S T
  raj R AA1 JH
  ramadan R AA1 M AH0 D AA2 N
  rapunzel R AH0 P AH1 N Z AH0 L
  ratatouille R AE2 T AH0 T UW1 IY0
  raul R AA2 UW1 L
  ravish R AE1 V IH0 SH
  re R IY1
  realism R IY1 AH0 L IH0 Z AH0 M
  rearrange R IY0 AH0 R EY1 N JH
  recess R IY1 S EH2 S
  recon R IY1 K AA2 N
  recreate R IY0 K R IY0 EY1 T
  reentry R IY0 EH1 N T R IY0
  renege R IH0 N EH1 G
  resound R IH0 Z AW1 N D
  restaurant R EH1 S T AH0 R AA2 N T
  retort R IH0 T AO1 R T
  reunion R IY0 Y UW1 N Y AH0 N
  reunite R IY0 Y UW2 N AY1 T
  roughage R AH1 F IH0 JH
  rouse R AW1 Z
  sacrilegious S AE2 K R IH0 L IH1 JH AH0 S
  sadie S EY1 D IY0
  saleswomen S EY1 L Z W IH2 M IH0 N
  saline S EY1 L IY0 N
  salsa S AA1 L S AH0
  salve S AE1 V
  sasha S AA1 SH AH0
  scalloped S K AE1 L AH0 P T
  schizophrenic S K IH0 T S AH0 F R EH1 N IH0 K
  scythe S AY1 DH
  segue S EH1 G W EY2
  serotonin S EH2 R AH0 T OW1 N IH0 N
  silhouette S IH2 L UW2 EH1 T
  simpleton S IH1 M P AH0 L T AH0 N
  skier S K IY1 ER0
  sloth S L AO1 TH
  sometimes S AH1 M T AY2 M Z
  somewhat S AH1 M W AH2 T
  sooty S UH1 T IY0
  sophomore S AA1 F AH0 M AO2 R
  southpaw S AW1 TH P AO2
  spatula S P AE1 CH AH0 L AH0
  spinach S P IH1 N IH0 CH
  status S T EY1 T AH0 S
  stenographer S T AH0 N AA1 G R AH0 F ER0
  steroid S T EH1 R OY2 D
  sumptuous S AH1 M P CH UW2 AH0 S
  sundial S AH1 N D AY2 AH0 L
  superb S UW2 P ER1 B
  superfluous S UW2 P ER1 F L UW2 AH0 S
  surreal S ER0 IY1 AH0 L
  swanky S W AE1 NG K IY0
  synapse S IH1 N AE2 P S
  synapses S IH1 N AE2 P S IH0 Z
  syntheses S IH1 N TH AH0 S IY0 Z
  syrup S IH1 R AH0 P
  taboo T AH0 B UW1
  tanzania T AE2 N Z AH0 N IY1 AH0
  temptation T EH2 M P T EY1 SH AH0 N
  the DH AH0
  theatrics TH IY0 AE1 T R IH0 K S
  theorem TH IY1 ER0 AH0 M
  theory TH IY1 ER0 IY0
  thoroughbred TH ER1 OW0 B R EH2 D
  thunderbolt TH AH1 N D ER0 B OW0 L T
  tinged T IH1 N JH D
  tissue T IH1 SH UW2
  tortilla T AO2 R T IY1 Y AH0
  touche T UW2 SH EY1
  triage T R IY1 AA2 ZH
  tricycle T R AY1 S IH0 K AH0 L
  trowel T R AW1 AH0 L
  tuition T UW2 IH1 SH AH0 N
  tutti T UW1 T IY0
  twang T W AE1 NG
  twas T W AA1 Z
  underage AH2 N D ER0 EY1 JH
  undies AH1 N D IY0 Z
  unrealistic AH2 N R IY2 AH0 L IH1 S T IH0 K
  unreasonable AH2 N R IY1 Z AH0 N AH0 B AH0 L
  unreservedly AH2 N R IH0 Z ER1 V IH0 D L IY0
  unsatisfactory AH2 N S AE2 T IH0 S F AE1 K T ER0 IY0
  unwound AH2 N W AW1 N D
  urinary Y UH1 R IH0 N EH2 R IY0
  urinate Y UH1 R IH0 N EY2 T
  urine Y UH1 R IH0 N
  vaginal V AE1 JH IH0 N AH0 L
  valuable V AE1 L Y UW2 AH0 B AH0 L
  vegan V IY1 G AH0 N
  vegetable V EH1 JH AH0 T AH0 B AH0 L
  versailles V ER0 S AY1
  vicente V IY0 S EH1 N T EY2
  vietnamese V IY0 EH2 T N AH0 M IY1 Z
  viola V IY0 OW1 L AH0
  visualization V IH0 ZH UW2 AH0 L IH0 Z EY1 SH AH0 N
  visualize V IH1 ZH UW2 AH0 L AY2 Z
  visually V IH1 ZH UW2 AH0 L IY0
  voyeur V OY2 ER1
  wearily W IH1 R IH0 L IY0
  weren't W ER1 N T
  wherewithal W EH1 R W IH2 DH AO2 L
  whew HH Y UW1
  wilfredo W IH0 L F R EY1 D OW0
  wino W AY1 N OW0
  wiry W AY1 R IY0
  withdraw W IH0 DH D R AO1
  without W IH0 DH AW1 T
  wizened W IH1 Z AH0 N D
  women W IH1 M IH0 N
  woof W UH1 F
  wormhole W ER1 M HH OW0 L
  writhe R AY1 DH
  wuss W UH1 S
  yearling Y IH1 R L IH0 NG
`),
);
