import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";

import { Card, ListCard } from "@/shared/components/card";
import { DateField } from "@/shared/forms/date-field";
import { NumberField } from "@/shared/forms/number-field";
import { useParsedField } from "@/shared/forms/use-parsed-field";

import { EarlyBalanceNotice } from "../../components/early-balance-notice";
import { PassbookSection } from "../../components/passbook-section";
import { passbookFormSchema } from "../../passbook-form";
import { ProviderField } from "../components/deposit-fields";
import { SyncedRateField } from "../components/synced-rate-field";

const INITIAL_DEPOSIT_SLIDER = { min: 0, max: 1_000_000, step: 10_000 };
const MONTHLY_DEPOSIT_SLIDER = { min: 0, max: 50_000, step: 500 };
const TERM_SLIDER = { min: 3, max: 120, step: 3 };

function InitialDepositField(): ReactElement {
  const balance = useParsedField("passbookBalance", passbookFormSchema);
  return (
    <NumberField
      name="initialDeposit"
      label="Opening deposit"
      hint={balance ? "Replaced by your balance" : undefined}
      unit="rupees"
      placeholder="0"
      slider={INITIAL_DEPOSIT_SLIDER}
    />
  );
}

export function SavingsFormFields(): ReactElement {
  const isBank = useWatch({ name: "provider" }) === "BANK";
  return (
    <>
      <Card>
        <ProviderField />
        <InitialDepositField />
        <NumberField
          name="monthlyDeposit"
          label="Monthly addition"
          unit="rupees"
          placeholder="0"
          slider={MONTHLY_DEPOSIT_SLIDER}
        />
        <SyncedRateField type="SAVINGS" rateKey={isBank ? "BANK_SAVINGS" : "POST_OFFICE_SAVINGS"} />
        <NumberField name="tenureMonths" label="Term" unit="months" slider={TERM_SLIDER} />
        <DateField name="startDate" label="Start date" />
      </Card>
      <ListCard>
        <PassbookSection />
      </ListCard>
      <EarlyBalanceNotice />
    </>
  );
}
