import type { ReactElement } from "react";

import { getFamilyHealthCap, getParentsHealthCap } from "@/domain/income-tax/deduction-caps";
import { calculateHra } from "@/domain/income-tax/hra";
import { isSeniorCitizen } from "@/domain/income-tax/tax-input";
import { ValueRow } from "@/shared/components/value-row";
import { formatCount, formatRupees } from "@/shared/format/numbers";
import { ChoiceField } from "@/shared/forms/choice-field";
import { CollapsibleSection } from "@/shared/forms/collapsible-section";
import { NumberField } from "@/shared/forms/number-field";
import { ToggleField } from "@/shared/forms/toggle-field";

import { DeductionField } from "./deduction-field";
import { FieldGroup } from "./field-group";
import { readAmount } from "../../form/amount-text";
import { hraPeriodsFormSchema } from "../../form/hra-form";
import { useSelectedRules } from "../../hooks/use-selected-rules";
import { useTaxValue } from "../../hooks/use-tax-form";
import { DEDUCTION_LABELS } from "../../wording/labels";
import { HraPeriodList } from "../hra/hra-period-list";

const FIELD_NAMES = ["oldDeductions", "hraPeriods"];

const PARENT_OPTIONS = [
  { value: "NONE", label: "None" },
  { value: "BELOW_60", label: "Below 60" },
  { value: "SENIOR", label: "60 or over" },
];

/** The exemption of the form's HRA periods, or `null` while they are invalid. */
function usePeriodsExemption(): number | null {
  const fy = useTaxValue("fy");
  const periods = hraPeriodsFormSchema.safeParse(useTaxValue("hraPeriods")).data;
  return periods ? calculateHra({ fy, periods }).exemption : null;
}

function useDeductionsSummary(): string {
  const { hra, d80DParents, ...otherTexts } = useTaxValue("oldDeductions");
  const periodsExemption = usePeriodsExemption();
  const amounts = [
    useTaxValue("hraPeriods").length > 0 ? periodsExemption : readAmount(hra),
    useTaxValue("insuredParents") === "NONE" ? null : readAmount(d80DParents),
    ...Object.values(otherTexts).map(readAmount),
  ].filter((amount): amount is number => amount !== null && amount > 0);
  const total = amounts.reduce((sum, amount) => sum + amount, 0);
  return total > 0
    ? `${formatRupees(total)} in ${formatCount(amounts.length, "section")}`
    : "80C, health, rent, home loan";
}

function HealthFields(): ReactElement {
  const rules = useSelectedRules();
  const ageBand = useTaxValue("ageBand");
  const isSpouseSenior = useTaxValue("isSpouseSenior");
  const insuredParents = useTaxValue("insuredParents");
  return (
    <FieldGroup
      title="Health"
      note="Premiums for you, your spouse and children. Parents have their own limit."
    >
      <DeductionField
        deductionKey="d80D"
        cap={getFamilyHealthCap({ ageBand, isSpouseSenior }, rules)}
      />
      {!isSeniorCitizen({ ageBand }) && (
        <ToggleField name="isSpouseSenior" label="Insured spouse is 60+" />
      )}
      <ChoiceField name="insuredParents" label="Parents you insure" options={PARENT_OPTIONS} />
      {insuredParents !== "NONE" && (
        <DeductionField
          deductionKey="d80DParents"
          cap={getParentsHealthCap({ insuredParents }, rules)}
        />
      )}
    </FieldGroup>
  );
}

function RentFields(): ReactElement {
  const hasPeriods = useTaxValue("hraPeriods").length > 0;
  const exemption = usePeriodsExemption();
  return (
    <FieldGroup title="Rent">
      {hasPeriods ? (
        <ValueRow
          label={DEDUCTION_LABELS.hra}
          note="Worked out from your rent"
          value={exemption === null ? "—" : formatRupees(exemption)}
          valueColor="success"
          isTotal
        />
      ) : (
        <DeductionField deductionKey="hra" />
      )}
      <HraPeriodList
        name="hraPeriods"
        addLabel={hasPeriods ? undefined : "Work it out from my rent"}
      />
    </FieldGroup>
  );
}

function OldDeductionFields(): ReactElement {
  const caps = useSelectedRules().deductionCaps;
  return (
    <>
      <FieldGroup
        title="Investments"
        note="80C covers EPF, PPF, ELSS, life insurance, tuition fees and home loan principal."
      >
        <DeductionField deductionKey="c80C" cap={caps.c80C} />
        <DeductionField deductionKey="nps80CCD1B" cap={caps.nps80CCD1B} />
      </FieldGroup>
      <HealthFields />
      <RentFields />
      <FieldGroup title="Loans">
        <DeductionField deductionKey="homeLoanInterest" cap={caps.homeLoanInterest} />
        <DeductionField deductionKey="educationLoanInterest" />
      </FieldGroup>
      <FieldGroup
        title="More deductions"
        note="For donations, enter only the deductible part: often half of what you gave."
      >
        <DeductionField deductionKey="professionalTax" cap={caps.professionalTax} />
        <DeductionField deductionKey="donations" />
        <NumberField
          name="oldDeductions.other"
          label={DEDUCTION_LABELS.other}
          hint="Counted in full"
          unit="rupees"
        />
      </FieldGroup>
    </>
  );
}

export function OldDeductionsSection(): ReactElement {
  return (
    <CollapsibleSection
      title="Old regime deductions"
      summary={useDeductionsSummary()}
      icon="shield-check-outline"
      tone="success"
      fieldNames={FIELD_NAMES}
    >
      <OldDeductionFields />
    </CollapsibleSection>
  );
}
