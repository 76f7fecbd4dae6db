import { useState, type ReactElement } from "react";

import { buildYearMonth, getYear, MONTHS_PER_YEAR, type YearMonth } from "@/domain/calendar/dates";
import { IconButton } from "@/shared/components/icon-button";
import { Sheet } from "@/shared/components/sheet";
import { Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { formatShortMonthName } from "@/shared/format/dates";

import { MonthGrid } from "./month-grid";

const YEAR_JUMP = 5;

interface MonthSheetProps {
  readonly title: string;
  readonly value: YearMonth;
  readonly minimumMonth: YearMonth;
  readonly maximumMonth: YearMonth;
  readonly onSelect: (month: YearMonth) => void;
  readonly onCancel: () => void;
}

export function MonthSheet({
  title,
  value,
  minimumMonth,
  maximumMonth,
  onSelect,
  onCancel,
}: MonthSheetProps): ReactElement {
  const [requestedYear, setRequestedYear] = useState(getYear(value));
  const firstYear = getYear(minimumMonth);
  const lastYear = getYear(maximumMonth);
  const year = Math.min(lastYear, Math.max(firstYear, requestedYear));
  const months = Array.from({ length: MONTHS_PER_YEAR }, (_, offset) =>
    buildYearMonth(year * MONTHS_PER_YEAR + offset),
  );

  return (
    <Sheet title={title} onClose={onCancel}>
      <Row>
        <IconButton
          icon="chevron-double-left"
          label={`${YEAR_JUMP} years earlier`}
          isDisabled={year === firstYear}
          onPress={() => setRequestedYear(year - YEAR_JUMP)}
        />
        <IconButton
          icon="chevron-left"
          label="Previous year"
          isDisabled={year === firstYear}
          onPress={() => setRequestedYear(year - 1)}
        />
        <Text variant="figure" flex={1} textAlign="center" aria-live="polite">
          {year}
        </Text>
        <IconButton
          icon="chevron-right"
          label="Next year"
          isDisabled={year === lastYear}
          onPress={() => setRequestedYear(year + 1)}
        />
        <IconButton
          icon="chevron-double-right"
          label={`${YEAR_JUMP} years later`}
          isDisabled={year === lastYear}
          onPress={() => setRequestedYear(year + YEAR_JUMP)}
        />
      </Row>
      <MonthGrid
        label={`Months of ${year}`}
        months={months}
        value={value}
        formatLabel={formatShortMonthName}
        isMonthDisabled={(month) => month < minimumMonth || month > maximumMonth}
        onSelect={onSelect}
      />
    </Sheet>
  );
}
