import { splitRows, splitWords } from './parseTable';

/** Words that have the spelling and the sounds of an inflection, but are not one to a child. */
export const UNINFLECTED_WORDS = new Set(
  splitWords(`
  besides clothes could data earring evening hers his inning its jeans measles media might morning
  news ours pants physics scissors should sometimes stocking theirs trousers would yours
`),
);

/** Irregular forms that WordNet lacks or gives another root for. */
export const IRREGULAR_ROOTS = new Map(
  splitRows(`
  am be, are be, is be, was be, were be, has have, better good, best good, worse bad, worst bad
  farther far, farthest far, furthest far, men man, hoes hoe, leaves leaf
`),
);
