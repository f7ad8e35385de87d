import { splitRows, splitWords } from './parseTable';

/** Words that have the spelling and the sounds of an inflection, but are not one to a child. */
export const UNINFLECTED_WORDS = new Set(
  splitWords(`
  afterwards always backwards bellows besides billiards blues clothes downstairs earring economics
  evening forwards hers indoors inning its jeans mathematics measles morning mumps news onwards
  ours outdoors overseas pants physics pliers politics scissors series sometimes species theirs
  tongs towards trousers upstairs upwards yours
`),
);

/** Irregular forms that WordNet lacks or gives another root for. */
export const IRREGULAR_ROOTS = new Map(
  splitRows(`
  am be, are be, is be, was be, were be, has have, does do, says say, better good, best good
  worse bad, worst bad, women woman, men man
`),
);
