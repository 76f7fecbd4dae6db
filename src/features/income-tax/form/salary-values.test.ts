import { restoreMonthTexts } from "./salary-values";

it("spreads the yearly salary over blank months", () => {
  expect(restoreMonthTexts(Array(12).fill(""), "12 lakh")).toEqual(Array(12).fill("1,00,000"));
});

it("spreads a changed yearly salary over equal months", () => {
  expect(restoreMonthTexts(Array(12).fill("1,00,000"), "24 lakh")).toEqual(
    Array(12).fill("2,00,000"),
  );
});

it("keeps typed months whatever the yearly salary", () => {
  const monthTexts = ["1,00,000", "1,20,000", ...Array(10).fill("")];

  expect(restoreMonthTexts(monthTexts, "24 lakh")).toEqual(monthTexts);
});
