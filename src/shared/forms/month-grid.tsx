import type { ReactElement } from "react";

import type { YearMonth } from "@/domain/calendar/dates";
import { Chip } from "@/shared/components/chip-group";
import { Column, Row } from "@/shared/components/stack";

interface MonthGridProps {
  /** The accessible name of the group. */
  readonly label: string;
  readonly months: readonly YearMonth[];
  readonly value: YearMonth | null;
  readonly formatLabel: (month: YearMonth) => string;
  readonly isMonthDisabled?: (month: YearMonth) => boolean;
  readonly onSelect: (month: YearMonth) => void;
}

/** Twelve months as chips in three columns. */
export function MonthGrid({
  label,
  months,
  value,
  formatLabel,
  isMonthDisabled,
  onSelect,
}: MonthGridProps): ReactElement {
  return (
    <Row role="radiogroup" aria-label={label} flexWrap="wrap" columnGap="$2" rowGap="$1">
      {months.map((month) => (
        <Column key={month} flexGrow={1} flexBasis="30%">
          <Chip
            label={formatLabel(month)}
            isSelected={month === value}
            isDisabled={isMonthDisabled?.(month)}
            onPress={() => onSelect(month)}
          />
        </Column>
      ))}
    </Row>
  );
}
