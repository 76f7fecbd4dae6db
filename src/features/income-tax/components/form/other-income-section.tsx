import { useState, type ReactElement } from "react";

import type { GainKey } from "@/domain/income-tax/equity-gains";
import { isSeniorCitizen } from "@/domain/income-tax/tax-input";
import type { EquityGainsRule } from "@/domain/income-tax/tax-rule-types";
import { formatDate } from "@/shared/format/dates";
import { formatPercent, formatRupees, formatRupeesBriefly } from "@/shared/format/numbers";
import { CollapsibleSection } from "@/shared/forms/collapsible-section";
import { NumberField } from "@/shared/forms/number-field";

import { FieldGroup } from "./field-group";
import { sumAmountTexts } from "../../form/amount-text";
import { useSelectedRules } from "../../hooks/use-selected-rules";
import { useTaxValue } from "../../hooks/use-tax-form";
import { formatSectionName, INCOME_LABELS } from "../../wording/labels";

const FIELD_NAMES = [
  "savingsInterest",
  "depositInterest",
  "dividends",
  "equityGains",
  "otherIncome",
];

function InterestFields(): ReactElement {
  const rules = useSelectedRules();
  const isSenior = isSeniorCitizen({ ageBand: useTaxValue("ageBand") });
  const sectionKey = isSenior ? "interest80TTB" : "interest80TTA";
  const cap = formatRupees(rules.deductionCaps[sectionKey]);
  return (
    <FieldGroup
      title="Interest for the year"
      note={`Up to ${cap} of ${isSenior ? "this" : "savings"} interest is deducted for you in the old regime (${formatSectionName(sectionKey, rules)}).`}
    >
      <NumberField name="savingsInterest" label={INCOME_LABELS.savingsInterest} unit="rupees" />
      <NumberField
        name="depositInterest"
        label={INCOME_LABELS.depositInterest}
        hint="FD, RD and post office"
        unit="rupees"
      />
    </FieldGroup>
  );
}

function GainField({
  gainKey,
  hint,
}: {
  readonly gainKey: GainKey;
  readonly hint: string;
}): ReactElement {
  return (
    <NumberField
      name={`equityGains.${gainKey}`}
      label={INCOME_LABELS[gainKey]}
      hint={hint}
      unit="rupees"
    />
  );
}

interface GainFieldsProps {
  readonly term: "shortTerm" | "longTerm";
  readonly rule: EquityGainsRule;
}

/** Gains before a rate change are taxed in every year, so a field that has held any stays visible. */
function GainFields({ term, rule }: GainFieldsProps): ReactElement {
  const earlierKey = `${term}BeforeRateChange` as const;
  const hasEarlierGains = useTaxValue(`equityGains.${earlierKey}`) !== "";
  const [hasHeldEarlierGains, setHasHeldEarlierGains] = useState(false);
  if (hasEarlierGains && !hasHeldEarlierGains) {
    setHasHeldEarlierGains(true);
  }
  const { beforeRateChange } = rule;
  const rate = formatPercent(rule[`${term}Rate`]);

  if (beforeRateChange === null) {
    return (
      <>
        <GainField gainKey={term} hint={`Taxed at ${rate}`} />
        {hasHeldEarlierGains && (
          <GainField gainKey={earlierKey} hint={`Also ${rate} in this year`} />
        )}
      </>
    );
  }
  const changeDate = formatDate(beforeRateChange.changeDate);
  const earlierRate = formatPercent(beforeRateChange[`${term}Rate`]);
  return (
    <>
      <GainField gainKey={term} hint={`Sold from ${changeDate}: ${rate}`} />
      <GainField gainKey={earlierKey} hint={`Sold before ${changeDate}: ${earlierRate}`} />
    </>
  );
}

function EquityFields(): ReactElement {
  const rule = useSelectedRules().equityGains;
  return (
    <FieldGroup
      title="Shares and equity funds"
      note={`Gains are long-term after 12 months, and the first ${formatRupeesBriefly(rule.longTermExemption)} of those is tax-free.`}
    >
      <NumberField name="dividends" label={INCOME_LABELS.dividends} unit="rupees" />
      <GainFields term="shortTerm" rule={rule} />
      <GainFields term="longTerm" rule={rule} />
    </FieldGroup>
  );
}

export function OtherIncomeSection(): ReactElement {
  const total = sumAmountTexts([
    useTaxValue("savingsInterest"),
    useTaxValue("depositInterest"),
    useTaxValue("dividends"),
    useTaxValue("otherIncome"),
    ...Object.values(useTaxValue("equityGains")),
  ]);
  return (
    <CollapsibleSection
      title="Other income"
      summary={total > 0 ? `${formatRupees(total)} this year` : "Interest, dividends, gains"}
      icon="cash-plus"
      tone="accent"
      fieldNames={FIELD_NAMES}
    >
      <InterestFields />
      <EquityFields />
      <FieldGroup title="Everything else">
        <NumberField
          name="otherIncome"
          label={INCOME_LABELS.otherIncome}
          hint="Taxed at your slab rate"
          unit="rupees"
        />
      </FieldGroup>
    </CollapsibleSection>
  );
}
