import type { ReactElement } from "react";

import type { TaxInput } from "@/domain/income-tax/tax-input";
import { Badge } from "@/shared/components/badge";
import { Column, Row } from "@/shared/components/stack";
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

/** An amount above `cap` is valid; the field then says how much of it counts. */
export function DeductionField({ deductionKey, cap }: DeductionFieldProps): ReactElement {
  const name = `oldDeductions.${deductionKey}` as const;
  const amount = readAmount(useTaxValue(name)) ?? 0;
  const sectionName = formatSectionName(deductionKey, useSelectedRules());
  return (
    <Column gap="$1">
      <NumberField
        name={name}
        label={DEDUCTION_LABELS[deductionKey]}
        hint={cap === undefined ? sectionName : `${sectionName}\nUp to ${formatRupees(cap)}`}
        unit="rupees"
        isCompact
      />
      {cap !== undefined && amount > cap && (
        <Row justifyContent="flex-end" aria-live="polite">
          <Badge tone="warning" label={`Only ${formatRupees(cap)} counts`} />
        </Row>
      )}
    </Column>
  );
}
