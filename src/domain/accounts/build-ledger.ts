import type { CalculatorType } from "@/domain/calculator-type";
import type { Ledger } from "@/domain/ledger/ledger";
import { calculateValidLoan } from "@/domain/loans/calculate-loan";
import type { LoanInput } from "@/domain/loans/loan-input";
import { buildLoanLedger } from "@/domain/loans/loan-ledger";
import { buildFdLedger } from "@/domain/schemes/deposits/fd";
import { buildKvpLedger } from "@/domain/schemes/deposits/kvp";
import { buildMisLedger } from "@/domain/schemes/deposits/mis";
import { buildNscLedger } from "@/domain/schemes/deposits/nsc";
import { buildPpfLedger } from "@/domain/schemes/deposits/ppf";
import { buildRdLedger } from "@/domain/schemes/deposits/rd";
import { buildSavingsLedger } from "@/domain/schemes/deposits/savings";
import { buildScssLedger } from "@/domain/schemes/deposits/scss";
import { buildSsyLedger } from "@/domain/schemes/deposits/ssy";
import { buildElssLedger } from "@/domain/schemes/funds/elss";
import { buildLumpsumLedger } from "@/domain/schemes/funds/lumpsum";
import { buildSipLedger } from "@/domain/schemes/funds/sip";
import { buildSwpLedger } from "@/domain/schemes/funds/swp";
import { buildPmjjbLedger } from "@/domain/schemes/insurance/pmjjb";
import { buildPmsbLedger } from "@/domain/schemes/insurance/pmsb";
import { buildApyLedger } from "@/domain/schemes/retirement/apy";
import { buildEpfLedger } from "@/domain/schemes/retirement/epf";
import { buildGratuityLedger } from "@/domain/schemes/retirement/gratuity";
import { buildNpsLedger } from "@/domain/schemes/retirement/nps";

import type { Calculation, CalculationOf, InputByType } from "./calculation";

/** The calculators whose money moves over time. */
export type LedgerType = Exclude<CalculatorType, "INCOME_TAX" | "HRA" | "GST">;

export type LedgerCalculation = CalculationOf<LedgerType>;

function buildValidLoanLedger(input: LoanInput): Ledger {
  return buildLoanLedger(input, calculateValidLoan(input));
}

const LEDGER_BUILDERS: { [Type in LedgerType]: (input: InputByType[Type]) => Ledger } = {
  HOME_LOAN: buildValidLoanLedger,
  CAR_LOAN: buildValidLoanLedger,
  SAVINGS: buildSavingsLedger,
  FD: buildFdLedger,
  RD: buildRdLedger,
  PPF: buildPpfLedger,
  SSY: buildSsyLedger,
  SCSS: buildScssLedger,
  MIS: buildMisLedger,
  NSC: buildNscLedger,
  KVP: buildKvpLedger,
  SIP: buildSipLedger,
  LUMPSUM: buildLumpsumLedger,
  SWP: buildSwpLedger,
  ELSS: buildElssLedger,
  NPS: buildNpsLedger,
  EPF: buildEpfLedger,
  APY: buildApyLedger,
  GRATUITY: buildGratuityLedger,
  PMJJB: buildPmjjbLedger,
  PMSB: buildPmsbLedger,
};

export function hasLedger(calculation: Calculation): calculation is LedgerCalculation {
  return calculation.type in LEDGER_BUILDERS;
}

export function buildLedger<Type extends LedgerType>({ type, input }: CalculationOf<Type>): Ledger {
  return LEDGER_BUILDERS[type](input);
}
