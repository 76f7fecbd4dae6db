export type ParsedNumber =
  | { readonly status: "valid"; readonly value: number }
  | { readonly status: "blank" }
  | { readonly status: "invalid"; readonly message: string };

const BLANK: ParsedNumber = { status: "blank" };

/** Zero-width and text-direction marks, which messaging apps add to copied text. */
const INVISIBLE_MARKS = /[\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]/g;
/** Devanagari to Malayalam. In each script the code point of zero ends in hexadecimal 6. */
const INDIC_DIGITS = /[०-९০-৯੦-੯૦-૯୦-୯௦-௯౦-౯೦-೯൦-൯]/g;

const CURRENCY_PREFIX = /^(₹|rs\.?|inr)\s*/;
const CURRENCY_SUFFIX = /\s*(₹|rs\.?|inr|rupees?)?\s*(\/[-–=])?\s*(only)?$/;
const PERCENT_SUFFIX = /\s*(%|percent)?\s*(p\.?\s?a\.?)?$/;
const SPACE_GROUPED_DIGITS = /^\d{1,3}( \d{2,3})* \d{3}(\.\d*)?$/;
/** "12,50" may be 1,250 or 12.50. */
const AMBIGUOUS_COMMA = /^\d+,\d{1,2}$/;

const MAGNITUDE_SUFFIXES = [
  { pattern: /\s*(k|thousand)$/, exponent: 3 },
  { pattern: /\s*(l|lacs?|lakhs?)\.?$/, exponent: 5 },
  { pattern: /\s*(crs?|crores?)\.?$/, exponent: 7 },
];

const PAISE_DECIMAL_COUNT = 2;
const RATE_DECIMAL_COUNT = 4;

function normalizeText(text: string): string {
  return text
    .normalize("NFKC")
    .replace(INVISIBLE_MARKS, "")
    .replace(INDIC_DIGITS, (digit) => String((digit.charCodeAt(0) % 16) - 6))
    .trim()
    .toLowerCase();
}

function rejectText(message: string): ParsedNumber {
  return { status: "invalid", message };
}

function findSyntaxError(numeral: string): string | undefined {
  if (/^[-−–]/.test(numeral)) {
    return "Remove the minus sign";
  }
  const unexpectedCharacter = /[^\d.,\s]/u.exec(numeral);
  if (unexpectedCharacter) {
    return `“${unexpectedCharacter[0]}” can’t be part of this number`;
  }
  if (/\s/.test(numeral)) {
    return "Remove the space inside the number";
  }
  if (/\..*\./.test(numeral)) {
    return "Use only one decimal point";
  }
  if (/\..*,/.test(numeral)) {
    return "Remove the comma after the decimal point";
  }
  return /\d/.test(numeral) ? undefined : "Enter a number";
}

/** Reads `numeral` × 10^`exponent`. Commas are digit separators. */
function parseNumeral(numeral: string, maxDecimalCount: number, exponent = 0): ParsedNumber {
  const syntaxError = findSyntaxError(numeral);
  if (syntaxError) {
    return rejectText(syntaxError);
  }
  const [, decimals = ""] = numeral.split(".");
  if (decimals.replace(/0+$/, "").length > maxDecimalCount) {
    return rejectText(
      maxDecimalCount === 0
        ? "Enter a whole number"
        : `Use at most ${maxDecimalCount} decimal places`,
    );
  }
  // Exponent notation scales exactly, where 1.1 * 1e5 would not.
  return { status: "valid", value: Number(`${numeral.replaceAll(",", "")}e${exponent}`) };
}

/** Rupees: "106250", "Rs. 1,06,250/-", "12 lakh", "1.2 Cr". */
export function parseAmount(text: string): ParsedNumber {
  const normalizedText = normalizeText(text);
  if (normalizedText === "") {
    return BLANK;
  }
  const quantity = normalizedText.replace(CURRENCY_PREFIX, "").replace(CURRENCY_SUFFIX, "");
  const magnitude = MAGNITUDE_SUFFIXES.find(({ pattern }) => pattern.test(quantity));
  const exponent = magnitude?.exponent ?? 0;
  const numeral = magnitude ? quantity.replace(magnitude.pattern, "") : quantity;
  if (AMBIGUOUS_COMMA.test(numeral)) {
    return rejectText("Remove the comma, or use a point for decimals");
  }
  const compactNumeral = SPACE_GROUPED_DIGITS.test(numeral) ? numeral.replaceAll(" ", "") : numeral;
  return parseNumeral(compactNumeral, PAISE_DECIMAL_COUNT + exponent, exponent);
}

/** Percent: "8.5", "8,5", "8.5% p.a.". */
export function parseRate(text: string): ParsedNumber {
  const normalizedText = normalizeText(text);
  if (normalizedText === "") {
    return BLANK;
  }
  return parseNumeral(
    normalizedText.replace(PERCENT_SUFFIX, "").replaceAll(",", "."),
    RATE_DECIMAL_COUNT,
  );
}

/** A count of `pluralUnit`: "240", "240 months". */
export function parseInteger(text: string, pluralUnit: string): ParsedNumber {
  const normalizedText = normalizeText(text);
  if (normalizedText === "") {
    return BLANK;
  }
  const typedUnit = /\d\s*([a-z]+)$/.exec(normalizedText)?.[1] ?? "";
  if (!pluralUnit.startsWith(typedUnit)) {
    return rejectText(`Enter this in ${pluralUnit}, as a number`);
  }
  const numeral = normalizedText.slice(0, normalizedText.length - typedUnit.length).trim();
  return parseNumeral(AMBIGUOUS_COMMA.test(numeral) ? numeral.replace(",", ".") : numeral, 0);
}

/** The value of `parsed`, or `null` when it is blank or invalid. */
export function getParsedValue(parsed: ParsedNumber): number | null {
  return parsed.status === "valid" ? parsed.value : null;
}
