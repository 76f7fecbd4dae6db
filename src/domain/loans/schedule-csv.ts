import type { LoanResult } from "./calculate-loan";
import type { LoanInput } from "./loan-input";
import { getEmiMonth } from "./loan-schedule";

const HEADER = "No.,Month,Opening balance,EMI,Principal,Interest,Prepayment,Closing balance";
const LINE_BREAK = "\r\n";

function convertToPaise(rupees: number): number {
  return Math.round(rupees * 100);
}

function formatPaise(paise: number): string {
  return (paise / 100).toFixed(2);
}

/**
 * The monthly schedule, to the paisa. Rounding the balance and the running interest, rather than
 * each cell, makes every row and column add up; the EMI cell absorbs the difference.
 */
export function buildScheduleCsv(input: LoanInput, { schedule }: LoanResult): string {
  const lines = [HEADER];
  let openingBalance = convertToPaise(input.principal);
  let interestPaid = 0;
  for (const row of schedule) {
    const closingBalance = convertToPaise(row.balance);
    const prepayment = convertToPaise(row.prepayment);
    const principal = openingBalance - prepayment - closingBalance;
    const interest = convertToPaise(interestPaid + row.interest) - convertToPaise(interestPaid);
    const emi = principal + interest;
    const amounts = [openingBalance, emi, principal, interest, prepayment, closingBalance];
    const emiMonth = getEmiMonth(input.startMonth, row.month);
    lines.push([row.month, emiMonth, ...amounts.map(formatPaise)].join(","));
    openingBalance = closingBalance;
    interestPaid += row.interest;
  }
  return lines.join(LINE_BREAK) + LINE_BREAK;
}
