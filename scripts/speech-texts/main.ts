// Brings assets/speech in line with the dictionary. Needs espeak-ng and flite on PATH.
// Existing rows are kept; --force searches for all of them again.
import { parseArgs } from 'node:util';

import { loadAllEntries } from '../../src/lib/dictionary/wordList';
import { collectTargets } from './collectTargets';
import { searchTexts } from './searchTexts';
import { readTable, writeTable, type SpeechTextTable } from './tableFiles';

const { values } = parseArgs({ options: { force: { type: 'boolean' } } });
const previousTable: SpeechTextTable = values.force ? new Map() : readTable();
const targets = [...collectTargets(await loadAllEntries())];
const newTargets = targets.filter(([key]) => !previousTable.has(key)).map(([, target]) => target);
const newTexts = searchTexts(newTargets);

writeTable(
  new Map(
    targets.map(([key, target]) => [key, newTexts.get(target) ?? previousTable.get(key) ?? null]),
  ),
);
console.log(
  `Wrote ${targets.length} rows; found a text for ${newTexts.size} of ${newTargets.length} new ones`,
);
