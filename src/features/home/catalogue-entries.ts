import type { CalculatorType } from "@/domain/calculator-type";
import { CALCULATORS, type CalculatorInfo } from "@/shared/catalogue/calculators";
import { CALCULATOR_GROUPS } from "@/shared/catalogue/groups";
import type { Tone } from "@/shared/theme/tones";

export interface CatalogueEntry extends CalculatorInfo {
  readonly target: CalculatorType | "DEADLINES";
  readonly tone: Tone;
}

interface CatalogueSection {
  readonly title: string;
  readonly entries: readonly CatalogueEntry[];
}

const DEADLINES_ENTRY: CatalogueEntry = {
  target: "DEADLINES",
  tone: "primary",
  shortName: "Deadlines",
  name: "Tax deadlines",
  description: "Due dates and reminders",
  icon: "calendar-clock-outline",
  keywords: "advance return filing ITR last date investment proofs",
};

/** The calculator groups, with Deadlines beside the tax calculators. */
export const CATALOGUE_SECTIONS: readonly CatalogueSection[] = CALCULATOR_GROUPS.map(
  ({ title, tone, types }) => {
    const entries = types.map((type) => ({ ...CALCULATORS[type], target: type, tone }));
    return {
      title,
      entries: types.includes("INCOME_TAX") ? [...entries, DEADLINES_ENTRY] : entries,
    };
  },
);
