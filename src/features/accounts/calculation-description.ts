import type { Figure } from "@/shared/format/figure";

/** How a calculator words one calculation, for its result header, Save and Share. */
export interface CalculationDescription {
  readonly title: string;
  /** The main inputs on one line: "₹50 lakh · 8.5% · 20 years". */
  readonly subtitle?: string;
  readonly suggestedName: string;
  readonly inputs: readonly Figure[];
  readonly figures: readonly Figure[];
  /** When set, Share also offers the schedule as a CSV file. */
  readonly buildScheduleCsv?: () => string;
}
