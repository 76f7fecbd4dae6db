import { z } from "zod";

import { MAX_AMOUNT, MAX_RATE } from "@/domain/limits";
import { formatRupees, formatRupeesBriefly } from "@/shared/format/numbers";

import { parseAmount, parseInteger, parseRate, type ParsedNumber } from "./parse-number";

/** Parses the text of one field. */
type FieldSchema<Value> = z.ZodType<Value, string>;

interface Range {
  readonly min: number;
  readonly max: number;
  /** Shown for a value outside the range, and for a required field that is blank. */
  readonly message: string;
}

function createNullableSchema(
  parse: (text: string) => ParsedNumber,
  range: Range,
): FieldSchema<number | null> {
  return z.string().transform((text, context) => {
    const parsed = parse(text);
    if (parsed.status === "blank") {
      return null;
    }
    if (parsed.status === "valid" && parsed.value >= range.min && parsed.value <= range.max) {
      return parsed.value;
    }
    context.addIssue({
      code: "custom",
      message: parsed.status === "invalid" ? parsed.message : range.message,
    });
    return z.NEVER;
  });
}

function createRequiredSchema(
  parse: (text: string) => ParsedNumber,
  range: Range,
): FieldSchema<number> {
  return createNullableSchema(parse, range).pipe(z.number(range.message));
}

function buildAmountRange({ min = 0, max = MAX_AMOUNT, message }: Partial<Range>): Range {
  return {
    min,
    max,
    message: message ?? `Enter ${formatRupees(min)} to ${formatRupeesBriefly(max)}`,
  };
}

export function createAmountSchema(range: Partial<Range> = {}): FieldSchema<number> {
  return createRequiredSchema(parseAmount, buildAmountRange(range));
}

/** Blank parses to `null`. */
export const nullableAmountSchema = createNullableSchema(parseAmount, buildAmountRange({}));

/** Blank parses to 0. */
export const amountOrZeroSchema: FieldSchema<number> = nullableAmountSchema.transform(
  (amount) => amount ?? 0,
);

function buildRateRange({ min = 0, max = MAX_RATE, message }: Partial<Range>): Range {
  return { min, max, message: message ?? `Enter ${min}% to ${max}%` };
}

export function createRateSchema(range: Partial<Range> = {}): FieldSchema<number> {
  return createRequiredSchema(parseRate, buildRateRange(range));
}

/** Blank parses to 0. */
export function createRateOrZeroSchema(range: Partial<Range>): FieldSchema<number> {
  return createNullableSchema(parseRate, buildRateRange(range)).transform((rate) => rate ?? 0);
}

interface IntegerRange extends Omit<Range, "message"> {
  /** Plural: "months". */
  readonly unit: string;
  readonly message?: string;
}

/** Blank parses to 0 where `min` is 0, and is an error otherwise. */
export function createIntegerSchema({
  min,
  max,
  unit,
  message,
}: IntegerRange): FieldSchema<number> {
  const parse = (text: string): ParsedNumber => parseInteger(text, unit);
  const range = { min, max, message: message ?? `Enter ${min} to ${max} ${unit}` };
  return min === 0
    ? createNullableSchema(parse, range).transform((count) => count ?? 0)
    : createRequiredSchema(parse, range);
}

export const rateOrZeroSchema = createRateOrZeroSchema({});
