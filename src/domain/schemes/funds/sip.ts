import { z } from "zod";

import { getLastEntry, type Ledger } from "@/domain/ledger/ledger";
import { getNominalMonthlyRate } from "@/domain/schemes/monthly-rate";
import { buildSchemeResult, type SchemeResult } from "@/domain/schemes/scheme-result";

import { goalFundInputSchema } from "./fund-input";
import { buildFundLedger } from "./fund-ledger";
import { solveGoalInvestment } from "./goal";

export const sipInputSchema = goalFundInputSchema.extend({
  /** The first year's instalment. Ignored when `goalAmount` is set. */
  monthlyInstalment: z.number(),
  stepUpPercent: z.number(),
});

export type SipInput = z.infer<typeof sipInputSchema>;

export interface SipResult extends SchemeResult {
  /** The first instalment in the ledger: entered or solved, with the step-ups due by its date. */
  readonly firstInstalment: number;
  readonly lastInstalment: number;
}

function buildInstalmentLedger(input: SipInput, monthlyInstalment: number): Ledger {
  const monthlyRate = getNominalMonthlyRate(input.annualRate);
  return buildFundLedger({ ...input, monthlyRate, monthlyInstalment });
}

/** The final value is linear in the instalment, so one ₹1 projection solves it. */
function solveInstalment(input: SipInput, goalAmount: number): number {
  const { passbookBalance } = input;
  const passbookValue = passbookBalance ? getLastEntry(buildInstalmentLedger(input, 0)).balance : 0;
  const unitLedger = buildInstalmentLedger(
    { ...input, passbookBalance: passbookBalance && { ...passbookBalance, amount: 0 } },
    1,
  );
  return solveGoalInvestment(goalAmount - passbookValue, getLastEntry(unitLedger).balance);
}

export function buildSipLedger(input: SipInput): Ledger {
  const monthlyInstalment =
    input.goalAmount === null ? input.monthlyInstalment : solveInstalment(input, input.goalAmount);
  return buildInstalmentLedger(input, monthlyInstalment);
}

export function calculateSip(input: SipInput): SipResult {
  const ledger = buildSipLedger(input);
  const instalments = ledger.entries.filter((entry) => entry.contribution > 0);
  return {
    ...buildSchemeResult(ledger),
    firstInstalment: instalments.at(0)?.contribution ?? 0,
    lastInstalment: instalments.at(-1)?.contribution ?? 0,
  };
}
