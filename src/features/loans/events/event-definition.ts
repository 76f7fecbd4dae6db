import type { ComponentType } from "react";
import type { DefaultValues } from "react-hook-form";

import type { YearMonth } from "@/domain/calendar/dates";
import type { LoanIssue } from "@/domain/loans/loan-issue";
import type { IconName } from "@/shared/components/icon";
import type { FormSchema } from "@/shared/forms/form-schema";
import type { Tone } from "@/shared/theme/tones";

export interface EventRow {
  readonly month: number;
}

export interface EventFieldsProps {
  readonly startMonth: YearMonth;
}

/** What differs between the form's two lists: prepayments and rate changes. */
export interface EventDefinition<Row, Values> {
  readonly list: LoanIssue["list"];
  readonly title: string;
  /** Singular, in lower case. */
  readonly rowNoun: string;
  readonly emptyText: string;
  /** Shown in the sheet until the row's effect can be calculated. */
  readonly helpText: string;
  readonly icon: IconName;
  readonly tone: Tone;
  readonly formSchema: FormSchema<Values, Row>;
  readonly getNewValues: (month: number) => DefaultValues<Values>;
  readonly formatValues: (row: Row) => DefaultValues<Values>;
  readonly formatTitle: (row: Row) => string;
  readonly formatMode: (row: Row) => string;
  readonly Fields: ComponentType<EventFieldsProps>;
}
