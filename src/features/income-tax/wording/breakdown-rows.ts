import type { SlabLine } from "@/domain/income-tax/base-tax";
import type { DeductionLine } from "@/domain/income-tax/deductions";
import type { GainLine } from "@/domain/income-tax/equity-gains";
import type { GrossIncome } from "@/domain/income-tax/gross-income";
import type { RegimeTax } from "@/domain/income-tax/regime-tax";
import type { TaxRules } from "@/domain/income-tax/tax-rule-types";
import { formatPercent, formatRupees, formatRupeesBriefly } from "@/shared/format/numbers";

import { DEDUCTION_LABELS, formatSectionName, INCOME_LABELS } from "./labels";

interface BreakdownRow {
  readonly label: string;
  readonly note?: string;
  /** Negative when it reduces the total. */
  readonly amount: number;
}

/** The amounts of `rows` sum to that of `total`. */
export interface BreakdownSection {
  readonly title: string;
  readonly rows: readonly BreakdownRow[];
  readonly total: BreakdownRow;
}

function joinNotes(notes: readonly (string | false)[]): string | undefined {
  return notes.filter(Boolean).join("\n") || undefined;
}

function omitZeroRows(rows: readonly BreakdownRow[]): BreakdownRow[] {
  return rows.filter(({ amount }) => amount !== 0);
}

function buildDeductionRow(
  { key, entered, counted, cap }: DeductionLine,
  rules: TaxRules,
): BreakdownRow {
  const limitName = counted === cap ? "the limit" : "the income left";
  return {
    label: DEDUCTION_LABELS[key],
    note: joinNotes([
      key !== "other" && formatSectionName(key, rules),
      counted < entered && `${formatRupees(entered)} is more than ${limitName}`,
    ]),
    amount: -counted,
  };
}

function formatSlabRange({ from, upTo }: SlabLine): string {
  if (upTo === null) {
    return `Above ${formatRupeesBriefly(from)}`;
  }
  return `${from === 0 ? "Up" : formatRupeesBriefly(from)} to ${formatRupeesBriefly(upTo)}`;
}

function buildSlabRow(slab: SlabLine): BreakdownRow {
  return {
    label: formatSlabRange(slab),
    note: `${formatPercent(slab.rate)} of ${formatRupees(slab.amount)}`,
    amount: slab.tax,
  };
}

function buildGainRow(gain: GainLine, rules: TaxRules): BreakdownRow {
  return {
    label: `Tax on ${INCOME_LABELS[gain.key].toLowerCase()}`,
    note: joinNotes([
      formatSectionName(gain.isLongTerm ? "longTermGains" : "shortTermGains", rules),
      gain.exemptAmount > 0 && `${formatRupees(gain.exemptAmount)} is tax-free`,
      gain.setOffAmount > 0 && `${formatRupees(gain.setOffAmount)} is covered by unused exemptions`,
      `${formatPercent(gain.rate)} of ${formatRupees(gain.taxableAmount)}`,
    ]),
    amount: gain.tax,
  };
}

function listAdjustmentRows(tax: RegimeTax, rules: TaxRules): BreakdownRow[] {
  const rebateLimit = formatRupeesBriefly(rules.regimes[tax.regime].rebate.incomeLimit);
  const cappedRate = rules.maxSurchargeRateOnGainsAndDividends;
  return omitZeroRows([
    {
      label: tax.isRebateMarginalRelief ? "Rebate (marginal relief)" : "Rebate",
      note: joinNotes([
        formatSectionName("rebate", rules),
        tax.isRebateMarginalRelief && `For income just above ${rebateLimit}`,
      ]),
      amount: -tax.rebate,
    },
    {
      label: "Surcharge",
      note: joinNotes([
        `${formatPercent(tax.surchargeRate)} of the tax`,
        tax.surchargeRate > cappedRate &&
          `${formatPercent(cappedRate)} for any gains and dividends`,
      ]),
      amount: tax.surchargeBeforeRelief,
    },
    { label: "Marginal relief on surcharge", amount: -tax.surchargeRelief },
    {
      label: "Health and education cess",
      note: `${formatPercent(rules.cessRate)} of ${formatRupees(tax.totalTax - tax.cess)}`,
      amount: tax.cess,
    },
  ]);
}

export function listBreakdownSections(
  income: GrossIncome,
  tax: RegimeTax,
  rules: TaxRules,
): BreakdownSection[] {
  const grossIncomeRow = { label: "Gross income", amount: income.total };
  return [
    {
      title: "What you earn",
      rows: income.lines.map(({ key, amount }) => ({ label: INCOME_LABELS[key], amount })),
      total: grossIncomeRow,
    },
    {
      title: "What is taxed",
      rows: [
        grossIncomeRow,
        ...tax.deductions.map((deduction) => buildDeductionRow(deduction, rules)),
        ...omitZeroRows([{ label: "Rounding to ₹10", amount: tax.roundingAdjustment }]),
      ],
      total: { label: "Taxable income", amount: tax.taxableIncome },
    },
    {
      title: "Slab by slab",
      rows: [
        ...tax.slabs.map(buildSlabRow),
        ...tax.gains.map((gain) => buildGainRow(gain, rules)),
        ...listAdjustmentRows(tax, rules),
      ],
      total: { label: "Total tax", amount: tax.totalTax },
    },
  ];
}
