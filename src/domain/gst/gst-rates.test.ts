import { getSlabRetirementDate } from "./gst-rates";

describe("getSlabRetirementDate", () => {
  it.each([12, 28])("dates the retirement of the %d percent slab", (rate) => {
    expect(getSlabRetirementDate(rate)).toBe("2025-09-22");
  });

  it.each([18, 7.5])("is undefined for rate=%d", (rate) => {
    expect(getSlabRetirementDate(rate)).toBeUndefined();
  });
});
