import { splitRows } from './parseTable';

/**
 * Story characters and recent first names that the name lists lack. The rows are model-labelled.
 */
export const NAME_PRONUNCIATIONS = new Map(
  splitRows(`
  Aaliyah AH0 L IY1 Y AH0
  Aarav AA1 R AH0 V
  Addie AE1 D IY0
  Aiden EY1 D AH0 N
  Alfie AE1 L F IY0
  Ama AA1 M AH0
  Amara AH0 M AA1 R AH0
  Amelie AE1 M AH0 L IY0
  Amina AH0 M IY1 N AH0
  Anansi AH0 N AA1 N S IY0
  Ananya AH0 N AA1 N Y AH0
  Anika AA1 N IH0 K AH0
  Anya AA1 N Y AH0
  Arjun AA1 R JH AH0 N
  Arlo AA1 R L OW0
  Aslan AE1 Z L AE2 N
  Ayo AA1 Y OW0
  Babar B AA2 B AA1 R
  Baloo B AH0 L UW1
  Bilal B IH0 L AA1 L
  Blitzen B L IH1 T S AH0 N
  Callum K AE1 L AH0 M
  Camila K AH0 M IY1 L AH0
  Chidi CH IY1 D IY0
  Deepa D IY1 P AH0
  Diya D IY1 Y AH0
  Dumbledore D AH1 M B AH0 L D AO2 R
  Dumpty D AH1 M P T IY0
  Eeyore IY1 Y AO2 R
  Eid IY1 D
  Enzo EH1 N Z OW0
  Esme EH1 Z M EY2
  Evie IY1 V IY0
  Flopsy F L AA1 P S IY0
  Gruffalo G R AH1 F AH0 L OW0
  Hagrid HH AE1 G R IH0 D
  Hamza HH AA1 M Z AH0
  Hermione HH ER0 M AY1 AH0 N IY0
  Hiro HH IY1 R OW0
  Hogwarts HH AA1 G W AO2 R T S
  Holi HH OW1 L IY0
  Humpty HH AH1 M P T IY0
  Ibrahim IH1 B R AH0 HH IY2 M
  Idris IH1 D R IH0 S
  Imani IH0 M AA1 N IY0
  Imogen IH1 M AH0 JH AH0 N
  Imran IH0 M R AA1 N
  Isla AY1 L AH0
  Jaxon JH AE1 K S AH0 N
  Jayden JH EY1 D AH0 N
  Kayden K EY1 D AH0 N
  Kaylee K EY1 L IY0
  Kenji K EH1 N JH IY0
  Khadija K AH0 D IY1 JH AH0
  Kiara K IY0 AA1 R AH0
  Kiran K IH1 R AH0 N
  Kofi K OW1 F IY0
  Kwame K W AA1 M EY2
  Leilani L EY2 L AA1 N IY0
  Liam L IY1 AH0 M
  Loki L OW1 K IY0
  Lorax L AO1 R AE2 K S
  Luca L UW1 K AH0
  Lyla L AY1 L AH0
  Maisy M EY1 Z IY0
  Maryam M AA1 R IY0 AH0 M
  Mateo M AH0 T EY1 OW0
  Meera M IH1 R AH0
  Minecraft M AY1 N K R AE2 F T
  Minotaur M IH1 N AH0 T AO2 R
  Moana M OW0 AA1 N AH0
  Mopsy M AA1 P S IY0
  Mowgli M OW1 G L IY0
  Mulan M UW2 L AA1 N
  Narnia N AA1 R N IY0 AH0
  Nemo N IY1 M OW0
  Nia N IY1 AH0
  Nico N IY1 K OW0
  Noor N UH1 R
  Nyla N AY1 L AH0
  Olaf OW1 L AA2 F
  Ollie AA1 L IY0
  Orla AO1 R L AH0
  Paddington P AE1 D IH0 NG T AH0 N
  Peppa P EH1 P AH0
  Pikachu P IY1 K AH0 CH UW2
  Pippa P IH1 P AH0
  Pippi P IH1 P IY0
  Priya P R IY1 Y AH0
  Rahul R AA1 HH UW2 L
  Ravi R AA1 V IY0
  Rhys R IY1 S
  Riya R IY1 Y AH0
  Rohan R OW1 HH AH0 N
  Ronan R OW1 N AH0 N
  Rumpelstiltskin R AH2 M P AH0 L S T IH1 L T S K IH0 N
  Safiya S AH0 F IY1 Y AH0
  Sakura S AA1 K UW2 R AH0
  Samira S AH0 M IH1 R AH0
  Sanjay S AA1 N JH EY2
  Seamus SH EY1 M AH0 S
  Sita S IY1 T AH0
  Spiderman S P AY1 D ER0 M AE2 N
  Tariq T AA1 R IH0 K
  Thumbelina TH AH2 M B AH0 L IY1 N AH0
  Tigger T IH1 G ER0
  Tilly T IH1 L IY0
  Tinkerbell T IH1 NG K ER0 B EH2 L
  Wonka W AA1 NG K AH0
  Yuki Y UW1 K IY0
  Yusuf Y UW1 S AH0 F
  Zain Z EY1 N
  Zainab Z EY1 N AE2 B
  Zara Z AA1 R AH0
  Zayn Z EY1 N
  Zuri Z UW1 R IY0
`),
);
