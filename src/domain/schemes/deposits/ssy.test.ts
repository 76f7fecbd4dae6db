import { calculateSsy } from "./ssy";

const SSY = {
  startDate: "2027-01-09",
  annualRate: 8.2,
  deposit: 150_000,
  frequency: "YEARLY",
  depositCalendarMonth: 4,
  isDepositByFifth: true,
  girlAge: 3,
  isExistingAccount: false,
  passbookBalance: null,
};

describe("SSY", () => {
  it.each(["2027-01-09", "2027-04-01", "2027-04-06"])(
    "gives 21 whole years of interest to a new calculation from %s",
    (startDate) => {
      expect(calculateSsy({ ...SSY, startDate }).finalBalance).toBe(7_182_127);
    },
  );

  it("rounds each year's interest to the rupee", () => {
    // 8.2% of 312300 is 25608.60.
    expect(calculateSsy(SSY).ledger.entries[3].interest).toBe(25_609);
  });

  it("matures an existing account on its 21st anniversary", () => {
    expect(calculateSsy({ ...SSY, isExistingAccount: true }).endDate).toBe("2048-01-09");
  });

  it("stops the deposits before the 15th anniversary", () => {
    const { ledger } = calculateSsy({ ...SSY, frequency: "MONTHLY", deposit: 1000 });

    expect(ledger.entries.findLast((entry) => entry.contribution > 0).date).toBe("2042-01-05");
  });

  it("reports the girl's age at maturity", () => {
    expect(calculateSsy(SSY).girlAgeAtMaturity).toBe(24);
  });
});
