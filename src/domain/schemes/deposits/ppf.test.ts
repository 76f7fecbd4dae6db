import { groupByFinancialYear, groupByTermYear } from "@/domain/ledger/ledger-years";

import { buildPpfLedger, calculatePpf } from "./ppf";

const PPF = {
  startDate: "2027-01-09",
  annualRate: 7.1,
  deposit: 150_000,
  frequency: "YEARLY",
  depositCalendarMonth: 4,
  isDepositByFifth: true,
  tenureYears: 15,
  hasExtensionDeposits: true,
  isExistingAccount: false,
  passbookBalance: null,
};
const EXISTING = { ...PPF, startDate: "2020-04-01", isExistingAccount: true };

describe("a new PPF calculation", () => {
  it.each(["2027-01-09", "2027-03-31", "2027-04-01", "2027-04-05", "2027-04-06", "2028-02-29"])(
    "gives 4068209 from %s",
    (startDate) => {
      expect(calculatePpf({ ...PPF, startDate }).finalBalance).toBeCloseTo(4_068_209, 0);
    },
  );

  it("starts with the first deposit date on or after startDate", () => {
    expect(buildPpfLedger(PPF).entries[0]).toMatchObject({
      date: "2027-04-05",
      contribution: 150_000,
    });
  });

  it.each([groupByTermYear, groupByFinancialYear])("has 15 rows in %p", (groupYears) => {
    expect(groupYears(buildPpfLedger(PPF))).toHaveLength(15);
  });

  it("loses a month's interest on a deposit after the 5th", () => {
    const [firstYear] = groupByFinancialYear(buildPpfLedger({ ...PPF, isDepositByFifth: false }));

    expect(firstYear.interest).toBeCloseTo(9762.5, 6);
  });

  it("makes 180 monthly deposits from a mid-year start", () => {
    expect(calculatePpf({ ...PPF, frequency: "MONTHLY", deposit: 1000 }).totalPaidIn).toBe(180_000);
  });

  it("puts one deposit of 31 March in each term year", () => {
    const ledger = buildPpfLedger({
      ...PPF,
      startDate: "2027-03-31",
      depositCalendarMonth: 3,
      isDepositByFifth: false,
    });

    expect(groupByTermYear(ledger).map((year) => year.contribution)).toEqual(
      Array(15).fill(150_000),
    );
  });

  it("reports a legal maturity that follows the 15 years of deposits", () => {
    expect(calculatePpf({ ...PPF, startDate: "2027-04-01" })).toMatchObject({
      endDate: "2042-03-31",
      legalMaturityDate: "2043-03-31",
    });
  });

  it("continues the deposits in an extension", () => {
    expect(calculatePpf({ ...PPF, tenureYears: 20 }).finalBalance).toBeCloseTo(6_658_288, 0);
  });

  it("only compounds in an extension without deposits", () => {
    // 4068209.22 * 1.071 ** 5.
    expect(
      calculatePpf({ ...PPF, tenureYears: 20, hasExtensionDeposits: false }).finalBalance,
    ).toBeCloseTo(5_732_586.5, 0);
  });
});

describe("an existing PPF account", () => {
  it("takes deposits until 15 years after the opening year ends", () => {
    expect(calculatePpf(EXISTING)).toMatchObject({ endDate: "2036-03-31", totalPaidIn: 2_400_000 });
  });

  it.each([
    [{ startDate: "2026-04-10" }, ["2026-04-10", "2027-04-05"]],
    [{ startDate: "2026-01-20" }, ["2026-01-20", "2026-04-05"]],
    [{ startDate: "2026-04-10", depositCalendarMonth: 3 }, ["2026-04-10", "2028-03-05"]],
    [{ startDate: "2026-04-10", frequency: "MONTHLY" }, ["2026-04-10", "2026-05-05"]],
  ])("with %j deposits on startDate, then in the next period", (overrides, expectedDates) => {
    const { entries } = buildPpfLedger({ ...EXISTING, ...overrides });
    const deposits = entries.filter(({ contribution }) => contribution > 0);

    expect(deposits.slice(0, 2).map(({ date }) => date)).toEqual(expectedDates);
  });

  it("earns for April on an opening deposit by the 5th, whatever the later deposit day", () => {
    const ledger = buildPpfLedger({ ...EXISTING, isDepositByFifth: false });

    expect(groupByFinancialYear(ledger)[0].interest).toBeCloseTo(10_650, 6);
  });

  it("credits the whole year's interest after a mid-year passbook date", () => {
    const passbookBalance = { amount: 1_000_000, date: "2027-01-09" };

    expect(buildPpfLedger({ ...EXISTING, passbookBalance }).entries[0]).toMatchObject({
      date: "2027-03-31",
      balance: expect.closeTo(1_071_000, 6),
    });
  });

  it("treats a passbook balance of 31 March as including that day's credit", () => {
    const passbookBalance = { amount: 1_000_000, date: "2026-03-31" };

    expect(buildPpfLedger({ ...EXISTING, passbookBalance }).entries[0]).toMatchObject({
      date: "2026-04-01",
      balance: 1_150_000,
    });
  });

  it("earns no negative interest when the passbook holds less than the scheduled deposits", () => {
    const passbookBalance = { amount: 12_000, date: "2027-03-20" };
    const ledger = buildPpfLedger({
      ...EXISTING,
      frequency: "MONTHLY",
      deposit: 12_000,
      passbookBalance,
    });

    expect(ledger.entries[0].interest).toBeCloseTo(71, 6);
  });

  it("projects nothing from a passbook date after maturity", () => {
    const passbookBalance = { amount: 1_000_000, date: "2037-01-01" };

    expect(calculatePpf({ ...EXISTING, passbookBalance })).toMatchObject({
      finalBalance: 1_000_000,
      totalInterest: 0,
    });
  });
});
