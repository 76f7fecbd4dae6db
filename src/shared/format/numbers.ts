import { roundToPaisa, roundToRupee } from "@/domain/money/rounding";

const MAGNITUDES = [
  { size: 1e12, word: "lakh crore", abbreviation: "L Cr" },
  { size: 1e7, word: "crore", abbreviation: "Cr" },
  { size: 1e5, word: "lakh", abbreviation: "L" },
  { size: 1e3, word: "thousand", abbreviation: "K" },
];

/** Indian grouping of an unsigned decimal string: "1234567.5" becomes "12,34,567.5". */
function groupDigits(decimalText: string): string {
  return decimalText.replace(/^\d+/, (digits) => digits.replace(/\B(?=(\d{2})*\d{3}$)/g, ","));
}

function formatSignedRupees(roundedAmount: number, decimalCount: number): string {
  const sign = roundedAmount < 0 ? "−" : "";
  return `${sign}₹${groupDigits(Math.abs(roundedAmount).toFixed(decimalCount))}`;
}

/** "₹1,06,250" */
export function formatRupees(amount: number): string {
  return formatSignedRupees(roundToRupee(amount), 0);
}

/** "₹1,06,250.00" */
export function formatRupeesWithPaise(amount: number): string {
  return formatSignedRupees(roundToPaisa(amount), 2);
}

/** The text of an amount field: "1,06,250", "1,06,250.50", or blank for `null`. */
export function formatAmountText(amount: number | null): string {
  return amount === null ? "" : groupDigits(amount.toFixed(Number.isInteger(amount) ? 0 : 2));
}

/** "8.5", without trailing zeros. */
export function formatDecimal(value: number, maxDecimalCount = 2): string {
  return groupDigits(String(Number(value.toFixed(maxDecimalCount))));
}

/** "8.5%" */
export function formatPercent(percent: number, maxDecimalCount = 4): string {
  return `${formatDecimal(percent, maxDecimalCount)}%`;
}

/** "12.75 lakh", or "About 1.06 lakh" when two decimals are inexact. Undefined below 1,000. */
export function formatAmountInWords(amount: number): string | undefined {
  const magnitude = MAGNITUDES.find(({ size }) => amount >= size);
  if (!magnitude) {
    return undefined;
  }
  const words = `${formatDecimal(amount / magnitude.size)} ${magnitude.word}`;
  return amount % (magnitude.size / 100) === 0 ? words : `About ${words}`;
}

/** "₹50 lakh" for a round amount from one lakh up, otherwise the same as `formatRupees`. */
export function formatRupeesBriefly(amount: number): string {
  const magnitude = MAGNITUDES.find(({ size }) => size >= 1e5 && amount >= size);
  return magnitude && amount % (magnitude.size / 100) === 0
    ? `₹${formatAmountInWords(amount)}`
    : formatRupees(amount);
}

/** A chart axis label: "1.5L". */
export function formatAxisAmount(amount: number): string {
  const magnitude = MAGNITUDES.find(({ size }) => amount >= size);
  return magnitude
    ? `${formatDecimal(amount / magnitude.size)}${magnitude.abbreviation}`
    : formatDecimal(amount);
}

/** "1 account", "1,000 accounts" */
export function formatCount(count: number, singularNoun: string): string {
  return `${formatDecimal(count)} ${singularNoun}${count === 1 ? "" : "s"}`;
}

/** The amount `part` as a share of `total`: "44%", or "<1%" where ₹1 or more would round to "0%". */
export function formatShare(part: number, total: number): string {
  if (total <= 0) {
    return "0%";
  }
  const share = formatPercent((part / total) * 100, 0);
  return share === "0%" && roundToRupee(part) > 0 ? "<1%" : share;
}
