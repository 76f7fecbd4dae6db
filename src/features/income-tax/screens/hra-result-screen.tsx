import type { ReactElement } from "react";

import { calculateHra, type HraInput, type HraPeriod } from "@/domain/income-tax/hra";
import { getTaxRules } from "@/domain/income-tax/tax-rules";
import { CalculatorResultScreen } from "@/features/accounts";
import { Badge } from "@/shared/components/badge";
import { Hero } from "@/shared/components/hero";
import { Notice } from "@/shared/components/notice";
import { Strong } from "@/shared/components/text";
import type { Figure } from "@/shared/format/figure";
import { formatCount, formatRupees, formatShare } from "@/shared/format/numbers";

import { HraPeriodCard } from "../components/hra/hra-period-card";
import { formatSectionName, OTHER_CITY_LABEL } from "../wording/labels";

function describePeriod(period: HraPeriod): Figure {
  return {
    label: `${period.city ?? OTHER_CITY_LABEL}, ${formatCount(period.monthCount, "month")}`,
    value: `basic + DA ${formatRupees(period.monthlyBasicPlusDa)}, HRA ${formatRupees(period.monthlyHra)} and rent ${formatRupees(period.monthlyRent)} a month`,
  };
}

export function HraResultScreen({ input }: { readonly input: HraInput }): ReactElement {
  const rules = getTaxRules(input.fy);
  const { periods, exemption, hraReceived, taxableHra } = calculateHra(input);
  const headline = { label: "Tax-free HRA", value: formatRupees(exemption) };
  const stats = [
    { label: "Total HRA", value: formatRupees(hraReceived) },
    { label: "Taxable HRA", value: formatRupees(taxableHra) },
    { label: "Tax-free share", value: formatShare(exemption, hraReceived) },
  ];

  return (
    <CalculatorResultScreen
      calculation={{ type: "HRA", input }}
      description={{
        title: "Your HRA",
        subtitle: `FY ${input.fy}`,
        suggestedName: `HRA ${input.fy}`,
        inputs: [
          { label: "Financial year", value: input.fy },
          ...input.periods.map(describePeriod),
        ],
        figures: [headline, ...stats],
      }}
      hero={
        <Hero
          {...headline}
          stats={stats}
          trailing={<Badge tone="hero" label="Old regime only" />}
        />
      }
    >
      <Notice icon="home-city-outline">
        Your rent takes <Strong>{formatRupees(exemption)}</Strong> off your taxable salary, under{" "}
        {formatSectionName("hra", rules)}. The new regime taxes all of your HRA.
      </Notice>
      {periods.map((result, index) => (
        <HraPeriodCard
          key={index}
          title={periods.length > 1 ? `Period ${index + 1}` : "Three limits"}
          result={result}
          rule={rules.hra}
        />
      ))}
    </CalculatorResultScreen>
  );
}
