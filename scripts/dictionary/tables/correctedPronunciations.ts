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
  africa AE1 F R IH0 K AH0
  alienate EY1 L IY0 AH0 N EY2 T
  alms AA1 M Z
  aluminium AE2 L Y UW2 M IH1 N IY0 AH0 M
  amateur AE1 M AH0 CH ER0
  annul AH0 N AH1 L
  antitheses AE2 N T IH1 TH AH0 S IY0 Z
  anybody EH1 N IY0 B AA2 D IY0
  archangel AA1 R K EY2 N JH AH0 L
  aren't AA1 R N T
  arithmetic AH0 R IH1 TH M AH0 T IH0 K
  aromatherapy AH0 R OW0 M AH0 TH EH1 R AH0 P IY0
  atheism EY1 TH IY0 IH0 Z AH0 M
  backstreet B AE1 K S T R IY0 T
  beret B AH0 R EY1
  bogie B OW1 G IY0
  bronchial B R AA1 NG K IY0 AH0 L
  brooch B R OW1 CH
  bulimia B UW2 L IY1 M IY0 AH0
  businesswomen B IH1 Z N AH0 S W IH0 M IH0 N
  cafe K AE2 F EY1
  cashmere K AE1 SH M IH0 R
  cataclysm K AE1 T AH0 K L IH0 Z AH0 M
  catcher K AE1 CH ER0
  catsup K AE1 T S AH0 P
  causality K AO2 Z AE1 L IH0 T IY0
  chauvinistic SH OW0 V IH0 N IH1 S T IH0 K
  chestnut CH EH1 S T N AH2 T
  cigar S IH0 G AA1 R
  clumsily K L AH1 M Z IH0 L IY0
  codeine K OW1 D IY0 N
  coed K OW1 EH2 D
  colin K AA1 L IH0 N
  compress K AH0 M P R EH1 S
  concrete K AA1 N K R IY0 T
  corps K AO1 R
  cranial K R EY1 N IY0 AH0 L
  crumbly K R AH1 M B L IY0
  cuckoo K UW1 K UW2
  cyclone S AY1 K L OW0 N
  dais D EY1 IH0 S
  dauphin D AO1 F IH0 N
  decade D EH1 K EY2 D
  decoy D IY1 K OY2
  delimiter D IH0 L IH1 M IH0 T ER0
  dementia D IH0 M EH1 N SH AH0
  desecrate D EH1 S AH0 K R EY2 T
  deserter D IH0 Z ER1 T ER0
  detach D IH0 T AE1 CH
  detachable D IH0 T AE1 CH AH0 B AH0 L
  detachment D IH0 T AE1 CH M AH0 N T
  detour D IY1 T UH2 R
  diamond D AY1 AH0 M AH0 N D
  diesel D IY1 Z AH0 L
  dinghy D IH1 NG G IY0
  diphtheria D IH0 F TH IH1 R IY0 AH0
  doorknob D AO1 R N AA2 B
  dos D UW1 Z
  doth D AH1 TH
  earring IH1 R R IH0 NG
  eh EY1
  elitism IH0 L IY1 T IH0 Z AH0 M
  elitist IH0 L IY1 T IH0 S T
  endurance EH2 N D UH1 R AH0 N S
  endure EH2 N D UH1 R
  entrails EH1 N T R EY2 L Z
  erasure IH0 R EY1 SH ER0
  evasive IH0 V EY1 S IH0 V
  extraordinary EH2 K S T R AO1 R D IH0 N EH2 R IY0
  falsehood F AO1 L S HH UH2 D
  fete F EY1 T
  fie F AY1
  finance F AY1 N AE2 N S
  financial F AY2 N AE1 N SH AH0 L
  flaccid F L AE1 K S IH0 D
  fungi F AH1 NG G AY2
  furthest F ER1 DH IH0 S T
  gala G EY1 L AH0
  ganja G AA1 N JH AH0
  genuine JH EH1 N Y UW2 IH0 N
  gibber JH IH1 B ER0
  gulag G UW1 L AA2 G
  heifer HH EH1 F ER0
  hello HH EH2 L OW1
  herbal HH ER1 B AH0 L
  homage HH AA1 M IH0 JH
  hotshot HH AA1 T SH AA2 T
  housewarming HH AW1 S W AO2 R M IH0 NG
  hygienist HH AY2 JH IY1 N IH0 S T
  hypothalamus HH AY2 P OW0 TH AE1 L AH0 M AH0 S
  iguana IH0 G W AA1 N AH0
  imam IH0 M AA1 M
  immature IH0 M AH0 CH UH1 R
  impetuous IH0 M P EH1 CH UW2 AH0 S
  inasmuch IH0 N AH0 Z M AH1 CH
  inauspicious IH0 N AO2 S P IH1 SH AH0 S
  incongruity IH0 N K AH0 N G R UW1 IH0 T IY0
  incongruous IH0 N K AA1 NG G R UW2 AH0 S
  inconsequential IH0 N K AA2 N S AH0 K W EH1 N SH AH0 L
  inconspicuous IH0 N K AH0 N S P IH1 K Y UW2 AH0 S
  indigestion IH0 N D IH0 JH EH1 S CH AH0 N
  indivisible IH0 N D IH0 V IH1 Z IH0 B AH0 L
  inexplicable IH0 N EH2 K S P L IH1 K AH0 B AH0 L
  infantile IH1 N F AH0 N T AY2 L
  insecure IH0 N S AH0 K Y UH1 R
  instantaneous IH0 N S T AH0 N T EY1 N IY0 AH0 S
  interpolation IH0 N T ER0 P AH0 L EY1 SH AH0 N
  invaluable IH0 N V AE1 L Y UW2 AH0 B AH0 L
  involuntarily IH0 N V AA2 L AH0 N T EH1 R IH0 L IY0
  italic IH0 T AE1 L IH0 K
  khaki K AE1 K IY0
  lasagna L AH0 Z AA1 N Y AH0
  leisure L IY1 ZH ER0
  liniment L IH1 N IH0 M AH0 N T
  lobotomy L AH0 B AA1 T AH0 M IY0
  mauve M OW1 V
  menopause M EH1 N AH0 P AO2 Z
  merengue M AH0 R EH1 NG G EY2
  microfiche M AY1 K R OW0 F IY0 SH
  milieu M IH0 L Y UW1
  molecular M AH0 L EH1 K Y AH0 L ER0
  mono M AA1 N OW0
  mortification M AO2 R T IH0 F IH0 K EY1 SH AH0 N
  naively N AY2 IY1 V L IY0
  obligation AA2 B L IH0 G EY1 SH AH0 N
  paparazzi P AA2 P AH0 R AA1 T S IY0
  paperboy P EY1 P ER0 B OY2
  paraphernalia P EH2 R AH0 F ER0 N EY1 L Y AH0
  paraplegic P EH2 R AH0 P L IY1 JH IH0 K
  petrol P EH1 T R AH0 L
  peyote P EY2 OW1 T IY0
  phraseology F R EY2 Z IY0 AA1 L AH0 JH IY0
  picturesque P IH0 K CH ER0 EH1 S K
  piranha P IH0 R AA1 N AH0
  pirouette P IH0 R UW2 EH1 T
  plainclothes P L EY1 N K L OW0 DH Z
  playa P L AA1 Y AH0
  ponce P AA1 N S
  posterior P AA2 S T IH1 R IY0 ER0
  prayer P R EH1 R
  prelude P R EH1 L Y UW2 D
  premed P R IY0 M EH1 D
  presenter P R IH0 Z EH1 N T ER0
  presumptuous P R IH0 Z AH1 M P CH UW2 AH0 S
  pretzel P R EH1 T S AH0 L
  privatize P R AY1 V AH0 T AY2 Z
  promiscuous P R AH0 M IH1 S K Y UW2 AH0 S
  psalm S AA1 M
  psychiatrist S AY2 K AY1 AH0 T R IH0 S T
  pugnacious P AH2 G N EY1 SH AH0 S
  pulsar P AH1 L S AA2 R
  quadratic K W AA2 D R AE1 T IH0 K
  quahog K OW1 HH AA2 G
  rainforest R EY1 N F AO2 R AH0 S T
  ravish R AE1 V IH0 SH
  re R IY1
  realism R IY1 AH0 L IH0 Z AH0 M
  recess R IY1 S EH2 S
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
  salsa S AA1 L S AH0
  salve S AE1 V
  scalloped S K AE1 L AH0 P T
  schizophrenic S K IH0 T S AH0 F R EH1 N IH0 K
  scythe S AY1 DH
  segue S EH1 G W EY2
  simpleton S IH1 M P AH0 L T AH0 N
  skier S K IY1 ER0
  sloth S L AO1 TH
  somewhat S AH1 M W AH2 T
  sooty S UH1 T IY0
  southpaw S AW1 TH P AO2
  stenographer S T AH0 N AA1 G R AH0 F ER0
  steroid S T EH1 R OY2 D
  sumptuous S AH1 M P CH UW2 AH0 S
  sundial S AH1 N D AY2 AH0 L
  superb S UW2 P ER1 B
  superfluous S UW2 P ER1 F L UW2 AH0 S
  synapse S IH1 N AE2 P S
  syntheses S IH1 N TH AH0 S IY0 Z
  syrup S IH1 R AH0 P
  temptation T EH2 M P T EY1 SH AH0 N
  the DH AH0
  theorem TH IY1 ER0 AH0 M
  theory TH IY1 ER0 IY0
  tissue T IH1 SH UW2
  tortilla T AO2 R T IY1 Y AH0
  touche T UW2 SH EY1
  tricycle T R AY1 S IH0 K AH0 L
  trowel T R AW1 AH0 L
  tuition T UW2 IH1 SH AH0 N
  twang T W AE1 NG
  unreasonable AH2 N R IY1 Z AH0 N AH0 B AH0 L
  unwound AH2 N W AW1 N D
  urine Y UH1 R IH0 N
  valuable V AE1 L Y UW2 AH0 B AH0 L
  vegan V IY1 G AH0 N
  vegetable V EH1 JH AH0 T AH0 B AH0 L
  viola V IY0 OW1 L AH0
  visualize V IH1 ZH UW2 AH0 L AY2 Z
  voyeur V OY2 ER1
  weren't W ER1 N T
  whew HH Y UW1
  wino W AY1 N OW0
  wiry W AY1 R IY0
  withdraw W IH0 DH D R AO1
  without W IH0 DH AW1 T
  writhe R AY1 DH
  wuss W UH1 S
  yearling Y IH1 R L IH0 NG
`),
);
