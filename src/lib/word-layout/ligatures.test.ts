import { createRequire } from 'node:module';

import { openSync } from 'fontkit';
import { expect, test } from 'vitest';

import { breakLigatures } from './ligatures';

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];
const LETTER_PAIRS = LETTERS.flatMap((first) => LETTERS.map((second) => first + second));

test.each(['400Regular', '700Bold'])('Andika %s draws each letter as its own glyph', (weight) => {
  const fontModule = `@expo-google-fonts/andika/Andika_${weight}.ttf`;
  const font = openSync(createRequire(import.meta.url).resolve(fontModule));
  const text = [...LETTER_PAIRS, 'office', 'waffle'].join('');

  const { glyphs } = font.layout(breakLigatures(text));

  expect(glyphs.filter(({ path }) => path.commands.length > 0)).toHaveLength(text.length);
});
