import { z } from "zod";

import { calculateLoan } from "@/domain/loans/calculate-loan";
import { loanInputSchema } from "@/domain/loans/loan-input";

import { buildSeries, defineCaseMapping } from "./case-mapping";

const loanShape = loanInputSchema.shape;
const prepaymentShape = loanShape.prepayments.element.shape;
const rateChangeShape = loanShape.rateChanges.element.shape;

const prepaymentSchema = z.strictObject({
  ...prepaymentShape,
  frequency: prepaymentShape.frequency.default("ONE_TIME"),
});

const rateChangeSchema = z.strictObject({
  ...rateChangeShape,
  mode: rateChangeShape.mode.default("CHANGE_EMI"),
});

const loanMapping = defineCaseMapping(
  {
    ...loanShape,
    startMonth: loanShape.startMonth.default("2026-04"),
    prepayments: z.array(prepaymentSchema).default([]),
    rateChanges: z.array(rateChangeSchema).default([]),
  },
  (input) => {
    const outcome = calculateLoan(input);
    if (!outcome.isValid) {
      throw new Error(`calculateLoan returned issues=${JSON.stringify(outcome.issues)}`);
    }
    const { result } = outcome;
    return {
      emi: result.emi,
      revisedEmi: result.emiChanges.at(-1)?.emi ?? result.emi,
      lastPayment: result.schedule.at(-1)?.payment,
      totalInterest: result.totalInterest,
      totalPaid: result.totalPaid,
      totalMonths: result.totalMonths,
      addedMonths: result.totalMonths - input.tenureMonths,
      savedMonths: result.prepaymentSavings?.months,
      interestSaved: result.prepaymentSavings?.interest,
      interestByMonth: buildSeries(result.schedule.map((row) => row.interest)),
      balanceAfterEmiByMonth: buildSeries(
        result.schedule.map((row) => row.balance + row.prepayment),
      ),
    };
  },
);

export const LOAN_MAPPINGS = { HOME_LOAN: loanMapping, CAR_LOAN: loanMapping };
