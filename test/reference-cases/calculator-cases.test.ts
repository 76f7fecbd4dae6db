import CALCULATOR_CASES from "./calculator-cases.json";
import type { CaseMapping, CaseValue } from "./mappings/case-mapping";
import { DEPOSIT_MAPPINGS } from "./mappings/deposit-mappings";
import { FUND_MAPPINGS } from "./mappings/fund-mappings";
import { GST_MAPPINGS } from "./mappings/gst-mappings";
import { LOAN_MAPPINGS } from "./mappings/loan-mappings";
import { RETIREMENT_MAPPINGS } from "./mappings/retirement-mappings";

const MAPPINGS: Record<string, CaseMapping> = {
  ...DEPOSIT_MAPPINGS,
  ...FUND_MAPPINGS,
  ...GST_MAPPINGS,
  ...LOAN_MAPPINGS,
  ...RETIREMENT_MAPPINGS,
};

const EXACT_KEY_PATTERN = /(Months|Years|Count)$/;

/** One message for each figure in `expected` that `actual` lacks or misses by over `tolerance`. */
function listMismatches(key: string, actual, expected: CaseValue, tolerance: number): string[] {
  if (typeof expected === "object") {
    return Object.entries(expected).flatMap(([seriesKey, value]) =>
      listMismatches(`${key}.${seriesKey}`, actual?.[seriesKey], value, tolerance),
    );
  }
  const isMatch =
    typeof expected === "number" && typeof actual === "number"
      ? Math.abs(actual - expected) <= tolerance
      : actual === expected;
  return isMatch ? [] : [`${key}: expected=${expected}, actual=${actual}, tolerance=${tolerance}`];
}

describe("calculator reference cases", () => {
  it.each(CALCULATOR_CASES)("$id", ({ type, input, expected, tolerance }) => {
    expect(Object.keys(MAPPINGS)).toContain(type);

    const output = MAPPINGS[type](input);

    const mismatches = Object.entries(expected).flatMap(([key, value]) =>
      listMismatches(key, output[key], value, EXACT_KEY_PATTERN.test(key) ? 0 : tolerance),
    );
    expect(mismatches).toEqual([]);
  });
});
