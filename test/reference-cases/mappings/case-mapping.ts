import { z } from "zod";

/** One figure, or a series keyed by month or year number, such as `balanceByYear`. */
export type CaseValue = number | boolean | Readonly<Record<string, number>>;

/** Figures under the key names of a case's `expected`. Keys that a case omits are ignored. */
type CaseOutput = Readonly<Record<string, CaseValue | undefined>>;

/** Runs a case's `input` through the domain. Throws on an unknown key. */
export type CaseMapping = (input: unknown) => CaseOutput;

/** `inputShape` lists every `input` key of the case type. Nested objects must be strict too. */
export function defineCaseMapping<Shape extends z.ZodRawShape>(
  inputShape: Shape,
  calculateOutput: (input: z.infer<z.ZodObject<Shape>>) => CaseOutput,
): CaseMapping {
  const inputSchema = z.strictObject(inputShape);
  return (input) => calculateOutput(inputSchema.parse(input));
}

/** Keys `values` from 1, as the `…ByMonth` and `…ByYear` series are. */
export function buildSeries(values: readonly number[]): Record<string, number> {
  return Object.fromEntries(values.map((value, index) => [index + 1, value]));
}
