import type { AgeBand } from "@/domain/age-band";
import type { IsoDate } from "@/domain/calendar/dates";
import type { FinancialYear } from "@/domain/calendar/financial-year";

export const REGIMES = ["new", "old"] as const;

export const INSTALMENT_KEYS = [
  "ADVANCE_TAX_JUNE",
  "ADVANCE_TAX_SEPTEMBER",
  "ADVANCE_TAX_DECEMBER",
  "ADVANCE_TAX_MARCH",
] as const;

export const FILING_DEADLINE_KEYS = [
  "PROOF_WINDOW",
  "LAST_DAY_TO_INVEST",
  "RETURN",
  "BELATED_RETURN",
  "REVISED_RETURN",
] as const;

export type Regime = (typeof REGIMES)[number];
export type InstalmentKey = (typeof INSTALMENT_KEYS)[number];
export type FilingDeadlineKey = (typeof FILING_DEADLINE_KEYS)[number];

export type DeductionKey =
  | "hra"
  | "standardDeduction"
  | "professionalTax"
  | "homeLoanInterest"
  | "employerNps"
  | "c80C"
  | "nps80CCD1B"
  | "d80D"
  | "d80DParents"
  | "educationLoanInterest"
  | "donations"
  | "interest80TTA"
  | "interest80TTB"
  | "other";

export type SectionKey =
  | Exclude<DeductionKey, "other">
  | "rebate"
  | "shortTermGains"
  | "longTermGains"
  | "interest234B"
  | "interest234C"
  | "salaryCertificate"
  | "taxCreditStatement";

interface SectionName {
  /** Under the Income-tax Act, 1961: "80C". */
  readonly name: string;
  /** Under the Income-tax Act, 2025: "section 123". Null in years before that Act. */
  readonly newName: string | null;
}

export interface Slab {
  readonly upTo: number | null;
  readonly rate: number;
}

export interface RebateRule {
  readonly incomeLimit: number;
  readonly maxRebate: number;
  readonly hasMarginalRelief: boolean;
  /** When false, equity gains and their tax are left out of the limit test and the relief. */
  readonly isTestedOnTotalIncome: boolean;
  readonly coversShortTermGains: boolean;
}

export interface SurchargeBand {
  readonly above: number;
  readonly rate: number;
  /** Whether the income compared with `above` leaves out equity gains and dividends. */
  readonly excludesGainsAndDividends: boolean;
}

export interface RegimeRules {
  readonly standardDeduction: number;
  /** Ascending. The first slab is the basic exemption. */
  readonly slabs: readonly Slab[];
  /** Overrides `slabs` for the age bands that it lists. */
  readonly slabsByAgeBand: Partial<Record<AgeBand, readonly Slab[]>>;
  readonly rebate: RebateRule;
  /** Ascending. */
  readonly surchargeBands: readonly SurchargeBand[];
  readonly employerNpsPercent: { readonly private: number; readonly government: number };
}

export interface HraRule {
  readonly rentThresholdPercent: number;
  readonly metroPercent: number;
  readonly nonMetroPercent: number;
  readonly metroCities: readonly string[];
}

interface GainRates {
  readonly shortTermRate: number;
  readonly longTermRate: number;
}

export interface EquityGainsRule extends GainRates {
  readonly longTermExemption: number;
  /** Rates for sales before `changeDate`. Null when one set of rates covers the year. */
  readonly beforeRateChange: (GainRates & { readonly changeDate: IsoDate }) | null;
}

export interface InstalmentRule {
  readonly date: IsoDate;
  /** The following Monday when `date` is a Sunday, otherwise `date`. */
  readonly lastOnTimeDate: IsoDate;
  readonly cumulativePercent: number;
  /** Paying this share of the liability avoids section 234C interest on the instalment. */
  readonly interestFreePercent: number;
  readonly interestMonthCount: number;
}

export interface AdvanceTaxRule {
  readonly threshold: number;
  readonly monthlyInterestRate: number;
  readonly interestBaseMultiple: number;
  readonly interestFreePercent234B: number;
  readonly instalments: Readonly<Record<InstalmentKey, InstalmentRule>>;
}

export interface DeadlineRule {
  readonly usualDate: IsoDate;
  readonly extendedDate?: IsoDate;
  readonly startDate?: IsoDate;
  readonly feeAfterDate?: IsoDate;
}

/** The shape of a file in `rules/`. Amounts are rupees and rates are percentages. */
export interface TaxRules {
  readonly fy: FinancialYear;
  readonly asOf: IsoDate;
  /** Null under the Income-tax Act, 2025, which has no assessment year. */
  readonly assessmentYear: string | null;
  readonly regimes: Readonly<Record<Regime, RegimeRules>>;
  readonly cessRate: number;
  readonly maxSurchargeRateOnGainsAndDividends: number;
  readonly deductionCaps: {
    readonly c80C: number;
    readonly nps80CCD1B: number;
    readonly d80D: number;
    readonly d80DSenior: number;
    readonly homeLoanInterest: number;
    readonly professionalTax: number;
    readonly interest80TTA: number;
    readonly interest80TTB: number;
  };
  readonly hra: HraRule;
  readonly equityGains: EquityGainsRule;
  readonly advanceTax: AdvanceTaxRule;
  readonly deadlines: Readonly<Record<FilingDeadlineKey, DeadlineRule>>;
  readonly sections: Readonly<Record<SectionKey, SectionName>>;
}
