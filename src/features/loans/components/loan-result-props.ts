import type { LoanResult } from "@/domain/loans/calculate-loan";
import type { LoanInput } from "@/domain/loans/loan-input";

export interface LoanResultProps {
  readonly input: LoanInput;
  readonly result: LoanResult;
}
