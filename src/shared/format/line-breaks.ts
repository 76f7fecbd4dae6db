const NO_BREAK_SPACE = "\u00A0";
const AMOUNT_PATTERN = /\d (?:lakh|crore)/g;
const DATE_PATTERN = /\d [A-Z][a-z]{2} \d{4}/g;

/** Keeps a short phrase such as "14 Mar" on one line. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(" ", NO_BREAK_SPACE);
}

/** Keeps each amount in words ("1.25 lakh") and date ("9 Jan 2027") of `sentence` on one line. */
export function preventFigureBreaks(sentence: string): string {
  return sentence
    .replace(AMOUNT_PATTERN, preventLineBreaks)
    .replace(DATE_PATTERN, preventLineBreaks);
}
