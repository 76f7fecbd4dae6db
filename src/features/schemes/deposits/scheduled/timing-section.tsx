import type { ReactElement } from "react";
import { useFormContext, useWatch } from "react-hook-form";

import { buildDate, getCalendarMonth } from "@/domain/calendar/dates";
import { getFinancialYear, listFinancialYearMonths } from "@/domain/calendar/financial-year";
import { getDepositTiming } from "@/domain/schemes/deposits/deposit-schedule";
import { formatDate, formatShortMonthName } from "@/shared/format/dates";
import { ChoiceField } from "@/shared/forms/choice-field";
import { CollapsibleSection } from "@/shared/forms/collapsible-section";

import { formatTiming } from "./describe-scheduled";
import type { ScheduledValues } from "./scheduled-form";

const FIELD_NAMES = ["depositCalendarMonth", "isDepositByFifth"];
const DAY_OPTIONS = [
  { value: true, label: "By the 5th" },
  { value: false, label: "After the 5th" },
];

/** The month and day of PPF or SSY deposits. Place it in a `ListCard`. */
export function TimingSection({ cutoffDay }: { readonly cutoffDay: number }): ReactElement {
  const { control } = useFormContext<ScheduledValues>();
  const [startDate, frequency, depositCalendarMonth, isDepositByFifth, isExistingAccount] =
    useWatch({
      control,
      name: [
        "startDate",
        "frequency",
        "depositCalendarMonth",
        "isDepositByFifth",
        "isExistingAccount",
      ],
    });
  const timingInput = {
    startDate,
    frequency,
    depositCalendarMonth,
    isDepositByFifth,
    isExistingAccount,
  };
  const { firstMonthIndex, firstDay } = getDepositTiming(timingInput, cutoffDay);
  const monthOptions = listFinancialYearMonths(getFinancialYear(startDate)).map((month) => ({
    value: getCalendarMonth(month),
    label: formatShortMonthName(month),
  }));

  return (
    <CollapsibleSection
      title="When you deposit"
      summary={`${formatTiming(timingInput)}\nFirst on ${formatDate(buildDate(firstMonthIndex, firstDay))}`}
      icon="calendar-check-outline"
      tone="success"
      fieldNames={FIELD_NAMES}
    >
      {frequency === "YEARLY" && (
        <ChoiceField
          name="depositCalendarMonth"
          label="Month"
          options={monthOptions}
          appearance="chips"
        />
      )}
      <ChoiceField
        name="isDepositByFifth"
        label="Day"
        hint="A deposit after the 5th earns nothing for that month"
        options={DAY_OPTIONS}
      />
    </CollapsibleSection>
  );
}
