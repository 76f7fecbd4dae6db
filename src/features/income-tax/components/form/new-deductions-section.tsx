import type { ReactElement } from "react";

import { getDefaultBasicPlusDa } from "@/domain/income-tax/deduction-caps";
import { calculateIncomeTax } from "@/domain/income-tax/income-tax";
import type { RegimeTax } from "@/domain/income-tax/regime-tax";
import { REGIMES } from "@/domain/income-tax/tax-rule-types";
import { Divider } from "@/shared/components/stack";
import { ValueRow } from "@/shared/components/value-row";
import { formatAmountText, formatPercent, formatRupees } from "@/shared/format/numbers";
import { CollapsibleSection } from "@/shared/forms/collapsible-section";
import { NumberField } from "@/shared/forms/number-field";
import { ToggleField } from "@/shared/forms/toggle-field";
import { useParsedInput } from "@/shared/forms/use-parsed-input";

import { readAmount } from "../../form/amount-text";
import { useSelectedRules } from "../../hooks/use-selected-rules";
import { useTaxFormSchema, useTaxValue } from "../../hooks/use-tax-form";
import { DEDUCTION_LABELS, formatSectionName } from "../../wording/labels";
import { Footnote } from "../footnote";

const FIELD_NAMES = ["employerNps", "basicPlusDa"];

function getCountedEmployerNps({ deductions }: RegimeTax): number {
  return deductions.find(({ key }) => key === "employerNps")?.counted ?? 0;
}

function EmployerNpsCapFields(): ReactElement {
  const { regimes } = useSelectedRules();
  const employerKind = useTaxValue("isGovernmentEmployer") ? "government" : "private";
  const input = useParsedInput(useTaxFormSchema());
  const tax = input && calculateIncomeTax(input);
  return (
    <>
      <NumberField
        name="basicPlusDa"
        label="Yearly basic + DA"
        hint="Half of your gross salary, unless you change it"
        unit="rupees"
        placeholder={formatAmountText(tax && getDefaultBasicPlusDa(tax.income.salary))}
        isProjected
      />
      <ToggleField name="isGovernmentEmployer" label="Government employer" />
      <Divider />
      {REGIMES.map((regime) => (
        <ValueRow
          key={regime}
          label={`Counts in the ${regime} regime`}
          note={`Up to ${formatPercent(regimes[regime].employerNpsPercent[employerKind])} of basic + DA`}
          value={tax ? formatRupees(getCountedEmployerNps(tax[regime])) : "—"}
        />
      ))}
    </>
  );
}

export function NewDeductionsSection(): ReactElement {
  const rules = useSelectedRules();
  const employerNpsText = useTaxValue("employerNps");
  const employerNps = readAmount(employerNpsText);
  return (
    <CollapsibleSection
      title="New regime deductions"
      summary={employerNps ? `${formatRupees(employerNps)} employer NPS` : "Employer NPS"}
      icon="briefcase-outline"
      fieldNames={FIELD_NAMES}
    >
      <NumberField
        name="employerNps"
        label={DEDUCTION_LABELS.employerNps}
        hint={formatSectionName("employerNps", rules)}
        unit="rupees"
      />
      <Footnote>
        Your gross salary must include this contribution. It counts in both regimes, as does the
        standard deduction, which is applied for you.
      </Footnote>
      {employerNpsText !== "" && <EmployerNpsCapFields />}
    </CollapsibleSection>
  );
}
