import type { ReactElement } from "react";

import { useToday } from "@/core/services/use-today";
import { formatDate } from "@/shared/format/dates";
import { formatRupees } from "@/shared/format/numbers";
import { CollapsibleSection } from "@/shared/forms/collapsible-section";
import { DateField } from "@/shared/forms/date-field";
import { NumberField } from "@/shared/forms/number-field";
import { useParsedField } from "@/shared/forms/use-parsed-field";

import { passbookFormSchema } from "../passbook-form";

const FIELD_NAMES = ["passbookBalance"];

/** "Balance as of", for a form whose `passbookBalance` uses `passbookFormSchema`. */
export function PassbookSection(): ReactElement {
  const today = useToday();
  const balance = useParsedField("passbookBalance", passbookFormSchema);
  return (
    <CollapsibleSection
      title="Already running?"
      summary={
        balance
          ? `${formatRupees(balance.amount)} as of ${formatDate(balance.date)}`
          : "Start from your latest balance"
      }
      icon="book-open-outline"
      tone="accent"
      fieldNames={FIELD_NAMES}
    >
      <NumberField
        name="passbookBalance.amount"
        label="Balance"
        hint="From your statement"
        unit="rupees"
      />
      <DateField name="passbookBalance.date" label="Balance date" maximumDate={today} />
    </CollapsibleSection>
  );
}
