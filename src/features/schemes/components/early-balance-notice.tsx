import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";

import { Notice, type Action } from "@/shared/components/notice";
import { formatDate } from "@/shared/format/dates";
import { useParsedField } from "@/shared/forms/use-parsed-field";

import { passbookFormSchema } from "../passbook-form";

export interface EarlyBalanceNoticeProps {
  /** For a scheme whose lock-in and tax count from the first investment. Hides the shortcut. */
  readonly needsActualStartDate?: boolean;
}

/** Offers to move `startDate` back when the passbook balance is dated before it. */
export function EarlyBalanceNotice({
  needsActualStartDate,
}: EarlyBalanceNoticeProps): ReactElement | null {
  const { setValue } = useFormContext();
  const startDate = useWatch({ name: "startDate" });
  const balance = useParsedField("passbookBalance", passbookFormSchema);
  if (!balance || balance.date >= startDate) {
    return null;
  }
  const action: Action = {
    label: `Start on ${formatDate(balance.date)}`,
    onPress: () => setValue("startDate", balance.date, { shouldDirty: true }),
  };
  return (
    <Notice
      tone="warning"
      icon="calendar-alert-outline"
      action={needsActualStartDate ? undefined : action}
    >
      {needsActualStartDate
        ? "Set the start date to the day you first invested."
        : "Start from the date of this balance. Or pick an earlier start date, and enter your details as they were then."}
    </Notice>
  );
}
