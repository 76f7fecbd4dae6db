import { describeInterestSplit, findLoanEffect } from "./loan-effect";

const INPUT = {
  tenureMonths: 240,
  prepayments: [{ frequency: "ONE_TIME" }],
  rateChanges: [{ rate: 9 }],
};
const RESULT = {
  totalMonths: 264,
  totalInterest: 900,
  originalInterest: 600,
  prepaymentSavings: null,
};

it("reports the savings of a prepayment ahead of the cost of a rate change", () => {
  const result = { ...RESULT, prepaymentSavings: { interest: 50, months: 2 } };

  expect(findLoanEffect(INPUT, result)).toEqual({
    causeNoun: "prepayment",
    isPlural: false,
    interestChange: -50,
    monthChange: -2,
  });
});

it.each([null, { interest: -12, months: 0 }])(
  "compares with the original loan for prepaymentSavings=%j",
  (prepaymentSavings) => {
    expect(findLoanEffect(INPUT, { ...RESULT, prepaymentSavings })).toEqual({
      causeNoun: "change",
      isPlural: true,
      interestChange: 300,
      monthChange: 24,
    });
  },
);

it("names the rate change of a loan without prepayments", () => {
  expect(findLoanEffect({ ...INPUT, prepayments: [] }, RESULT).causeNoun).toBe("rate change");
});

it("returns null when the interest changes by less than ₹1", () => {
  expect(findLoanEffect(INPUT, { ...RESULT, totalInterest: 600.4 })).toBeNull();
});

describe("describeInterestSplit", () => {
  it("gives two parts that sum to the change in interest", () => {
    const result = { ...RESULT, prepaymentSavings: { interest: 50, months: 2 } };

    expect(describeInterestSplit(result)).toBe(
      "Rate changes add ₹350 in interest, and prepayments save ₹50.",
    );
  });

  it("returns null when prepayments explain the whole change", () => {
    const result = {
      ...RESULT,
      totalInterest: 550,
      prepaymentSavings: { interest: 50, months: 2 },
    };

    expect(describeInterestSplit(result)).toBeNull();
  });
});
