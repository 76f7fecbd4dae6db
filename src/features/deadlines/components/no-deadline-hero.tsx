import type { ReactElement } from "react";

import { useToday } from "@/core/services/use-today";
import type { FinancialYear } from "@/domain/calendar/financial-year";
import { listUpcomingDeadlines } from "@/domain/income-tax/deadlines";
import { getDefaultTaxYear } from "@/domain/income-tax/tax-rules";
import { Hero } from "@/shared/components/hero";
import { LinkButton } from "@/shared/components/link-button";
import { Row } from "@/shared/components/stack";

interface NoDeadlineHeroProps {
  readonly selectedYear: FinancialYear;
  readonly onSelectYear: (fy: FinancialYear) => void;
}

export function NoDeadlineHero({ selectedYear, onSelectYear }: NoDeadlineHeroProps): ReactElement {
  const today = useToday();
  const defaultYear = getDefaultTaxYear(today).fy;
  return (
    <Hero
      label={`FY ${selectedYear}`}
      value="No dates ahead"
      caption="Every deadline listed for this year has passed."
    >
      {listUpcomingDeadlines(today).length > 0 && (
        <Row>
          <LinkButton
            label={`See FY ${defaultYear}`}
            color="onHeroAccent"
            trailingIcon="chevron-right"
            isSmall
            onPress={() => onSelectYear(defaultYear)}
          />
        </Row>
      )}
    </Hero>
  );
}
