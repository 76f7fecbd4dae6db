import { createContext, type ComponentType } from "react";

import type { IsoDate } from "@/domain/calendar/dates";

/** The picker is mounted only while open, and calls exactly one of `onSelect` and `onCancel`. */
export interface DatePickerProps {
  readonly title: string;
  readonly value: IsoDate;
  readonly minimumDate: IsoDate;
  readonly maximumDate: IsoDate;
  readonly onSelect: (date: IsoDate) => void;
  readonly onCancel: () => void;
}

export const DatePickerContext = createContext<{
  readonly DatePicker: ComponentType<DatePickerProps>;
} | null>(null);
