import { Fragment, memo, useCallback, useDeferredValue, useState, type ReactElement } from "react";
import { useFormContext } from "react-hook-form";

import { MONTHS_PER_YEAR, type YearMonth } from "@/domain/calendar/dates";
import { listFinancialYearMonths } from "@/domain/calendar/financial-year";
import { countEnteredMonths, projectMonthlySalary } from "@/domain/income-tax/salary";
import { LinkButton } from "@/shared/components/link-button";
import { Column, Row } from "@/shared/components/stack";
import { showToast } from "@/shared/components/toast-store";
import { formatMonth } from "@/shared/format/dates";
import { formatAmountText } from "@/shared/format/numbers";
import { NumberField } from "@/shared/forms/number-field";

import { readAmount } from "../../form/amount-text";
import type { TaxFormValues } from "../../form/tax-form-schema";
import { useTaxValue } from "../../hooks/use-tax-form";
import { Footnote } from "../footnote";

/** Each month's entered or projected salary. */
function listProjectedTexts(monthTexts: readonly string[]): string[] {
  return projectMonthlySalary(monthTexts.map(readAmount)).map(formatAmountText);
}

/** The projected salary of each blank month, once any month is entered. */
function listPlaceholders(monthTexts: readonly string[]): (string | undefined)[] {
  const hasSalary = monthTexts.some((text) => readAmount(text) !== null);
  return listProjectedTexts(monthTexts).map((text, monthOffset) =>
    hasSalary && monthTexts[monthOffset] === "" ? text : undefined,
  );
}

interface SalaryMonthFieldProps {
  readonly month: YearMonth;
  readonly monthOffset: number;
  /** The salary used while the field is blank. */
  readonly placeholder?: string;
  readonly autoFocus: boolean;
  readonly onFocus: (monthOffset: number) => void;
}

// Memoized so that a keystroke re-renders only the months whose placeholder it changes.
const SalaryMonthField = memo(function SalaryMonthField({
  month,
  monthOffset,
  placeholder,
  autoFocus,
  onFocus,
}: SalaryMonthFieldProps): ReactElement {
  const handleFocus = useCallback(() => onFocus(monthOffset), [onFocus, monthOffset]);
  return (
    <NumberField
      name={`monthlySalary.${monthOffset}`}
      label={formatMonth(month)}
      unit="rupees"
      placeholder={placeholder}
      isProjected={placeholder !== undefined}
      isCompact
      autoFocus={autoFocus}
      onFocus={handleFocus}
    />
  );
});

interface MonthShortcutProps {
  readonly monthTexts: string[];
  readonly monthOffset: number;
}

/** Confirms the projection of a blank month, or copies an entered month to the later ones. */
function MonthShortcut({ monthTexts, monthOffset }: MonthShortcutProps): ReactElement | null {
  const { setValue } = useFormContext<TaxFormValues>();
  const salaryText = listProjectedTexts(monthTexts)[monthOffset];
  const isBlank = monthTexts[monthOffset] === "";
  const canCopy = readAmount(monthTexts[monthOffset]) !== null && monthOffset < MONTHS_PER_YEAR - 1;

  function setMonthTexts(texts: string[]): void {
    setValue("monthlySalary", texts, { shouldDirty: true });
  }

  function confirmProjection(): void {
    setValue(`monthlySalary.${monthOffset}`, salaryText, { shouldDirty: true });
  }

  function copyToRemainingMonths(): void {
    setMonthTexts(monthTexts.map((text, offset) => (offset > monthOffset ? salaryText : text)));
    if (monthTexts.slice(monthOffset + 1).some((text) => text !== "" && text !== salaryText)) {
      showToast("The later months were replaced", {
        action: { label: "Undo", onPress: () => setMonthTexts(monthTexts) },
      });
    }
  }

  if (!isBlank && !canCopy) {
    return null;
  }
  return (
    <Row justifyContent="flex-end" paddingVertical="$1">
      {isBlank ? (
        <LinkButton label={`Use ₹${salaryText}`} icon="check" onPress={confirmProjection} />
      ) : (
        <LinkButton
          label="Copy to remaining months"
          icon="arrow-collapse-down"
          onPress={copyToRemainingMonths}
        />
      )}
    </Row>
  );
}

export function SalaryMonthFields({
  focusedMonth,
}: {
  readonly focusedMonth?: YearMonth;
}): ReactElement {
  const months = listFinancialYearMonths(useTaxValue("fy"));
  const monthTexts = useTaxValue("monthlySalary");
  // One keystroke can change eleven placeholders; the typed text and the headline render first.
  const placeholders = listPlaceholders(useDeferredValue(monthTexts));
  const enteredMonthCount = countEnteredMonths(monthTexts.map(readAmount));
  const hasSalary = enteredMonthCount > 0;
  const [activeOffset, setActiveOffset] = useState(
    focusedMonth ? months.indexOf(focusedMonth) : enteredMonthCount - 1,
  );

  return (
    <Column gap={6}>
      {months.map((month, monthOffset) => (
        <Fragment key={monthOffset}>
          <SalaryMonthField
            month={month}
            monthOffset={monthOffset}
            placeholder={placeholders[monthOffset]}
            autoFocus={month === focusedMonth}
            onFocus={setActiveOffset}
          />
          {hasSalary && monthOffset === activeOffset && (
            <MonthShortcut monthTexts={monthTexts} monthOffset={monthOffset} />
          )}
        </Fragment>
      ))}
      <Footnote>
        Empty months repeat the last month you entered. Joined mid-year? Enter 0 for the months
        without pay.
      </Footnote>
    </Column>
  );
}
