import type { ReactElement } from "react";

import { getYear } from "@/domain/calendar/dates";
import {
  GRATUITY_RULES,
  listServiceYears,
  type GratuityInput,
  type GratuityResult,
} from "@/domain/schemes/retirement/gratuity";
import type { ChartSeries } from "@/shared/charts/chart-series";
import { YearByYearCard } from "@/shared/charts/year-by-year-card";
import { Card } from "@/shared/components/card";
import { Notice } from "@/shared/components/notice";
import { Divider } from "@/shared/components/stack";
import { Strong } from "@/shared/components/text";
import { ValueRow } from "@/shared/components/value-row";
import { formatDate, formatPeriod } from "@/shared/format/dates";
import {
  formatCount,
  formatPercent,
  formatRupees,
  formatRupeesBriefly,
} from "@/shared/format/numbers";

import { TaxNote } from "../components/tax-note";
import type { SchemeDescription, SchemeResultProps } from "../scheme-definition";

type GratuityResultProps = SchemeResultProps<GratuityInput, GratuityResult>;

const { maxAmount, paidDaysPerYear, workingDaysPerMonth, roundUpAfterMonths, socialSecurityCode } =
  GRATUITY_RULES;

const SERIES: readonly ChartSeries[] = [
  { label: "Not yet due", color: "chartCost" },
  { label: "Payable", color: "chartGain" },
];

export function EligibilityNotice({ result }: { readonly result: GratuityResult }): ReactElement {
  const service = formatPeriod(result.service);
  const countedService = formatCount(result.countedYears, "year");
  return result.isEligible ? (
    <Notice tone="success" icon="check-circle-outline">
      You qualify with <Strong>{service}</Strong> of service
      {service !== countedService && `, which counts as ${countedService}`}.
    </Notice>
  ) : (
    <Notice tone="warning" icon="alert-outline" title="Not eligible">
      Gratuity needs {formatCount(result.requiredYears, "year")} of service, and this is {service}.
      You qualify if your last day is <Strong>{formatDate(result.eligibilityDate)}</Strong> or
      later.
    </Notice>
  );
}

function FormulaCard({ input, result }: GratuityResultProps): ReactElement {
  const wageNote =
    result.countedWage > input.monthlyWage
      ? `${formatPercent(socialSecurityCode.minWagePercentOfTotalPay)} of your total pay`
      : "Your last basic + DA";
  return (
    <Card title="How it is worked out">
      <ValueRow label="Monthly wage" note={wageNote} value={formatRupees(result.countedWage)} />
      <ValueRow
        label="Years counted"
        note={`Over ${roundUpAfterMonths} months counts as a year`}
        value={String(result.countedYears)}
      />
      <ValueRow
        label={`Wage × ${paidDaysPerYear}/${workingDaysPerMonth} × years`}
        value={formatRupees(result.formulaAmount)}
      />
      {result.isCapped && (
        <ValueRow
          label={`Above the ${formatRupeesBriefly(maxAmount)} legal cap`}
          value={formatRupees(maxAmount - result.formulaAmount)}
        />
      )}
      {!result.isEligible && (
        <ValueRow
          label={`Lost by leaving before ${formatCount(result.requiredYears, "year")}`}
          value={formatRupees(-result.formulaAmount)}
        />
      )}
      <Divider />
      <ValueRow label="Gratuity payable" value={formatRupees(result.finalBalance)} isTotal />
    </Card>
  );
}

function ServiceYearsCard({ input, result }: GratuityResultProps): ReactElement {
  return (
    <YearByYearCard
      yearTitle="Year"
      series={SERIES}
      summary={`Gratuity by year of service at your last wage, reaching ${formatRupees(result.finalBalance)}`}
      amountTitles={["At last wage", "Payable"]}
      years={listServiceYears(input, result).map(({ accruedAmount, payableAmount }, index) => ({
        label: String(index + 1),
        barValues: [accruedAmount - payableAmount, payableAmount],
        amounts: [accruedAmount, payableAmount],
      }))}
    />
  );
}

export function GratuityResultSections({ input, result }: GratuityResultProps): ReactElement {
  return (
    <>
      <EligibilityNotice result={result} />
      <FormulaCard input={input} result={result} />
      <ServiceYearsCard input={input} result={result} />
      <TaxNote>
        Gratuity is tax-free up to {formatRupeesBriefly(maxAmount)} across all your jobs, in both
        regimes.
      </TaxNote>
    </>
  );
}

export function describeGratuity(input: GratuityInput, result: GratuityResult): SchemeDescription {
  return {
    subtitle: `${formatRupeesBriefly(input.monthlyWage)} basic · ${getYear(input.startDate)} to ${getYear(input.leavingDate)}`,
    headlineLabel: "Your gratuity",
    end: result.isEligible
      ? { label: "Due", value: formatDate(result.endDate) }
      : { label: "Eligible from", value: formatDate(result.eligibilityDate) },
    stats: [
      { label: "Service", value: formatPeriod(result.service) },
      { label: "Wage counted", value: formatRupees(result.countedWage) },
    ],
    inputs: [
      { label: "Monthly basic + DA", value: formatRupees(input.monthlyWage) },
      { label: "Joining date", value: formatDate(input.startDate) },
      { label: "Last working day", value: formatDate(input.leavingDate) },
      { label: "Contract", value: input.isFixedTerm ? "Fixed-term" : "Regular" },
    ],
  };
}
