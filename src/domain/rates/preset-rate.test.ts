import { resolvePresetRate } from "./preset-rate";

describe("resolvePresetRate", () => {
  it("returns the bundled rate when edits is empty", () => {
    expect(resolvePresetRate("PPF", [], "2026-12-31")).toEqual({
      rate: 7.1,
      source: "NOTIFIED",
      asOf: "2026-10-01",
      mayHaveChanged: false,
    });
  });

  it("flags a small savings rate once its quarter has passed", () => {
    expect(resolvePresetRate("PPF", [], "2027-01-01").mayHaveChanged).toBe(true);
  });

  it.each([
    ["2027-03-31", false],
    ["2027-04-01", true],
  ])("revises the EPF rate yearly: on %s mayHaveChanged is %s", (today, expected) => {
    expect(resolvePresetRate("EPF", [], today).mayHaveChanged).toBe(expected);
  });

  it("never flags an assumption", () => {
    expect(resolvePresetRate("HOME_LOAN", [], "2035-01-01")).toMatchObject({
      rate: 8.5,
      source: "ASSUMPTION",
      mayHaveChanged: false,
    });
  });

  it("prefers an edit that is newer than the bundled rate", () => {
    const edits = [{ scheme: "PPF", rate: 7.3, asOf: "2027-01-09" }];

    expect(resolvePresetRate("PPF", edits, "2027-03-31")).toEqual({
      rate: 7.3,
      source: "USER",
      asOf: "2027-01-09",
      mayHaveChanged: false,
    });
  });

  it("flags an edit once the quarter of the edit has passed", () => {
    const edits = [{ scheme: "PPF", rate: 7.3, asOf: "2027-01-09" }];

    expect(resolvePresetRate("PPF", edits, "2027-04-01").mayHaveChanged).toBe(true);
  });

  it("prefers a bundled rate that is newer than the edit", () => {
    const edits = [{ scheme: "PPF", rate: 7.3, asOf: "2026-09-30" }];

    expect(resolvePresetRate("PPF", edits, "2026-10-02").rate).toBe(7.1);
  });

  it("ignores the edit of another scheme", () => {
    const edits = [{ scheme: "SSY", rate: 9, asOf: "2027-01-09" }];

    expect(resolvePresetRate("PPF", edits, "2027-01-09").rate).toBe(7.1);
  });
});
