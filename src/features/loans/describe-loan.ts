import type { LoanType } from "@/domain/calculator-type";
import type { YearMonth } from "@/domain/calendar/dates";
import type { LoanResult } from "@/domain/loans/calculate-loan";
import type { LoanInput } from "@/domain/loans/loan-input";
import { buildScheduleCsv } from "@/domain/loans/schedule-csv";
import type { CalculationDescription } from "@/features/accounts";
import { CALCULATORS } from "@/shared/catalogue/calculators";
import { formatDuration, formatMonth } from "@/shared/format/dates";
import type { Figure } from "@/shared/format/figure";
import {
  formatCount,
  formatPercent,
  formatRupees,
  formatRupeesBriefly,
} from "@/shared/format/numbers";

import type { EventDefinition, EventRow } from "./events/event-definition";
import { prepaymentDefinition } from "./events/prepayments";
import { rateChangeDefinition } from "./events/rate-changes";
import { getSignificantSavings } from "./loan-effect";
import { formatLoanMonth } from "./loan-month";

export function formatEmiHeadline({ emi, emiChanges }: LoanResult): Figure {
  return {
    label: emiChanges.length > 0 ? "Starting EMI" : "Monthly EMI",
    value: formatRupees(emi),
  };
}

export function listLoanTotals(result: LoanResult): Figure[] {
  return [
    { label: "Total interest", value: formatRupees(result.totalInterest) },
    { label: "Total paid", value: formatRupees(result.totalPaid) },
    { label: "Ends", value: formatMonth(result.revisedEndMonth) },
  ];
}

function listEventFigures<Row extends EventRow, Values>(
  { rowNoun, formatTitle, formatMode }: EventDefinition<Row, Values>,
  rows: readonly Row[],
  startMonth: YearMonth,
): Figure[] {
  return [...rows]
    .sort((first, second) => first.month - second.month)
    .map((row) => ({
      label: `A ${rowNoun} in ${formatLoanMonth(startMonth, row.month)}`,
      value: `${formatTitle(row)} (${formatMode(row)})`,
    }));
}

function listComparisonFigures(result: LoanResult): Figure[] {
  const figures: Figure[] = [];
  const savings = getSignificantSavings(result);
  if (result.revisedEndMonth !== result.originalEndMonth) {
    figures.push({ label: "Original end date", value: formatMonth(result.originalEndMonth) });
  }
  if (savings) {
    figures.push({ label: "Interest saved by prepaying", value: formatRupees(savings.interest) });
  }
  if (savings && savings.months > 0) {
    figures.push({ label: "Time saved by prepaying", value: formatCount(savings.months, "month") });
  }
  return figures;
}

export function describeLoan(
  type: LoanType,
  input: LoanInput,
  result: LoanResult,
): CalculationDescription {
  const { principal, annualRate, tenureMonths, startMonth } = input;
  const { name } = CALCULATORS[type];
  return {
    title: name,
    subtitle: `${formatRupeesBriefly(principal)} · ${formatPercent(annualRate)} · ${formatDuration(tenureMonths)}`,
    suggestedName: name,
    inputs: [
      { label: "Loan amount", value: formatRupees(principal) },
      { label: "Interest rate", value: formatPercent(annualRate) },
      { label: "Tenure", value: formatCount(tenureMonths, "month") },
      { label: "First EMI", value: formatMonth(startMonth) },
      ...listEventFigures(prepaymentDefinition, input.prepayments, startMonth),
      ...listEventFigures(rateChangeDefinition, input.rateChanges, startMonth),
    ],
    figures: [
      formatEmiHeadline(result),
      ...result.emiChanges.map(({ month, emi }) => ({
        label: `EMI from ${formatLoanMonth(startMonth, month)}`,
        value: formatRupees(emi),
      })),
      ...listLoanTotals(result),
      ...listComparisonFigures(result),
    ],
    buildScheduleCsv: () => buildScheduleCsv(input, result),
  };
}
