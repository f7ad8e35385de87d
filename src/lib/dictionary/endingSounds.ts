const SIBILANTS = ['S', 'Z', 'SH', 'ZH', 'CH', 'JH'];
const VOICELESS_CONSONANTS = ['P', 'T', 'K', 'F', 'TH', 'S', 'SH', 'CH'];

/** Returns the sound of -s, -es or -'s after a stem that ends in `finalPhoneme`. */
export function getPluralSound(finalPhoneme: string): 'IH Z' | 'S' | 'Z' {
  if (SIBILANTS.includes(finalPhoneme)) return 'IH Z';
  return VOICELESS_CONSONANTS.includes(finalPhoneme) ? 'S' : 'Z';
}

/** Returns the sound of -ed after a stem that ends in `finalPhoneme`. */
export function getPastTenseSound(finalPhoneme: string): 'IH D' | 'T' | 'D' {
  if (finalPhoneme === 'T' || finalPhoneme === 'D') return 'IH D';
  return VOICELESS_CONSONANTS.includes(finalPhoneme) ? 'T' : 'D';
}
