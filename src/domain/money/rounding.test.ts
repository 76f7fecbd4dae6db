import { roundToPaisa, roundToRupee, roundToTenRupees } from "./rounding";

describe("roundToRupee", () => {
  it.each([
    [10.49, 10],
    [10.5, 11],
    [15_000 * 0.0833, 1250],
    [-1e-9, 0],
  ])("rounds %d to %d", (amount, expected) => {
    expect(roundToRupee(amount)).toBe(expected);
  });
});

describe("roundToPaisa", () => {
  it.each([
    [1.004, 1],
    [1.005, 1.01],
    [9_999_999_999.99, 9_999_999_999.99],
  ])("rounds %d to %d", (amount, expected) => {
    expect(roundToPaisa(amount)).toBe(expected);
  });
});

describe("roundToTenRupees", () => {
  it.each([
    [1_200_004.99, 1_200_000],
    [1_200_005, 1_200_010],
  ])("rounds %d to %d", (amount, expected) => {
    expect(roundToTenRupees(amount)).toBe(expected);
  });
});
