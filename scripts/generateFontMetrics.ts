import { writeFile } from 'node:fs/promises';

import { loadFont } from './page-renderer/loadFont';

const OUTPUT_PATH = 'src/lib/word-layout/advanceWidths.generated.json';
const LETTERS = 'abcdefghijklmnopqrstuvwxyz';
const CHARACTERS = `${LETTERS}${LETTERS.toUpperCase()}'- ,.`;

const font = loadFont('@expo-google-fonts/andika/Andika_400Regular.ttf');
const advanceWidths = [...CHARACTERS].map((character) => [
  character,
  Number((font.layout(character).advanceWidth / font.unitsPerEm).toFixed(3)),
]);
await writeFile(OUTPUT_PATH, `${JSON.stringify(Object.fromEntries(advanceWidths), null, 2)}\n`);
