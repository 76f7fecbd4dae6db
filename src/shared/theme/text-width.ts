const NARROW_CHARACTERS = " ,.:·()iljtfr";
const NARROW_WIDTH_EM = 0.32;
const REGULAR_WIDTH_EM = 0.64;

/** The approximate width of one line of Inter, so that a layout can be chosen before it renders. */
export function estimateTextWidth(text: string, fontSize: number): number {
  let widthEm = 0;
  for (const character of text) {
    widthEm += NARROW_CHARACTERS.includes(character) ? NARROW_WIDTH_EM : REGULAR_WIDTH_EM;
  }
  return Math.ceil(widthEm * fontSize);
}

/** The narrowest width at which `text` wraps without breaking a word. */
export function estimateLongestWordWidth(text: string, fontSize: number): number {
  return Math.max(...text.split(" ").map((word) => estimateTextWidth(word, fontSize)));
}
