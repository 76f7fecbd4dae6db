import type { Ledger } from "@/domain/ledger/ledger";

import insuranceRules from "./insurance-rules.json";
import {
  buildPolicyLedger,
  buildPolicyResult,
  policyInputSchema,
  type PolicyInput,
  type PolicyResult,
} from "./policy";

export const PMSB_RULES = insuranceRules.pmsb;

export const pmsbInputSchema = policyInputSchema;

export type PmsbInput = PolicyInput;

/** Every cover applies to accidents only. */
export interface PmsbResult extends PolicyResult {
  readonly totalDisabilityCover: number;
  readonly partialDisabilityCover: number;
}

export function buildPmsbLedger(input: PmsbInput): Ledger {
  return buildPolicyLedger(input, PMSB_RULES);
}

export function calculatePmsb(input: PmsbInput): PmsbResult {
  return {
    ...buildPolicyResult(buildPmsbLedger(input), PMSB_RULES),
    totalDisabilityCover: PMSB_RULES.totalDisabilityCover,
    partialDisabilityCover: PMSB_RULES.partialDisabilityCover,
  };
}
