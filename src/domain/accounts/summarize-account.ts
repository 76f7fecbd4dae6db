import { calculateGst } from "@/domain/gst/calculate-gst";
import { calculateHra } from "@/domain/income-tax/hra";
import { calculateIncomeTax } from "@/domain/income-tax/income-tax";
import { calculateValidLoan } from "@/domain/loans/calculate-loan";

import type { Calculation, InputByType } from "./calculation";
import type { ResultFigures } from "./result-summary";
import { summarizeScheme } from "./summarize-scheme";

function summarizeTax(input: InputByType["INCOME_TAX"]): ResultFigures {
  const tax = calculateIncomeTax(input);
  return {
    headline: tax[tax.cheaperRegime].totalTax,
    headlineKind: tax.cheaperRegime === "new" ? "NEW_REGIME_TAX" : "OLD_REGIME_TAX",
    totals: { newRegimeTax: tax.new.totalTax, oldRegimeTax: tax.old.totalTax },
  };
}

function summarizeHra(input: InputByType["HRA"]): ResultFigures {
  const { exemption, hraReceived, taxableHra } = calculateHra(input);
  return {
    headline: exemption,
    headlineKind: "HRA_EXEMPTION",
    totals: { hraReceived, taxableHra },
  };
}

function summarizeGst(input: InputByType["GST"]): ResultFigures {
  const { gst, net, gross } = calculateGst(input);
  return { headline: gst, headlineKind: "GST", totals: { net, gross } };
}

function summarizeLoan(input: InputByType["HOME_LOAN"]): ResultFigures {
  const { emi, totalInterest, totalPaid } = calculateValidLoan(input);
  return { headline: emi, headlineKind: "EMI", totals: { totalInterest, totalPaid } };
}

/** The key figure and totals of a valid calculation, for a form's footer and the saved list. */
export function summarizeAccount(calculation: Calculation): ResultFigures {
  switch (calculation.type) {
    case "INCOME_TAX":
      return summarizeTax(calculation.input);
    case "HRA":
      return summarizeHra(calculation.input);
    case "GST":
      return summarizeGst(calculation.input);
    case "HOME_LOAN":
    case "CAR_LOAN":
      return summarizeLoan(calculation.input);
    default:
      return summarizeScheme(calculation);
  }
}
