import type { ReactElement } from "react";

import type { TaxInput } from "@/domain/income-tax/tax-input";
import { formatRupees } from "@/shared/format/numbers";
import { NumberField } from "@/shared/forms/number-field";

import { readAmount } from "../../form/amount-text";
import { useSelectedRules } from "../../hooks/use-selected-rules";
import { useTaxValue } from "../../hooks/use-tax-form";
import { DEDUCTION_LABELS, formatSectionName } from "../../wording/labels";

interface DeductionFieldProps {
  readonly deductionKey: Exclude<keyof TaxInput["oldDeductions"], "other">;
  readonly cap?: number;
}

function describeCap(amount: number, cap: number): string {
  return amount > cap ? `Only ${formatRupees(cap)} counts` : `Up to ${formatRupees(cap)}`;
}

/** An amount above `cap` is valid; the hint then says how much of it counts. */
export function DeductionField({ deductionKey, cap }: DeductionFieldProps): ReactElement {
  const name = `oldDeductions.${deductionKey}` as const;
  const amount = readAmount(useTaxValue(name)) ?? 0;
  const sectionName = formatSectionName(deductionKey, useSelectedRules());
  return (
    <NumberField
      name={name}
      label={DEDUCTION_LABELS[deductionKey]}
      hint={cap === undefined ? sectionName : `${sectionName}\n${describeCap(amount, cap)}`}
      unit="rupees"
    />
  );
}
