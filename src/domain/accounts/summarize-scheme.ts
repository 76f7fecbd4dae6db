import type { SchemeType } from "@/domain/calculator-type";
import { MONTHS_PER_YEAR } from "@/domain/calendar/dates";
import { calculateFd } from "@/domain/schemes/deposits/fd";
import { calculateKvp } from "@/domain/schemes/deposits/kvp";
import { calculateMis } from "@/domain/schemes/deposits/mis";
import { calculateNsc } from "@/domain/schemes/deposits/nsc";
import { calculatePpf } from "@/domain/schemes/deposits/ppf";
import { calculateRd } from "@/domain/schemes/deposits/rd";
import { calculateSavings } from "@/domain/schemes/deposits/savings";
import { calculateScss } from "@/domain/schemes/deposits/scss";
import { calculateSsy } from "@/domain/schemes/deposits/ssy";
import { calculateElss } from "@/domain/schemes/funds/elss";
import { calculateLumpsum } from "@/domain/schemes/funds/lumpsum";
import { calculateSip } from "@/domain/schemes/funds/sip";
import { calculateSwp } from "@/domain/schemes/funds/swp";
import { calculatePmjjb } from "@/domain/schemes/insurance/pmjjb";
import { calculatePmsb } from "@/domain/schemes/insurance/pmsb";
import { calculateApy } from "@/domain/schemes/retirement/apy";
import { calculateEpf } from "@/domain/schemes/retirement/epf";
import { calculateGratuity } from "@/domain/schemes/retirement/gratuity";
import { calculateNps } from "@/domain/schemes/retirement/nps";
import type { SchemeResult } from "@/domain/schemes/scheme-result";

import type { CalculationOf, InputByType } from "./calculation";
import type { HeadlineKind, ResultFigures } from "./result-summary";

function buildFigures<Result extends SchemeResult>(
  result: Result,
  headlineKind: HeadlineKind,
  getHeadline: (result: Result) => number = ({ finalBalance }) => finalBalance,
): ResultFigures {
  const { totalPaidIn, totalInterest, totalPayout, finalBalance } = result;
  return {
    headline: getHeadline(result),
    headlineKind,
    totals: { totalPaidIn, totalInterest, totalPayout, finalBalance },
  };
}

function getPayoutKind(intervalMonths: number): HeadlineKind {
  if (intervalMonths === 1) {
    return "MONTHLY_PAYOUT";
  }
  return intervalMonths === MONTHS_PER_YEAR ? "YEARLY_PAYOUT" : "QUARTERLY_PAYOUT";
}

function summarizeFd(input: InputByType["FD"]): ResultFigures {
  const result = calculateFd(input);
  const payout = result.periodicPayout;
  return payout
    ? buildFigures(result, getPayoutKind(payout.intervalMonths), () => payout.amount)
    : buildFigures(result, "MATURITY");
}

function summarizeSip(input: InputByType["SIP"]): ResultFigures {
  const result = calculateSip(input);
  return input.goalAmount === null
    ? buildFigures(result, "FINAL_VALUE")
    : buildFigures(result, "REQUIRED_INSTALMENT", (sip) => sip.firstInstalment);
}

function summarizeLumpsum(input: InputByType["LUMPSUM"]): ResultFigures {
  const result = calculateLumpsum(input);
  return input.goalAmount === null
    ? buildFigures(result, "FINAL_VALUE")
    : buildFigures(result, "REQUIRED_INVESTMENT", (lumpsum) => lumpsum.principal);
}

const SUMMARIZERS: { [Type in SchemeType]: (input: InputByType[Type]) => ResultFigures } = {
  SAVINGS: (input) => buildFigures(calculateSavings(input), "FINAL_BALANCE"),
  FD: summarizeFd,
  RD: (input) => buildFigures(calculateRd(input), "MATURITY"),
  PPF: (input) => buildFigures(calculatePpf(input), "MATURITY"),
  SSY: (input) => buildFigures(calculateSsy(input), "MATURITY"),
  SCSS: (input) =>
    buildFigures(calculateScss(input), "QUARTERLY_PAYOUT", (scss) => scss.quarterlyPayout),
  MIS: (input) => buildFigures(calculateMis(input), "MONTHLY_PAYOUT", (mis) => mis.monthlyPayout),
  NSC: (input) => buildFigures(calculateNsc(input), "MATURITY"),
  KVP: (input) => buildFigures(calculateKvp(input), "MATURITY"),
  SIP: summarizeSip,
  LUMPSUM: summarizeLumpsum,
  SWP: (input) => buildFigures(calculateSwp(input), "FINAL_BALANCE"),
  ELSS: (input) => buildFigures(calculateElss(input), "FINAL_VALUE"),
  NPS: (input) => buildFigures(calculateNps(input), "CORPUS"),
  EPF: (input) => buildFigures(calculateEpf(input), "CORPUS"),
  APY: (input) => buildFigures(calculateApy(input), "MONTHLY_PENSION", (apy) => apy.monthlyPension),
  GRATUITY: (input) => buildFigures(calculateGratuity(input), "GRATUITY"),
  PMJJB: (input) => buildFigures(calculatePmjjb(input), "COVER", (policy) => policy.deathCover),
  PMSB: (input) => buildFigures(calculatePmsb(input), "COVER", (policy) => policy.deathCover),
};

export function summarizeScheme<Type extends SchemeType>({
  type,
  input,
}: CalculationOf<Type>): ResultFigures {
  return SUMMARIZERS[type](input);
}
