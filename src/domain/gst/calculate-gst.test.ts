import fc from "fast-check";

import { calculateGst } from "./calculate-gst";

function calculateIntraState(amount, rate, mode) {
  return calculateGst({ amount, rate, mode, supply: "INTRA_STATE" });
}

describe("calculateGst", () => {
  it("removes 18% from 1,180", () => {
    expect(calculateIntraState(1180, 18, "REMOVE")).toEqual({
      net: 1000,
      gst: 180,
      cgst: 90,
      sgst: 90,
      igst: 0,
      gross: 1180,
    });
  });

  it("charges the whole tax as IGST between states", () => {
    const result = calculateGst({ amount: 1000, rate: 40, mode: "ADD", supply: "INTER_STATE" });

    expect(result).toEqual({ net: 1000, gst: 400, cgst: 0, sgst: 0, igst: 400, gross: 1400 });
  });

  it("gives an odd paisa to CGST", () => {
    expect(calculateIntraState(24_900, 28, "REMOVE")).toMatchObject({
      net: 19_453.13,
      cgst: 2723.44,
      sgst: 2723.43,
    });
  });

  it.each([
    [20.1, 5, 1.01],
    [10, 1.15, 0.12],
    [2, 0.25, 0.01],
    [9_999_999_999.75, 18, 1_799_999_999.96],
  ])("rounds half a paisa up for amount=%d, rate=%d", (amount, rate, expectedGst) => {
    expect(calculateIntraState(amount, rate, "ADD").gst).toBe(expectedGst);
  });

  it("rounds down just below half a paisa on a large amount", () => {
    // The exact tax is 4,998,999,950.014999.
    expect(calculateIntraState(9_999_999_900.01, 49.99, "ADD").gst).toBe(4_998_999_950.01);
  });

  it("returns whole paise that sum exactly", () => {
    const inputArbitrary = fc.record({
      amount: fc.bigInt({ min: 0n, max: 1_000_000_000_000n }).map((paise) => Number(paise) / 100),
      rate: fc.integer({ min: 0, max: 50_000 }).map((thousandths) => thousandths / 1000),
      mode: fc.constantFrom("ADD", "REMOVE"),
      supply: fc.constantFrom("INTRA_STATE", "INTER_STATE"),
    });

    fc.assert(
      fc.property(inputArbitrary, (input) => {
        const result = calculateGst(input);
        const getPaise = (key) => Math.round(result[key] * 100);

        expect(Object.keys(result).map((key) => getPaise(key) / 100)).toEqual(
          Object.values(result),
        );
        expect(getPaise("net") + getPaise("gst")).toBe(getPaise("gross"));
        expect(getPaise("cgst") + getPaise("sgst") + getPaise("igst")).toBe(getPaise("gst"));
      }),
      { seed: 20_270_109, numRuns: 500 },
    );
  });
});
