import type { TaxBalance } from "@/domain/income-tax/tax-balance";
import type { TaxInput } from "@/domain/income-tax/tax-input";
import type { TaxPlan } from "@/domain/income-tax/tax-plan";
import { REGIMES, type DeductionKey } from "@/domain/income-tax/tax-rule-types";
import type { CalculationDescription } from "@/features/accounts";
import { AGE_BAND_LABELS } from "@/shared/format/age-band";
import type { Figure } from "@/shared/format/figure";
import { formatRupees } from "@/shared/format/numbers";

import { DEDUCTION_LABELS, INCOME_LABELS, REGIME_LABELS } from "./labels";

/** Applied without an entry of their own. */
const AUTOMATIC_DEDUCTIONS: readonly DeductionKey[] = [
  "standardDeduction",
  "interest80TTA",
  "interest80TTB",
];

export function describeBalance({ refund, amountToPay }: TaxBalance): Figure {
  return refund > 0
    ? { label: "Refund due", value: formatRupees(refund) }
    : { label: "Still to pay", value: formatRupees(amountToPay) };
}

/** Empty while the tax paid is unknown. Names the regime when it is not the headline's. */
export function listBalanceFigures({ balance, tax }: TaxPlan): Figure[] {
  if (balance === null) {
    return [];
  }
  const { label, value } = describeBalance(balance);
  return [
    {
      label: balance.regime === tax.cheaperRegime ? label : `${label} (${balance.regime} regime)`,
      value,
    },
  ];
}

function listInputs(input: TaxInput, { tax, balance }: TaxPlan): Figure[] {
  return [
    { label: "Financial year", value: input.fy },
    { label: "Age", value: AGE_BAND_LABELS[input.ageBand] },
    ...tax.income.lines.map(({ key, amount }) => ({
      label: INCOME_LABELS[key],
      value: formatRupees(amount),
    })),
    ...tax.old.deductions
      .filter(({ key }) => !AUTOMATIC_DEDUCTIONS.includes(key))
      .map(({ key, entered }) => ({ label: DEDUCTION_LABELS[key], value: formatRupees(entered) })),
    ...(balance ? [{ label: "Tax already paid", value: formatRupees(balance.totalPaid) }] : []),
  ];
}

function listFigures(plan: TaxPlan): Figure[] {
  const { tax } = plan;
  return [
    ...REGIMES.map((regime) => ({
      label: `${REGIME_LABELS[regime]} tax`,
      value: `${formatRupees(tax[regime].totalTax)} on taxable income of ${formatRupees(tax[regime].taxableIncome)}`,
    })),
    {
      label: "Cheaper",
      value:
        tax.saving > 0
          ? `${REGIME_LABELS[tax.cheaperRegime]}, by ${formatRupees(tax.saving)}`
          : "Neither",
    },
    ...listBalanceFigures(plan),
  ];
}

export function describeTax(
  input: TaxInput,
  plan: TaxPlan,
  profileName: string,
): CalculationDescription {
  return {
    title: "Your tax",
    subtitle: `FY ${input.fy} · ${profileName}`,
    suggestedName: `Income tax ${input.fy}`,
    inputs: listInputs(input, plan),
    figures: listFigures(plan),
  };
}
