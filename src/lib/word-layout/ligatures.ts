const ZERO_WIDTH_NON_JOINER = '\u200C';

/** Keeps Andika from drawing "ff", "fi" or "fl" as one glyph. */
export function breakLigatures(text: string): string {
  return text.replace(/f(?=[fil])/g, `f${ZERO_WIDTH_NON_JOINER}`);
}
