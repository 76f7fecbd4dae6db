import {
  formatAmountInWords,
  formatAmountText,
  formatAxisAmount,
  formatRupees,
  formatRupeesBriefly,
  formatRupeesWithPaise,
  formatShare,
} from "./numbers";

it.each([
  [0, "₹0"],
  [999.5, "₹1,000"],
  [106_250, "₹1,06,250"],
  [1e10, "₹10,00,00,00,000"],
  [-1250, "−₹1,250"],
  [-0.2, "₹0"],
])("formatRupees(%d) is %s", (amount, expected) => {
  expect(formatRupees(amount)).toBe(expected);
});

it("formatRupeesWithPaise keeps two decimals", () => {
  expect(formatRupeesWithPaise(19_453.1)).toBe("₹19,453.10");
});

it.each([
  [null, ""],
  [5_000_000, "50,00,000"],
  [1180.5, "1,180.50"],
])("formatAmountText(%j) is %j", (amount, expected) => {
  expect(formatAmountText(amount)).toBe(expected);
});

it.each([
  [999, undefined],
  [5_000_000, "50 lakh"],
  [1_275_000, "12.75 lakh"],
  [106_250, "About 1.06 lakh"],
  [1e10, "1,000 crore"],
])("formatAmountInWords(%d) is %j", (amount, expected) => {
  expect(formatAmountInWords(amount)).toBe(expected);
});

it.each([
  [5_000_000, "₹50 lakh"],
  [106_250, "₹1,06,250"],
  [10_000, "₹10,000"],
])("formatRupeesBriefly(%d) is %s", (amount, expected) => {
  expect(formatRupeesBriefly(amount)).toBe(expected);
});

it.each([
  [0, "0"],
  [50_000, "50K"],
  [150_000, "1.5L"],
  [2e7, "2Cr"],
])("formatAxisAmount(%d) is %s", (amount, expected) => {
  expect(formatAxisAmount(amount)).toBe(expected);
});

it.each([
  [0, 0, "0%"],
  [0, 100_000, "0%"],
  [1e-9, 100_000, "0%"],
  [134, 100_134, "<1%"],
  [500, 100_000, "1%"],
  [44_000, 100_000, "44%"],
])("formatShare(%d, %d) is %s", (part, total, expected) => {
  expect(formatShare(part, total)).toBe(expected);
});
