// Engines read any other lone letter as its name, in the voice's own accent (zee or zed).
const LETTER_NAME_TEXTS = new Map([
  ['a', 'eigh'],
  ['i', 'eye'],
  ["'", 'apostrophe'],
  ['’', 'apostrophe'],
  ['-', 'hyphen'],
]);

/** Returns the text that a speech engine reads as the name of `letter`. */
export function getLetterNameText(letter: string): string {
  // Apple's voices announce an upper-case letter as "capital".
  const lowerCaseLetter = letter.toLowerCase();
  return LETTER_NAME_TEXTS.get(lowerCaseLetter) ?? lowerCaseLetter;
}
