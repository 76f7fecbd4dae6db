import { z } from "zod";

import { addMonths, getDayOfMonth, getMonthIndex, type IsoDate } from "@/domain/calendar/dates";
import type { Ledger } from "@/domain/ledger/ledger";
import { passbookBalanceSchema } from "@/domain/schemes/passbook-balance";
import { buildSchemeResult, type SchemeResult } from "@/domain/schemes/scheme-result";

import { depositInputSchema, providerSchema } from "./deposit-input";
import { DEPOSIT_RULES } from "./deposit-rules";
import {
  createDailyBalanceMethod,
  createLowestBalanceMethod,
  type InterestMethod,
} from "./interest-methods";
import { buildRunningLedger } from "./running-ledger";

export const savingsInputSchema = depositInputSchema.extend({
  provider: providerSchema,
  /** Paid in on `startDate`. */
  initialDeposit: z.number(),
  /** Paid in at the start of each month of the term, the first on `startDate`. */
  monthlyDeposit: z.number(),
  /** Counted from `startDate`, also with a `passbookBalance`. */
  tenureMonths: z.number(),
  passbookBalance: passbookBalanceSchema.nullable(),
});

export type SavingsInput = z.infer<typeof savingsInputSchema>;

export type SavingsResult = SchemeResult;

function createInterestMethod(
  { provider, startDate, annualRate }: SavingsInput,
  endDate: IsoDate,
): InterestMethod {
  const terms = { startDate, endDate, annualRate };
  return provider === "BANK"
    ? createDailyBalanceMethod(terms)
    : createLowestBalanceMethod(terms, DEPOSIT_RULES.savings.postOffice);
}

/** A `monthCount` above `tenureMonths` continues the interest, without further deposits. */
export function buildSavingsLedger(input: SavingsInput, monthCount = input.tenureMonths): Ledger {
  const { startDate, tenureMonths } = input;
  const endDate = addMonths(startDate, monthCount);
  const firstMonthIndex = getMonthIndex(startDate);
  const schedule = {
    firstMonthIndex,
    firstDay: getDayOfMonth(startDate),
    secondMonthIndex: firstMonthIndex + 1,
    lastMonthIndex: firstMonthIndex + tenureMonths - 1,
    intervalMonths: 1,
    day: getDayOfMonth(startDate),
    amount: input.monthlyDeposit,
    initialAmount: input.initialDeposit,
  };
  const method = createInterestMethod(input, endDate);
  return buildRunningLedger({ startDate, endDate, schedule, method }, input.passbookBalance);
}

export function calculateSavings(input: SavingsInput): SavingsResult {
  return buildSchemeResult(buildSavingsLedger(input));
}
