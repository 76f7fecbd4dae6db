import { createContext, useContext, type ComponentType } from "react";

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

export function useDatePicker(): { readonly DatePicker: ComponentType<DatePickerProps> } {
  const context = useContext(DatePickerContext);
  if (!context) {
    throw new Error("useDatePicker requires an enclosing <DatePickerContext>");
  }
  return context;
}
