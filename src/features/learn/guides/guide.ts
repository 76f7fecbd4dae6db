import type { IsoDate } from "@/domain/calendar/dates";
import type { TaxRules } from "@/domain/income-tax/tax-rule-types";
import type { PresetRate } from "@/domain/rates/preset-rate";
import type { RateKey } from "@/domain/rates/scheme-rate";
import type { Figure } from "@/shared/format/figure";

/** Formatted values by label, in display order. */
export type LabelledValues = Readonly<Record<string, string>>;

export interface WorkedExample {
  readonly scenario: string;
  readonly rows: LabelledValues;
  readonly result: Figure;
  readonly conclusion?: string;
  /** The preset that the example uses, shown with its source and date. */
  readonly preset?: PresetRate;
}

interface RateTable {
  readonly title: string;
  readonly rows: LabelledValues;
}

export interface Guide {
  readonly title: string;
  readonly introduction: string;
  readonly steps: readonly string[];
  readonly formula?: string;
  readonly rateTables?: readonly RateTable[];
  readonly example: WorkedExample;
  readonly limits: LabelledValues;
  readonly taxNotes: readonly string[];
}

export interface GuideContext {
  readonly today: IsoDate;
  readonly taxRules: TaxRules;
  readonly getPresetRate: (key: RateKey) => PresetRate;
}
