import type { CalculatorType } from "@/domain/calculator-type";
import type { Tone } from "@/shared/theme/tones";

export interface CalculatorGroup {
  readonly title: string;
  readonly tone: Tone;
  readonly types: readonly CalculatorType[];
}

export const CALCULATOR_GROUPS: readonly CalculatorGroup[] = [
  { title: "Tax", tone: "primary", types: ["INCOME_TAX", "HRA", "GST"] },
  {
    title: "Banks & Post Office",
    tone: "success",
    types: ["SAVINGS", "PPF", "FD", "RD", "SCSS", "KVP", "SSY"],
  },
  { title: "Mutual Funds", tone: "accent", types: ["SIP", "LUMPSUM", "SWP", "ELSS"] },
  {
    title: "Retirement & Insurance",
    tone: "primary",
    types: ["NPS", "EPF", "APY", "GRATUITY", "PMJJB", "PMSB"],
  },
  { title: "Post Office", tone: "danger", types: ["NSC", "MIS"] },
  { title: "Loans", tone: "warning", types: ["HOME_LOAN", "CAR_LOAN"] },
];

export function getCalculatorGroup(type: CalculatorType): CalculatorGroup {
  const group = CALCULATOR_GROUPS.find(({ types }) => types.includes(type));
  if (!group) {
    throw new Error(`No catalogue group for type="${type}"`);
  }
  return group;
}
