/**
 * Each reading is its phonemes, then one example phrase for each form that has this reading. The
 * reading that a child meets most comes first; `*` marks a form for which a later reading does.
 */
export const HETERONYMS: Record<string, [phonemes: string, ...examplePhrases: string[]][]> = {
  abuse: [
    ['AH0 B Y UW1 S', 'an abuse of power', 'abuses of power'],
    ['AH0 B Y UW1 Z', 'do not abuse it', 'he abuses his power'],
  ],
  address: [
    ['AE1 D R EH2 S', 'my home address', 'names and addresses'],
    ['AH0 D R EH1 S', 'address the class', 'she addresses the class'],
  ],
  aged: [
    ['EY1 JH D', 'a girl aged six'],
    ['EY1 JH IH0 D', 'an aged king'],
  ],
  alternate: [
    ['AO1 L T ER0 N AH0 T', 'on alternate days'],
    ['AO1 L T ER0 N EY2 T', 'day and night alternate'],
  ],
  analyses: [
    ['AE1 N AH0 L AY2 Z IH0 Z', 'she analyses the clues'],
    ['AH0 N AE1 L IH0 S IY2 Z', 'two analyses of the soil'],
  ],
  appropriate: [
    ['AH0 P R OW1 P R IY0 AH0 T', 'appropriate clothes for rain'],
    ['AH0 P R OW1 P R IY0 EY2 T', 'kings appropriate the land'],
  ],
  approximate: [
    ['AH0 P R AA1 K S IH0 M AH0 T', 'an approximate answer'],
    ['AH0 P R AA1 K S IH0 M EY2 T', 'approximate the length'],
  ],
  associate: [
    ['AH0 S OW1 S IY0 EY2 T', 'we associate snow with winter', 'she associates red with roses'],
    ['AH0 S OW1 S IY0 AH0 T', 'an associate at work', 'his associates at work'],
  ],
  attribute: [
    ['AE1 T R IH0 B Y UW2 T', 'size is one attribute', 'the attributes of a shape'],
    ['AH0 T R IH1 B Y UW0 T', 'I attribute it to luck', 'she attributes it to luck'],
  ],
  axes: [
    ['AE1 K S IH0 Z', 'axes chop wood'],
    ['AE1 K S IY2 Z', 'the axes of a graph'],
  ],
  bases: [
    ['B EY1 S IH0 Z', 'run round the bases'],
    ['B EY1 S IY2 Z', 'the bases of two ideas'],
  ],
  bass: [
    ['B EY1 S', 'a bass drum', 'two double basses'],
    ['B AE1 S', 'a bass is a fish', 'basses swim in the lake'],
  ],
  beloved: [
    ['B IH0 L AH1 V IH0 D', 'my beloved teddy'],
    ['B IH0 L AH1 V D', 'beloved by all'],
  ],
  blessed: [
    ['B L EH1 S T', 'she blessed the baby'],
    ['B L EH1 S IH0 D', 'a blessed day'],
  ],
  bow: [
    ['B OW1', 'tie a bow', 'bows and arrows', 'he bowed the violin', 'bowing the violin'],
    [
      'B AW1',
      'take a bow',
      'she bows to the queen',
      '*he bowed to the king',
      '*bowing to the crowd',
    ],
  ],
  buffet: [
    ['B AH0 F EY1', 'lunch at the buffet', 'two big buffets'],
    ['B AH1 F IH0 T', 'winds buffet the boat', 'the wind buffets the boat'],
  ],
  close: [
    ['K L OW1 Z', 'close the door'],
    ['K L OW1 S', 'stay close to me'],
  ],
  combine: [
    ['K AH0 M B AY1 N', 'combine the eggs and milk', 'she combines the colours'],
    ['K AA1 M B AY2 N', 'a combine harvester', 'combines cut the wheat'],
  ],
  compound: [
    ['K AA1 M P AW2 N D', 'a compound word'],
    ['K AH0 M P AW1 N D', 'do not compound the problem'],
  ],
  conduct: [
    ['K AH0 N D AH1 K T', 'conduct the band'],
    ['K AA1 N D AH2 K T', 'a prize for good conduct'],
  ],
  conflict: [
    ['K AA1 N F L IH2 K T', 'end the conflict', 'wars and conflicts'],
    ['K AH0 N F L IH1 K T', 'the two stories conflict', 'it conflicts with my plan'],
  ],
  console: [
    ['K AH0 N S OW1 L', 'console a sad friend', 'she consoles the baby'],
    ['K AA1 N S OW2 L', 'a games console', 'two games consoles'],
  ],
  content: [
    ['K AH0 N T EH1 N T', 'happy and content', 'milk contents the cat'],
    ['K AA1 N T EH2 N T', 'the content of a book', '*the contents of the box'],
  ],
  contest: [
    ['K AA1 N T EH2 S T', 'win the contest', 'two singing contests'],
    ['K AH0 N T EH1 S T', 'contest the result', 'she contests the result'],
  ],
  contract: [
    ['K AA1 N T R AE2 K T', 'sign a contract', 'sign the contracts'],
    ['K AH0 N T R AE1 K T', 'muscles contract', 'a muscle contracts'],
  ],
  contrast: [
    ['K AA1 N T R AE2 S T', 'a big contrast', 'a land of contrasts'],
    ['K AH0 N T R AE1 S T', 'compare and contrast', 'black contrasts with white'],
  ],
  convert: [
    ['K AH0 N V ER1 T', 'convert it to a bed', 'it converts to a bed'],
    ['K AA1 N V ER2 T', 'a new convert', 'many new converts'],
  ],
  convict: [
    ['K AA1 N V IH2 K T', 'the convict ran away', 'two convicts ran away'],
    ['K AH0 N V IH1 K T', 'convict the thief', 'the jury convicts him'],
  ],
  crooked: [
    ['K R UH1 K IH0 D', 'a crooked path'],
    ['K R UH1 K T', 'she crooked her finger'],
  ],
  delegate: [
    ['D EH1 L AH0 G AH0 T', 'our class delegate', 'the delegates met'],
    ['D EH1 L AH0 G EY2 T', 'delegate the job', 'she delegates the job'],
  ],
  deliberate: [
    ['D IH0 L IH1 B ER0 AH0 T', 'a deliberate push'],
    ['D IH0 L IH1 B ER0 EY2 T', 'the judges deliberate'],
  ],
  desert: [
    ['D EH1 Z ER0 T', 'a hot, dry desert', 'hot, dry deserts'],
    ['D IH0 Z ER1 T', 'do not desert me', 'he deserts his friends'],
  ],
  does: [
    ['D AH1 Z', 'she does her best'],
    ['D OW1 Z', 'does are female deer'],
  ],
  dove: [
    ['D AH1 V', 'a white dove'],
    ['D OW1 V', 'she dove into the pool'],
  ],
  duplicate: [
    ['D UW1 P L IH0 K AH0 T', 'a duplicate key', 'two duplicates'],
    ['D UW1 P L IH0 K EY2 T', 'duplicate the picture', 'she duplicates the key'],
  ],
  elaborate: [
    ['IH0 L AE1 B ER0 AH0 T', 'an elaborate plan'],
    ['IH0 L AE1 B ER0 EY2 T', 'please elaborate'],
  ],
  entrance: [
    ['EH1 N T R AH0 N S', 'the entrance to the cave', 'two entrances'],
    ['EH0 N T R AE1 N S', 'her songs entrance us', 'the music entrances us'],
  ],
  estimate: [
    ['EH1 S T IH0 M EY2 T', 'estimate how many', 'she estimates the size'],
    ['EH1 S T IH0 M AH0 T', 'a good estimate', 'two good estimates'],
  ],
  excuse: [
    ['IH0 K S K Y UW1 Z', 'excuse me', 'she excuses him'],
    ['IH0 K S K Y UW1 S', 'a good excuse', '*no more excuses'],
  ],
  graduate: [
    ['G R AE1 JH UW0 EY2 T', 'graduate from school', 'she graduates today'],
    ['G R AE1 JH UW0 AH0 T', 'a college graduate', 'the new graduates'],
  ],
  house: [
    ['HH AW1 S', 'a little house'],
    ['HH AW1 Z', 'barns house the cows'],
  ],
  invalid: [
    ['IH0 N V AE1 L IH0 D', 'an invalid ticket'],
    ['IH1 N V AH0 L IH0 D', 'the invalid stayed in bed'],
  ],
  lead: [
    ['L IY1 D', 'lead the way', 'she leads the way'],
    ['L EH1 D', 'as heavy as lead', 'pencil leads'],
  ],
  learned: [
    ['L ER1 N D', 'I learned to swim'],
    ['L ER1 N IH0 D', 'a wise and learned owl'],
  ],
  live: [
    ['L IH1 V', 'I live here', 'she lives here'],
    ['L AY1 V', 'a real live snake', 'a cat has nine lives'],
  ],
  minute: [
    ['M IH1 N IH0 T', 'wait a minute'],
    ['M AY0 N UW1 T', 'a minute speck of dust'],
  ],
  misread: [
    ['M IH0 S R IY1 D', 'do not misread the sign'],
    ['M IH0 S R EH1 D', 'I misread it yesterday'],
  ],
  misuse: [
    ['M IH0 S Y UW1 Z', 'do not misuse the tools'],
    ['M IH0 S Y UW1 S', 'a misuse of time'],
  ],
  moderate: [
    ['M AA1 D ER0 AH0 T', 'a moderate wind'],
    ['M AA1 D ER0 EY2 T', 'moderate your voice'],
  ],
  moped: [
    ['M OW1 P T', 'he moped all day'],
    ['M OW1 P EH2 D', 'ride a moped'],
  ],
  mouth: [
    ['M AW1 TH', 'open your mouth'],
    ['M AW1 DH', 'mouth the words'],
  ],
  object: [
    ['AA1 B JH EH2 K T', 'a round object', 'small objects'],
    ['AH0 B JH EH1 K T', 'I object to that', 'he objects to the noise'],
  ],
  perfect: [
    ['P ER1 F IH0 K T', 'a perfect day'],
    ['P ER0 F EH1 K T', 'perfect your dive'],
  ],
  polish: [
    ['P AA1 L IH0 SH', 'polish your shoes'],
    ['P OW1 L IH0 SH', 'Polish people come from Poland'],
  ],
  present: [
    ['P R EH1 Z AH0 N T', 'a birthday present', 'birthday presents'],
    ['P R IY0 Z EH1 N T', 'present the prize', 'she presents the prize'],
  ],
  produce: [
    ['P R AH0 D UW1 S', 'bees produce honey'],
    ['P R OW1 D UW2 S', 'fresh farm produce'],
  ],
  progress: [
    ['P R AA1 G R EH2 S', 'good progress'],
    ['P R AH0 G R EH1 S', 'progress to the next level'],
  ],
  project: [
    ['P R AA1 JH EH2 K T', 'a school project', 'our school projects'],
    ['P R AH0 JH EH1 K T', 'project your voice', 'it projects a picture'],
  ],
  proofread: [
    ['P R UW1 F R IY2 D', 'proofread your story'],
    ['P R UW1 F R EH2 D', 'I proofread it yesterday'],
  ],
  protest: [
    ['P R OW1 T EH2 S T', 'a noisy protest', 'noisy protests'],
    ['P R AH0 T EH1 S T', 'I must protest', 'he protests loudly'],
  ],
  putting: [
    ['P UH1 T IH0 NG', 'putting on my shoes'],
    ['P AH1 T IH0 NG', 'putting a golf ball'],
  ],
  read: [
    ['R IY1 D', 'I like to read'],
    ['R EH1 D', 'I read it yesterday'],
  ],
  rebel: [
    ['R EH1 B AH0 L', 'a brave rebel', 'the rebels hid'],
    ['R IH0 B EH1 L', 'rebel against the king', 'she rebels against the rules'],
  ],
  record: [
    ['R EH1 K ER0 D', 'a world record', 'world records'],
    ['R IH0 K AO1 R D', 'record a song', 'she records a song'],
  ],
  refuse: [
    ['R IH0 F Y UW1 Z', 'I refuse to go'],
    ['R EH1 F Y UW2 S', 'a bin full of refuse'],
  ],
  reread: [
    ['R IY0 R IY1 D', 'reread the sentence'],
    ['R IY0 R EH1 D', 'I reread it yesterday'],
  ],
  resent: [
    ['R IH0 Z EH1 N T', 'I resent being teased'],
    ['R IY0 S EH1 N T', 'she resent the letter'],
  ],
  resume: [
    ['R IH0 Z UW1 M', 'resume the game'],
    ['R EH1 Z AH0 M EY2', 'a resume for a job'],
  ],
  reuse: [
    ['R IY0 Y UW1 Z', 'reuse your bag'],
    ['R IY0 Y UW1 S', 'save it for reuse'],
  ],
  row: [
    ['R OW1', 'row the boat', 'rows of seats', 'we rowed the boat', 'rowing a boat'],
    [
      'R AW1',
      'a noisy row',
      'they have noisy rows',
      'they rowed about the toy',
      'rowing about a toy',
    ],
  ],
  separate: [
    ['S EH1 P ER0 AH0 T', 'in separate rooms', 'tops and skirts are separates'],
    ['S EH1 P ER0 EY2 T', 'separate the colours', '*a fence separates us'],
  ],
  sewer: [
    ['S UW1 ER0', 'a smelly sewer', 'smelly sewers'],
    ['S OW1 ER0', 'a sewer of quilts', 'sewers of quilts'],
  ],
  sow: [
    ['S OW1', 'sow the seeds', 'she sows the seeds'],
    ['S AW1', 'a sow and her piglets', 'sows and piglets'],
  ],
  subject: [
    ['S AH1 B JH IH0 K T', 'my best subject', 'school subjects'],
    ['S AH0 B JH EH1 K T', 'subject it to a test', 'she subjects it to a test'],
  ],
  tear: [
    ['T IH1 R', 'a tear on her cheek', 'tears of joy', 'my eyes are tearing up'],
    ['T EH1 R', 'tear the paper', 'she tears the paper', '*tearing the paper'],
  ],
  use: [
    ['Y UW1 Z', 'use a spoon', 'she uses a spoon', 'I used a spoon'],
    ['Y UW1 S', 'it is no use', 'it has many uses', 'I used to be small'],
  ],
  wind: [
    ['W IH1 N D', 'the wind blows', 'strong winds', 'the run is winding me'],
    ['W AY1 N D', 'wind up the toy', 'she winds the clock', '*a winding road'],
  ],
  wound: [
    ['W UW1 N D', 'a wound on his knee'],
    ['W AW1 N D', 'she wound up the toy'],
  ],
};
