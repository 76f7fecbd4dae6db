import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { DEPOSIT_RULES } from "@/domain/schemes/deposits/deposit-rules";
import { getFdRateKey } from "@/domain/schemes/deposits/rate-keys";
import { Card, ListCard } from "@/shared/components/card";
import { formatCount } from "@/shared/format/numbers";
import { ChoiceField } from "@/shared/forms/choice-field";
import { buildChoiceOptions } from "@/shared/forms/choice-options";
import { CollapsibleSection } from "@/shared/forms/collapsible-section";
import { DateField } from "@/shared/forms/date-field";
import { NumberField } from "@/shared/forms/number-field";
import { ToggleField } from "@/shared/forms/toggle-field";

import { COMPOUNDING_LABELS, PAYOUT_LABELS } from "./describe-fd";
import { PrincipalField, ProviderField } from "../components/deposit-fields";
import { SyncedRateField } from "../components/synced-rate-field";

const { bank, postOffice, taxSaverYears } = DEPOSIT_RULES.fd;

const YEARS_SLIDER = { min: 0, max: bank.maxYears, step: 1 };
const OPTION_FIELD_NAMES = ["payout", "compounding", "isTaxSaver"];
const TIME_DEPOSIT_OPTIONS = postOffice.tenureYears.map((value) => ({
  value,
  label: formatCount(value, "year"),
}));
const PAYOUT_OPTIONS = buildChoiceOptions(PAYOUT_LABELS);
const COMPOUNDING_OPTIONS = buildChoiceOptions(COMPOUNDING_LABELS);

function BankTermFields(): ReactElement {
  return (
    <>
      <NumberField name="tenureYears" label="Term" unit="years" slider={YEARS_SLIDER} />
      <NumberField name="tenureMonths" label="Plus months" unit="months" placeholder="0" />
      <NumberField name="tenureDays" label="Plus days" unit="days" placeholder="0" />
    </>
  );
}

function BankOptionsCard(): ReactElement {
  const [payout, compounding, isTaxSaver] = useWatch({ name: OPTION_FIELD_NAMES });
  const isCumulative = payout === "cumulative";
  const summary = isCumulative ? `At maturity, compounded ${compounding}` : `Paid ${payout}`;
  return (
    <ListCard>
      <CollapsibleSection
        title="Payout and tax-saver"
        summary={isTaxSaver ? `${summary} · Tax-saver` : summary}
        icon="cash-clock"
        tone="success"
        fieldNames={OPTION_FIELD_NAMES}
      >
        <ChoiceField name="payout" label="Interest paid" options={PAYOUT_OPTIONS} />
        {isCumulative && (
          <ChoiceField name="compounding" label="Compounded every" options={COMPOUNDING_OPTIONS} />
        )}
        <ToggleField
          name="isTaxSaver"
          label="Tax-saver FD"
          hint={`Locked for ${taxSaverYears} years, and counts under 80C`}
        />
      </CollapsibleSection>
    </ListCard>
  );
}

export function FdFormFields(): ReactElement {
  const [provider, timeDepositYears] = useWatch({ name: ["provider", "timeDepositYears"] });
  const isBank = provider === "BANK";
  return (
    <>
      <Card>
        <ProviderField />
        <PrincipalField />
        <SyncedRateField type="FD" rateKey={getFdRateKey(provider, timeDepositYears)} />
        {isBank ? (
          <BankTermFields />
        ) : (
          <ChoiceField name="timeDepositYears" label="Term" options={TIME_DEPOSIT_OPTIONS} />
        )}
        <DateField name="startDate" label="Start date" />
      </Card>
      {isBank && <BankOptionsCard />}
    </>
  );
}
