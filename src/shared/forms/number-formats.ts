import { formatDuration } from "@/shared/format/dates";
import { formatAmountInWords, formatAmountText } from "@/shared/format/numbers";

import { parseAmount, parseInteger, parseRate, type ParsedNumber } from "./parse-number";

export type NumberUnit = "rupees" | "percent" | "years" | "months" | "days" | "month number";

interface NumberFormat {
  readonly prefix?: string;
  readonly suffix?: string;
  /** Replaces `suffix` when the value is 1. */
  readonly singularSuffix?: string;
  readonly inputMode: "decimal" | "numeric";
  readonly parseText: (text: string) => ParsedNumber;
  readonly formatText: (value: number) => string;
  readonly formatWords?: (value: number) => string | undefined;
}

function createIntegerFormat(unit: NumberUnit): NumberFormat {
  return {
    suffix: unit,
    singularSuffix: unit.replace(/s$/, ""),
    inputMode: "numeric",
    parseText: (text) => parseInteger(text, unit),
    formatText: String,
  };
}

export const NUMBER_FORMATS: Record<NumberUnit, NumberFormat> = {
  rupees: {
    prefix: "₹",
    inputMode: "decimal",
    parseText: parseAmount,
    formatText: formatAmountText,
    formatWords: formatAmountInWords,
  },
  percent: { suffix: "%", inputMode: "decimal", parseText: parseRate, formatText: String },
  years: createIntegerFormat("years"),
  months: {
    ...createIntegerFormat("months"),
    formatWords: (monthCount) => (monthCount >= 12 ? formatDuration(monthCount) : undefined),
  },
  days: createIntegerFormat("days"),
  "month number": {
    ...createIntegerFormat("months"),
    prefix: "No.",
    suffix: undefined,
    singularSuffix: undefined,
  },
};
