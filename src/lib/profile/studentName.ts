import { countGraphemes, splitGraphemes } from 'unicode-segmenter/grapheme';
import { z } from 'zod';

const MAX_NAME_LENGTH = 20;
// A grapheme cluster has no length limit of its own; the longest emoji take 15 code units.
const MAX_CODE_UNIT_COUNT = MAX_NAME_LENGTH * 15;
const RIGHT_TO_LEFT_PATTERN = /[\u05d0-\u08c9\ufb1d-\ufdff\ufe70-\ufefc]/;
const LEFT_TO_RIGHT_MARK = '\u200e';

/** Normalizes a typed name. Its length counts what a person sees as one character. */
export const studentNameSchema = z
  .string()
  .overwrite((name) =>
    name
      .normalize()
      .replace(/[\s\p{Cc}]+/gu, ' ')
      .trim(),
  )
  .refine((name) => /[\p{L}\p{N}\p{S}\p{P}]/u.test(name), 'Enter a name.')
  .refine(
    (name) => name.length <= MAX_CODE_UNIT_COUNT && countGraphemes(name) <= MAX_NAME_LENGTH,
    `A name can have up to ${MAX_NAME_LENGTH} characters.`,
  );

export function getInitial(name: string): string {
  const [firstGrapheme] = splitGraphemes(name.toUpperCase());
  return firstGrapheme;
}

/** Keeps a right-to-left name from reversing the English text that follows it. */
export function isolateName(name: string): string {
  return RIGHT_TO_LEFT_PATTERN.test(name) ? LEFT_TO_RIGHT_MARK + name + LEFT_TO_RIGHT_MARK : name;
}
