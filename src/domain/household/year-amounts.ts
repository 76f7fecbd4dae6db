import { buildLedger } from "@/domain/accounts/build-ledger";
import type { CalculationOf } from "@/domain/accounts/calculation";
import { buildDate, getMonthIndex, type IsoDate } from "@/domain/calendar/dates";
import {
  getFinancialYearEnd,
  getFinancialYearStart,
  listFinancialYearMonths,
  type FinancialYear,
} from "@/domain/calendar/financial-year";
import { INTERVAL_MONTHS } from "@/domain/calendar/frequency";
import { getBalanceOn, sumEntries, type Ledger, type LedgerTotals } from "@/domain/ledger/ledger";
import { buildSavingsLedger, type SavingsInput } from "@/domain/schemes/deposits/savings";
import type { PassbookBalance } from "@/domain/schemes/passbook-balance";
import {
  buildEpfLedger,
  calculateEmployeeEpfForMonth,
  calculateEmployeeEpfForYear,
  type EpfInput,
} from "@/domain/schemes/retirement/epf";

/** Returns above the assumed rate do not explain a balance beyond this multiple of the schedule's. */
const MAX_BALANCE_TO_SCHEDULE_RATIO = 2;

interface RunningInput {
  readonly startDate: IsoDate;
  readonly passbookBalance: PassbookBalance | null;
}

/** The totals of the entries in `fy` that are dated on or before `lastDate`. */
export function sumYearEntries(
  { entries }: Ledger,
  fy: FinancialYear,
  lastDate = getFinancialYearEnd(fy),
): LedgerTotals {
  const yearStart = getFinancialYearStart(fy);
  const yearEnd = getFinancialYearEnd(fy);
  return sumEntries(
    entries.filter(({ date }) => date >= yearStart && date <= yearEnd && date <= lastDate),
  );
}

/** Whether the passbook balance shows that the account was running before `startDate`. */
function predatesStartDate(
  startDate: IsoDate,
  passbook: PassbookBalance,
  schedule: Ledger,
): boolean {
  return (
    passbook.date <= startDate ||
    passbook.amount > MAX_BALANCE_TO_SCHEDULE_RATIO * getBalanceOn(schedule, passbook.date)
  );
}

/** The number of instalments before `startDate` that the passbook balance is large enough to hold. */
function countEarlierInstalments(
  { startDate, passbookBalance }: RunningInput,
  schedule: Ledger,
): number {
  const firstInstalment = schedule.entries.find(({ contribution }) => contribution > 0);
  if (
    !passbookBalance ||
    !firstInstalment ||
    !predatesStartDate(startDate, passbookBalance, schedule)
  ) {
    return 0;
  }
  const surplus = passbookBalance.amount - getBalanceOn(schedule, passbookBalance.date);
  return Math.max(0, Math.floor(surplus / firstInstalment.contribution));
}

/** The first day of each month in `fy` that had an instalment before `schedule` opens. */
function listEarlierInstalmentDates(
  input: RunningInput,
  schedule: Ledger,
  intervalMonths: number,
  fy: FinancialYear,
): IsoDate[] {
  const instalmentCount = countEarlierInstalments(input, schedule);
  const openingMonthIndex = getMonthIndex(schedule.openingDate);
  return listFinancialYearMonths(fy)
    .map(getMonthIndex)
    .filter((monthIndex) => {
      const intervalCount = (openingMonthIndex - monthIndex) / intervalMonths;
      return (
        Number.isInteger(intervalCount) && intervalCount >= 1 && intervalCount <= instalmentCount
      );
    })
    .map((monthIndex) => buildDate(monthIndex, 1));
}

/** Every contribution in `fy`, including those before a passbook balance. */
export function calculateYearContribution<Type extends "PPF" | "SSY" | "ELSS" | "NPS">(
  { type, input }: CalculationOf<Type>,
  fy: FinancialYear,
): number {
  const schedule = buildLedger<Type>({ type, input: { ...input, passbookBalance: null } });
  const scheduledAmount = sumYearEntries(schedule, fy).contribution;
  const frequency = "frequency" in input ? input.frequency : "MONTHLY";
  if (frequency === "ONE_TIME") {
    return scheduledAmount;
  }
  const intervalMonths = INTERVAL_MONTHS[frequency];
  const earlierDates = listEarlierInstalmentDates(input, schedule, intervalMonths, fy);
  const firstInstalment = getBalanceOn(schedule, schedule.openingDate);
  const earlierAmount = earlierDates.length * firstInstalment;
  const passbook = input.passbookBalance;
  if (passbook === null || type === "ELSS" || type === "NPS") {
    return scheduledAmount + earlierAmount;
  }
  // Unlike a fund, PPF and SSY never lose value, so the balance caps the deposits up to its date.
  const pastAmount = sumYearEntries(schedule, fy, passbook.date).contribution;
  return Math.min(earlierAmount + pastAmount, passbook.amount) + scheduledAmount - pastAmount;
}

/** The employee's share of every wage month in `fy`, including those before a passbook balance. */
export function calculateYearEmployeeEpf(input: EpfInput, fy: FinancialYear): number {
  const schedule = buildEpfLedger({ ...input, passbookBalance: null });
  return listEarlierInstalmentDates(input, schedule, 1, fy).reduce(
    (total, date) => total + calculateEmployeeEpfForMonth({ ...input, startDate: date }, date),
    calculateEmployeeEpfForYear(input, fy),
  );
}

/** If the account predates `startDate`, `input` holding the passbook balance throughout `fy`. */
function backdateSavings(
  input: SavingsInput,
  passbook: PassbookBalance,
  fy: FinancialYear,
): SavingsInput {
  const schedule = buildSavingsLedger({ ...input, passbookBalance: null });
  if (!predatesStartDate(input.startDate, passbook, schedule)) {
    return input;
  }
  const yearStart = getFinancialYearStart(fy);
  const startDate = input.startDate < yearStart ? input.startDate : yearStart;
  return {
    ...input,
    startDate,
    initialDeposit: passbook.amount,
    tenureMonths: input.tenureMonths + getMonthIndex(input.startDate) - getMonthIndex(startDate),
  };
}

/** A savings account stays open after its projection ends, so the ledger runs past the end of `fy`. */
function buildSavingsLedgerThrough(input: SavingsInput, fy: FinancialYear): Ledger {
  const monthCount = getMonthIndex(getFinancialYearEnd(fy)) - getMonthIndex(input.startDate) + 1;
  return buildSavingsLedger(input, Math.max(input.tenureMonths, monthCount));
}

/** The interest credited in `fy`. Before a passbook balance, the schedule is scaled to reach it. */
export function calculateYearSavingsInterest(input: SavingsInput, fy: FinancialYear): number {
  const passbook = input.passbookBalance;
  if (passbook === null) {
    return sumYearEntries(buildSavingsLedgerThrough(input, fy), fy).interest;
  }
  const backdatedInput = backdateSavings(input, passbook, fy);
  const schedule = buildSavingsLedgerThrough({ ...backdatedInput, passbookBalance: null }, fy);
  const scheduledBalance = getBalanceOn(schedule, passbook.date);
  const scale = scheduledBalance > 0 ? passbook.amount / scheduledBalance : 0;
  const earlierInterest = scale * sumYearEntries(schedule, fy, passbook.date).interest;
  return (
    earlierInterest + sumYearEntries(buildSavingsLedgerThrough(backdatedInput, fy), fy).interest
  );
}
