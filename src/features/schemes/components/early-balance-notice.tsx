import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";

import { Notice } from "@/shared/components/notice";
import { formatDate } from "@/shared/format/dates";

import { passbookFormSchema } from "../passbook-form";

/** Offers to move `startDate` back when the passbook balance is dated before it. */
export function EarlyBalanceNotice(): ReactElement | null {
  const { setValue } = useFormContext();
  const startDate = useWatch({ name: "startDate" });
  const balance = passbookFormSchema.safeParse(useWatch({ name: "passbookBalance" })).data;
  if (!balance || balance.date >= startDate) {
    return null;
  }
  return (
    <Notice
      tone="warning"
      icon="calendar-alert-outline"
      action={{
        label: `Start on ${formatDate(balance.date)}`,
        onPress: () => setValue("startDate", balance.date, { shouldDirty: true }),
      }}
    >
      Set the start date to the day you began, or count from the date of this balance.
    </Notice>
  );
}
