import type { ReportWord } from '../api/schemas';

/** Returns "1 word" or "3 words". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Lists the forms that the child met; empty if the only one is the lemma itself. */
export function formatForms({ lemma, forms = [] }: ReportWord): string {
  return forms.every((form) => form === lemma) ? '' : forms.join(', ');
}
