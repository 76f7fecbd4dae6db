import { getDefaultTaxYear, getTaxRules, TAX_YEARS } from "./tax-rules";

describe("getTaxRules", () => {
  it("throws for a year without rules", () => {
    expect(() => getTaxRules("1999-00")).toThrow('No tax rules for fy="1999-00"');
  });

  it.each([
    ["2025-26", null],
    ["2026-27", "section 123"],
  ])("gives 80C in %s the new name %s", (fy, newName) => {
    expect(getTaxRules(fy).sections.c80C).toEqual({ name: "80C", newName });
  });

  it.each(TAX_YEARS)("runs every slab table of %s from a nil slab to an unbounded one", (fy) => {
    const tables = Object.values(getTaxRules(fy).regimes).flatMap((regime) => [
      regime.slabs,
      ...Object.values(regime.slabsByAgeBand),
    ]);

    for (const slabs of tables) {
      expect([slabs[0].rate, slabs.at(-1).upTo]).toEqual([0, null]);
    }
  });
});

describe("getDefaultTaxYear", () => {
  it.each([
    ["2026-03-31", "2025-26"],
    ["2026-04-01", "2026-27"],
    ["2020-01-01", "2024-25"],
  ])("on %s is %s", (today, fy) => {
    expect(getDefaultTaxYear(today)).toEqual({ fy, isOutdated: false });
  });

  it("flags the newest year once today is past it", () => {
    expect(getDefaultTaxYear("2099-04-01")).toEqual({ fy: TAX_YEARS[0], isOutdated: true });
  });
});
