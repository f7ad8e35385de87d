export const MAX_WORD_LENGTH = 30;

/** Returns the letters, apostrophes and hyphens of `text`, in lower case and without accents. */
export function keepWordCharacters(text: string): string {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[^a-z'-]/g, '');
}

export function hasLetter(text: string): boolean {
  return /[a-z]/i.test(text);
}

/** Returns whether the keyboard could have submitted `text`. */
export function isTypeableWord(text: string): boolean {
  return hasLetter(text) && text.length <= MAX_WORD_LENGTH && keepWordCharacters(text) === text;
}
