import { addDays, type IsoDate } from "@/domain/calendar/dates";
import type { Ledger } from "@/domain/ledger/ledger";

import insuranceRules from "./insurance-rules.json";
import {
  buildPolicyLedger,
  buildPolicyResult,
  policyInputSchema,
  type PolicyInput,
  type PolicyResult,
} from "./policy";

export const PMJJB_RULES = insuranceRules.pmjjb;

export const pmjjbInputSchema = policyInputSchema;

export type PmjjbInput = PolicyInput;

export interface PmjjbResult extends PolicyResult {
  /** The first day after the lien. Before it, only accidental death is covered. */
  readonly fullCoverDate: IsoDate;
}

export function buildPmjjbLedger(input: PmjjbInput): Ledger {
  return buildPolicyLedger(input, PMJJB_RULES);
}

export function calculatePmjjb(input: PmjjbInput): PmjjbResult {
  return {
    ...buildPolicyResult(buildPmjjbLedger(input), PMJJB_RULES),
    fullCoverDate: addDays(input.startDate, PMJJB_RULES.lienDays),
  };
}
