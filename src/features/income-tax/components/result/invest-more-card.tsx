import type { ReactElement } from "react";

import { useStackNavigation } from "@/core/navigation/routes";
import { useToday } from "@/core/services/use-today";
import type { CalculatorType } from "@/domain/calculator-type";
import { countDaysBetween, type IsoDate } from "@/domain/calendar/dates";
import type { DeductionUsage } from "@/domain/income-tax/invest-more";
import type { TaxRules } from "@/domain/income-tax/tax-rule-types";
import { getTaxRules } from "@/domain/income-tax/tax-rules";
import { Badge } from "@/shared/components/badge";
import { Card } from "@/shared/components/card";
import { LinkButton } from "@/shared/components/link-button";
import { ProgressBar } from "@/shared/components/progress-bar";
import { Column, Divider, Row, SpreadRow } from "@/shared/components/stack";
import { Strong, Text } from "@/shared/components/text";
import { ValueRow } from "@/shared/components/value-row";
import { formatDayAndMonth } from "@/shared/format/dates";
import { formatCount, formatRupees } from "@/shared/format/numbers";

import { InvestMoreNotice } from "./invest-more-notice";
import type { TaxResultProps } from "./tax-result-props";
import { DEDUCTION_LABELS } from "../../wording/labels";
import { Footnote } from "../footnote";

const SECTION_DETAILS: Record<
  DeductionUsage["key"],
  { readonly label: string; readonly calculatorTypes: readonly CalculatorType[] }
> = {
  c80C: { label: "PPF, ELSS, EPF", calculatorTypes: ["PPF", "ELSS"] },
  d80D: { label: DEDUCTION_LABELS.d80D, calculatorTypes: [] },
  d80DParents: { label: DEDUCTION_LABELS.d80DParents, calculatorTypes: [] },
  nps80CCD1B: { label: "NPS", calculatorTypes: ["NPS"] },
};

function CalculatorLinks({ section }: { readonly section: DeductionUsage }): ReactElement {
  const navigation = useStackNavigation();
  return (
    <Row columnGap="$4" rowGap="$2" flexWrap="wrap" flexShrink={1}>
      {SECTION_DETAILS[section.key].calculatorTypes.map((type) => (
        <LinkButton
          key={type}
          label={`Try ${type}`}
          trailingIcon="chevron-right"
          isSmall
          onPress={() => navigation.push("CalculatorForm", { type, yearlyAmount: section.unused })}
        />
      ))}
    </Row>
  );
}

interface DeductionUsageRowProps {
  readonly section: DeductionUsage;
  readonly rules: TaxRules;
  readonly canInvest: boolean;
}

function DeductionUsageRow({ section, rules, canInvest }: DeductionUsageRowProps): ReactElement {
  const { key, cap, used, unused } = section;
  const { name, newName } = rules.sections[key];
  const { label } = SECTION_DETAILS[key];
  return (
    <Column gap="$1">
      <SpreadRow>
        <Text variant="small" color="$textMuted" flexShrink={1}>
          <Strong color="$text">{name}</Strong> {label}
        </Text>
        <Text variant="small" weight="semibold" color={unused > 0 ? "$text" : "$success"}>
          {unused > 0 ? `${formatRupees(unused)} left` : "Full"}
        </Text>
      </SpreadRow>
      <ProgressBar label={`${name} ${label}: limit used`} fraction={used / cap} />
      <SpreadRow>
        {newName !== null && <Footnote>Now {newName}</Footnote>}
        {canInvest && unused > 0 && <CalculatorLinks section={section} />}
      </SpreadRow>
    </Column>
  );
}

function LastDateBadge({ lastDate }: { readonly lastDate: IsoDate }): ReactElement {
  const dayCount = countDaysBetween(useToday(), lastDate);
  const countdown = dayCount === 0 ? "today" : formatCount(dayCount, "day");
  return <Badge tone="warning" label={`By ${formatDayAndMonth(lastDate)} · ${countdown}`} />;
}

export function InvestMoreCard({ input, plan }: TaxResultProps): ReactElement {
  const { sections, oldRegimeSaving, breakEvenDeduction, lastDate, hasYearEnded } = plan.investMore;
  const rules = getTaxRules(input.fy);
  return (
    <Card title="Invest more" trailing={!hasYearEnded && <LastDateBadge lastDate={lastDate} />}>
      <InvestMoreNotice plan={plan} />
      {sections.map((section) => (
        <DeductionUsageRow
          key={section.key}
          section={section}
          rules={rules}
          canInvest={!hasYearEnded}
        />
      ))}
      <Divider />
      <ValueRow label="Old regime tax saved if filled" value={formatRupees(oldRegimeSaving)} />
      {breakEvenDeduction !== null && (
        <ValueRow
          label="Extra deductions needed"
          note="For the old regime to cost less"
          value={formatRupees(breakEvenDeduction)}
        />
      )}
    </Card>
  );
}
