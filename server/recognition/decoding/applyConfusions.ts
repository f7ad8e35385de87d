import { addProbability, type Distribution } from './distribution';
import type { Lexicon } from './lexicon';

/** The recognizer outputs `misread` for `printed` at about this `rate`, and with full confidence. */
const CONFUSIONS = [
  // Glyphs that are identical in many fonts.
  { misread: /^(l|1(?!\d))/, printed: 'I', rate: 0.5 },
  { misread: /^[I1](?=[a-z])/, printed: 'l', rate: 0.05 },
  { misread: /(?<=\D)[I1]/g, printed: 'l', rate: 0.5 },
  { misread: /(?<=\D)0|0(?=\D)/g, printed: 'o', rate: 0.5 },
  // A short word gives no baseline that would tell a descender from a digit.
  { misread: /^9[0o]$/, printed: 'go', rate: 0.0002 },
  // Ligatures lose their last letter.
  { misread: /f(?![fi])/, printed: 'fi', rate: 0.1 },
  { misread: /f(?![fl])/, printed: 'fl', rate: 0.1 },
  // An apostrophe is lost, or merges with the I before it.
  { misread: /(?<=^[a-z]+)(?=((?<=n)t|m|d|ll|re|ve)$)/i, printed: "'", rate: 0.1 },
  { misread: /^[Tr](?=(m|d|ll|ve)$)/, printed: "I'", rate: 0.1 },
];
/** A confusion runs one way, so any probability that the printed spelling does get counts more. */
const EVIDENCE_WEIGHT = 5;

/** Moves probability from each of `spellings` to the spellings that it is a known misreading of. */
export function applyConfusions(spellings: Distribution, lexicon: Lexicon): Distribution {
  const result = new Map(spellings);
  for (const { misread, printed, rate } of CONFUSIONS) {
    for (const [spelling, probability] of [...result]) {
      const variant = spelling.replace(misread, printed);
      if (variant === spelling) continue;
      const priorRatio = lexicon.getPrior(variant) / lexicon.getPrior(spelling);
      const evidence = (EVIDENCE_WEIGHT * (spellings.get(variant) ?? 0)) / probability;
      const odds = priorRatio * (priorRatio > 1 ? rate + evidence : evidence);
      if (odds === 0) continue;
      const movedProbability = (probability * odds) / (1 + odds);
      addProbability(result, variant, movedProbability);
      addProbability(result, spelling, -movedProbability);
    }
  }
  return result;
}
