import { splitRows, splitWords } from './parseTable';

/** Nouns that have no singular in their usual sense. */
const PLURAL_ONLY_NOUNS = splitWords(`
  antics barracks belongings billiards bleachers britches cahoots clothes cornflakes crossroads
  dregs dungarees eyeglasses fiddlesticks goggles headphones headquarters innards jammies jeans
  jitters leggings maths measles mumps munchies outskirts overalls pajamas panties pants physics
  pliers pyjamas scissors shambles shorts smithereens sunglasses throes tidings trousers undies
  vittles
`);

/** Words that have the spelling and the sounds of an inflection, but are not one to a child. */
export const UNINFLECTED_WORDS = new Set([
  ...PLURAL_ONLY_NOUNS,
  ...splitWords(`
  abode besides capita clove could data earring evening gamer graffiti hers hinder his inning its
  laden lei mars media might morning news ours outgoing overbearing overlay should shucks sometimes
  stocking theirs tis unsaid uprising would yours
`),
]);

/** Irregular forms that WordNet lacks or gives another root for. */
export const IRREGULAR_ROOTS = new Map(
  splitRows(`
  am be, are be, is be, was be, were be, has have, better good, best good, worse bad, worst bad
  eldest old, farther far, farthest far, further far, furthest far, men man, leaves leaf
  wellies welly
`),
);

/** Heteronyms whose readings have different roots, in the order of the readings. */
export const HETERONYM_ROOTS = new Map(
  splitRows(`
  analyses analyse analysis, axes axe axis, bases base basis, does do doe, dove dove dive
  lives live life, resent resent resend, wound wound wind
`).map(([word, roots]) => [word, splitWords(roots)]),
);
