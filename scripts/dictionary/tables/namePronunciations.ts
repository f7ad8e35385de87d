import { splitRows } from './parseTable';

/**
 * Story characters and recent first names that the name lists lack. The rows are model-labelled.
 */
export const NAME_PRONUNCIATIONS = new Map(
  splitRows(`
  Aaliyah AH0 L IY1 Y AH0
  Aiden EY1 D AH0 N
  Amara AH0 M AA1 R AH0
  Anansi AH0 N AA1 N S IY0
  Arjun AA1 R JH AH0 N
  Dumpty D AH1 M P T IY0
  Eeyore IY1 Y AO2 R
  Eid IY1 D
  Gruffalo G R AH1 F AH0 L OW0
  Hermione HH ER0 M AY1 AH0 N IY0
  Hogwarts HH AA1 G W AO2 R T S
  Humpty HH AH1 M P T IY0
  Imani IH0 M AA1 N IY0
  Isla AY1 L AH0
  Jayden JH EY1 D AH0 N
  Kofi K OW1 F IY0
  Liam L IY1 AH0 M
  Mateo M AH0 T EY1 OW0
  Mowgli M OW1 G L IY0
  Narnia N AA1 R N IY0 AH0
  Peppa P EH1 P AH0
  Priya P R IY1 Y AH0
  Ravi R AA1 V IY0
  Rumpelstiltskin R AH2 M P AH0 L S T IH1 L T S K IH0 N
  Thumbelina TH AH2 M B AH0 L IY1 N AH0
  Tigger T IH1 G ER0
  Zara Z AA1 R AH0
`),
);
