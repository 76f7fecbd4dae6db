import type { Account } from "@/domain/accounts/account";
import { buildLedger } from "@/domain/accounts/build-ledger";
import type { CalculationOf } from "@/domain/accounts/calculation";
import type { CalculatorType } from "@/domain/calculator-type";
import { addYears } from "@/domain/calendar/dates";
import type { FinancialYear } from "@/domain/calendar/financial-year";
import type { AccountAmounts } from "@/domain/income-tax/tax-input";
import { getTaxRules } from "@/domain/income-tax/tax-rules";
import { roundToRupee } from "@/domain/money/rounding";
import { DEPOSIT_RULES } from "@/domain/schemes/deposits/deposit-rules";
import { isTaxSaverFd } from "@/domain/schemes/deposits/fd";

import { calculateYearDepositInterest } from "./deposit-interest";
import {
  calculateYearContribution,
  calculateYearEmployeeEpf,
  calculateYearSavingsInterest,
  sumYearEntries,
} from "./year-amounts";

/** What one account adds to one field of the tax form. `accountId` and `field` identify a line. */
export interface TaxLine {
  readonly accountId: string;
  readonly accountName: string;
  readonly type: CalculatorType;
  readonly field: keyof AccountAmounts;
  /** Whole rupees, above 0. Only `nps80CCD1B` is capped here. */
  readonly amount: number;
}

type YearAmounts = Partial<AccountAmounts>;

const FIELDS: readonly TaxLine["field"][] = [
  "c80C",
  "nps80CCD1B",
  "homeLoanInterest",
  "savingsInterest",
  "depositInterest",
];

function calculateHomeLoanAmounts(
  loan: CalculationOf<"HOME_LOAN">,
  fy: FinancialYear,
): YearAmounts {
  const { contribution, interest } = sumYearEntries(buildLedger(loan), fy);
  return { c80C: contribution - interest, homeLoanInterest: interest };
}

function calculateDepositAmounts(
  deposit: CalculationOf<"FD" | "RD" | "SCSS" | "MIS" | "KVP">,
  fy: FinancialYear,
): YearAmounts {
  const ledger = buildLedger(deposit);
  const isDeductible =
    deposit.type === "SCSS" || (deposit.type === "FD" && isTaxSaverFd(deposit.input));
  return {
    c80C: isDeductible ? sumYearEntries(ledger, fy).contribution : 0,
    depositInterest: calculateYearDepositInterest(ledger, fy),
  };
}

/** The interest of every year but the last is deemed reinvested, so it also counts under 80C. */
function calculateNscAmounts(nsc: CalculationOf<"NSC">, fy: FinancialYear): YearAmounts {
  const ledger = buildLedger(nsc);
  const { contribution, interest } = sumYearEntries(ledger, fy);
  const lastReinvestmentDate = addYears(nsc.input.startDate, DEPOSIT_RULES.nsc.tenureYears - 1);
  const reinvestedInterest = sumYearEntries(ledger, fy, lastReinvestmentDate).interest;
  return { c80C: contribution + reinvestedInterest, depositInterest: interest };
}

const AMOUNT_CALCULATORS: {
  [Type in CalculatorType]?: (calculation: CalculationOf<Type>, fy: FinancialYear) => YearAmounts;
} = {
  HOME_LOAN: calculateHomeLoanAmounts,
  SAVINGS: ({ input }, fy) => ({ savingsInterest: calculateYearSavingsInterest(input, fy) }),
  FD: calculateDepositAmounts,
  RD: calculateDepositAmounts,
  SCSS: calculateDepositAmounts,
  MIS: calculateDepositAmounts,
  KVP: calculateDepositAmounts,
  NSC: calculateNscAmounts,
  PPF: (ppf, fy) => ({ c80C: calculateYearContribution(ppf, fy) }),
  SSY: (ssy, fy) => ({ c80C: calculateYearContribution(ssy, fy) }),
  ELSS: (elss, fy) => ({ c80C: calculateYearContribution(elss, fy) }),
  EPF: ({ input }, fy) => ({ c80C: calculateYearEmployeeEpf(input, fy) }),
  PMJJB: (policy, fy) => ({ c80C: sumYearEntries(buildLedger(policy), fy).contribution }),
  NPS: (nps, fy) => ({ nps80CCD1B: calculateYearContribution(nps, fy) }),
  APY: (apy, fy) => ({ nps80CCD1B: sumYearEntries(buildLedger(apy), fy).contribution }),
};

function calculateYearAmounts<Type extends CalculatorType>(
  calculation: CalculationOf<Type>,
  fy: FinancialYear,
): YearAmounts {
  return AMOUNT_CALCULATORS[calculation.type]?.(calculation, fy) ?? {};
}

function listAccountLines({ id, name, type }: Account, amounts: YearAmounts): TaxLine[] {
  return FIELDS.map((field) => ({
    accountId: id,
    accountName: name,
    type,
    field,
    amount: roundToRupee(amounts[field] ?? 0),
  })).filter(({ amount }) => amount > 0);
}

/**
 * The lines of one profile's `accounts` for the whole of `fy`, plans excepted. NPS and APY fill the
 * 80CCD(1B) cap in the order of `accounts`, and their excess moves to 80C.
 */
export function listTaxLines(accounts: readonly Account[], fy: FinancialYear): TaxLine[] {
  const lines: TaxLine[] = [];
  let remainingPensionCap = getTaxRules(fy).deductionCaps.nps80CCD1B;
  for (const account of accounts.filter(({ isPlan }) => !isPlan)) {
    const amounts = calculateYearAmounts(account, fy);
    const pensionContribution = roundToRupee(amounts.nps80CCD1B ?? 0);
    const nps80CCD1B = Math.min(pensionContribution, remainingPensionCap);
    const c80C = (amounts.c80C ?? 0) + pensionContribution - nps80CCD1B;
    remainingPensionCap -= nps80CCD1B;
    lines.push(...listAccountLines(account, { ...amounts, c80C, nps80CCD1B }));
  }
  return lines;
}

export function sumTaxLines(lines: readonly TaxLine[]): AccountAmounts {
  const totals = {
    c80C: 0,
    nps80CCD1B: 0,
    homeLoanInterest: 0,
    savingsInterest: 0,
    depositInterest: 0,
  };
  for (const { field, amount } of lines) {
    totals[field] += amount;
  }
  return totals;
}
