import { calculatePmsb, pmsbInputSchema } from "./pmsb";

const INPUT = pmsbInputSchema.parse({ startDate: "2027-01-09", age: 30 });

describe("calculatePmsb", () => {
  it("charges the full premium for a part year", () => {
    expect(calculatePmsb(INPUT).firstPremium).toBe(20);
  });

  it("totals the premiums until age 70", () => {
    expect(calculatePmsb(INPUT).totalPaidIn).toBe(800);
  });

  it("covers one policy year when age is 70", () => {
    expect(calculatePmsb({ ...INPUT, age: 70 })).toMatchObject({
      totalPaidIn: 20,
      endDate: "2027-05-31",
    });
  });

  it("charges the premium when startDate is the last day of cover", () => {
    expect(calculatePmsb({ startDate: "2027-05-31", age: 70 }).totalPaidIn).toBe(20);
  });
});
