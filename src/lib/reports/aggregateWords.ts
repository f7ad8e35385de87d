import { MAX_WORD_FORMS, sanitizeWord, type ReportWord } from '../api/schemas';
import { normalizeWord } from '../dictionary/normalizeWord';
import type { HardWordEvent } from '../store/hardWords';

/** Drops the page's capitals and punctuation, but keeps the lemma's own ("Sophie's", "I'm"). */
function getForm(word: string, lemma: string): string {
  const form = normalizeWord(word);
  const stem = normalizeWord(lemma);
  return sanitizeWord(form.startsWith(stem) ? lemma + form.slice(stem.length) : form);
}

/** Groups `events` by lemma, the most frequent first. The API accepts every returned word. */
export function aggregateWords(
  events: readonly Pick<HardWordEvent, 'word' | 'lemma'>[],
): Required<ReportWord>[] {
  const wordsByLemma = new Map<string, Required<ReportWord>>();
  for (const event of events) {
    const lemma = sanitizeWord(event.lemma);
    if (!lemma) continue;

    const word = wordsByLemma.get(lemma) ?? { lemma, count: 0, forms: [] };
    wordsByLemma.set(lemma, word);
    word.count += 1;
    const form = getForm(event.word, lemma);
    if (form && !word.forms.includes(form) && word.forms.length < MAX_WORD_FORMS) {
      word.forms.push(form);
    }
  }
  return [...wordsByLemma.values()].sort((left, right) => right.count - left.count);
}
