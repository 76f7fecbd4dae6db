import { runTaxCase } from "./tax-case-mapping";
import taxCases from "./tax-cases.json";

describe("tax reference cases", () => {
  it.each(taxCases)("$id", (taxCase) => {
    expect(runTaxCase(taxCase)).toMatchObject(taxCase.expected);
  });
});
