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

  it("fits 16 April deposits before the 15th anniversary of an account opened in October", () => {
    const result = calculateSsy({ ...SSY, startDate: "2020-10-10", isExistingAccount: true });

    expect(result).toMatchObject({ depositCount: 16, lastDepositDate: "2035-04-05" });
  });

  it.each([
    ["YEARLY", false],
    ["YEARLY", true],
    ["MONTHLY", false],
    ["MONTHLY", true],
  ])(
    "reports the ledger's deposits for frequency=%s, isExistingAccount=%s",
    (frequency, isExistingAccount) => {
      const result = calculateSsy({ ...SSY, deposit: 1000, frequency, isExistingAccount });

      const deposits = result.ledger.entries.filter((entry) => entry.contribution > 0);
      expect(result).toMatchObject({
        depositCount: deposits.length,
        lastDepositDate: deposits.at(-1).date,
      });
    },
  );

  it("reports the girl's age at maturity", () => {
    expect(calculateSsy(SSY).girlAgeAtMaturity).toBe(24);
  });
});
