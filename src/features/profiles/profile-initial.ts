/** Punctuation and ASCII symbols, which make a poor initial: the quote of "“Nani”". */
const PUNCTUATION = /[ -/:-@[-`{-~\u2000-\u206F]/;

/**
 * The first letter, digit or emoji of `name`. It is one code point, so an Indic name gives its base
 * letter without the vowel sign.
 */
export function getProfileInitial(name: string): string {
  const codePoints = Array.from(name.toUpperCase());
  return codePoints.find((codePoint) => !PUNCTUATION.test(codePoint)) ?? codePoints[0];
}
