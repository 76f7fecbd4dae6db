import { useState, type ReactElement } from "react";
import { useController, useWatch, type FieldError, type FieldValues } from "react-hook-form";

import type { LoanFormValues } from "../loan-form";
import type { EventDefinition, EventRow } from "./event-definition";
import { EventListCard } from "./event-list-card";
import { EventSheet } from "./event-sheet";

interface EventSectionProps<Row, Values> {
  readonly definition: EventDefinition<Row, Values>;
  readonly canAddRow: boolean;
}

/** One list of the loan form, with the sheet that adds, edits and removes its rows. */
export function EventSection<Row extends EventRow, Values extends FieldValues>({
  definition,
  canAddRow,
}: EventSectionProps<Row, Values>): ReactElement {
  const { field, fieldState } = useController({ name: definition.list });
  const startMonth = useWatch<LoanFormValues, "startMonth">({ name: "startMonth" });
  const [openIndex, setOpenIndex] = useState<number | null>(null);
  const [recentIndex, setRecentIndex] = useState<number | null>(null);
  const rows: readonly Row[] = field.value;
  const rowErrors: readonly (FieldError | undefined)[] = Array.isArray(fieldState.error)
    ? fieldState.error
    : [];

  function handleChange(nextRows: readonly Row[]): void {
    const isRemoval = nextRows.length < rows.length;
    field.onChange(nextRows);
    setRecentIndex(isRemoval ? null : openIndex);
    setOpenIndex(null);
  }

  return (
    <>
      <EventListCard
        definition={definition}
        rows={rows}
        errors={rows.map((_, index) => rowErrors[index]?.message)}
        recentIndex={recentIndex}
        startMonth={startMonth}
        canAddRow={canAddRow}
        onOpenRow={setOpenIndex}
      />
      {openIndex !== null && (
        <EventSheet
          definition={definition}
          rows={rows}
          index={openIndex}
          startMonth={startMonth}
          onChange={handleChange}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </>
  );
}
