import type { ReactElement } from "react";
import type { FieldValues } from "react-hook-form";

import { useToday } from "@/core/services/use-today";
import { getYearMonth, type YearMonth } from "@/domain/calendar/dates";
import { MAX_LOAN_MONTHS } from "@/domain/limits";
import type { LoanInput } from "@/domain/loans/loan-input";
import { getEmiNumber } from "@/domain/loans/loan-schedule";
import { Notice } from "@/shared/components/notice";
import { Column } from "@/shared/components/stack";
import { FormSheet } from "@/shared/forms/form-sheet";
import { useParsedInput } from "@/shared/forms/use-parsed-input";

import { loanFieldsSchema } from "../loan-form";
import type { EventDefinition } from "./event-definition";
import { previewEvent } from "./event-preview";

interface EditedRowProps<Row, Values> {
  readonly definition: EventDefinition<Row, Values>;
  readonly rows: readonly Row[];
  /** The index of the edited row; `rows.length` for a new row. */
  readonly index: number;
}

interface EventSheetProps<Row, Values> extends EditedRowProps<Row, Values> {
  readonly startMonth: YearMonth;
  readonly onChange: (rows: readonly Row[]) => void;
  readonly onClose: () => void;
}

function replaceRow<Row>(rows: readonly Row[], index: number, row: Row): Row[] {
  return [...rows.slice(0, index), row, ...rows.slice(index + 1)];
}

/** `loan` is `null` while a field of the loan form is invalid. */
function PreviewNotice<Row, Values>({
  definition: { list, formSchema, helpText },
  rows,
  index,
  loan,
}: EditedRowProps<Row, Values> & { readonly loan: LoanInput | null }): ReactElement {
  const row = useParsedInput(formSchema);
  const preview =
    loan && row
      ? previewEvent({ ...loan, [list]: replaceRow(rows, index, row) }, list, index)
      : null;
  return (
    <Column role="status" aria-live="polite">
      <Notice tone={preview?.tone} icon={preview?.icon}>
        {preview?.message ?? helpText}
      </Notice>
    </Column>
  );
}

/** Accepts an impossible row, since a row that is entered later may make it possible. */
export function EventSheet<Row, Values extends FieldValues>({
  definition,
  rows,
  index,
  startMonth,
  onChange,
  onClose,
}: EventSheetProps<Row, Values>): ReactElement {
  const { rowNoun, formSchema, getNewValues, formatValues, Fields } = definition;
  const loan = useParsedInput(loanFieldsSchema);
  const currentMonth = getEmiNumber(startMonth, getYearMonth(useToday()));
  const isLoanRunning = currentMonth >= 1 && currentMonth < (loan?.tenureMonths ?? MAX_LOAN_MONTHS);
  const isNew = index === rows.length;

  function removeRow(): void {
    onChange(rows.filter((_, rowIndex) => rowIndex !== index));
  }

  return (
    <FormSheet
      title={`${isNew ? "New" : "Edit"} ${rowNoun}`}
      schema={formSchema}
      defaultValues={
        isNew ? getNewValues(isLoanRunning ? currentMonth : 1) : formatValues(rows[index])
      }
      submitLabel={isNew ? "Add to loan" : "Update"}
      secondaryAction={isNew ? undefined : { label: "Remove", onPress: removeRow }}
      onSubmit={(row) => onChange(replaceRow(rows, index, row))}
      onClose={onClose}
    >
      <PreviewNotice definition={definition} rows={rows} index={index} loan={loan} />
      <Fields startMonth={startMonth} />
    </FormSheet>
  );
}
