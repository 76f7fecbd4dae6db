import { calculatePmjjb, pmjjbInputSchema } from "./pmjjb";

const INPUT = pmjjbInputSchema.parse({ startDate: "2027-01-09", age: 50 });

describe("calculatePmjjb", () => {
  it.each([
    ["2027-06-01", 436],
    ["2027-08-31", 436],
    ["2027-09-01", 342],
    ["2027-12-01", 228],
    ["2028-03-01", 114],
    ["2028-05-31", 114],
  ])("prorates firstPremium for startDate=%s to %d", (startDate, expected) => {
    expect(calculatePmjjb({ ...INPUT, startDate }).firstPremium).toBe(expected);
  });

  it("renews on 1 June for each remaining year of age below 55", () => {
    expect(
      calculatePmjjb(INPUT).premiums.map(({ date, contribution }) => [date, contribution]),
    ).toEqual([
      ["2027-01-09", 228],
      ["2027-06-01", 436],
      ["2028-06-01", 436],
      ["2029-06-01", 436],
      ["2030-06-01", 436],
    ]);
  });

  it("ends on 31 May of the last policy year", () => {
    expect(calculatePmjjb(INPUT).endDate).toBe("2031-05-31");
  });

  it("starts full cover after the 30-day lien", () => {
    expect(calculatePmjjb(INPUT).fullCoverDate).toBe("2027-02-08");
  });
});
