import type { ReactElement } from "react";

import type { AdvanceTaxSchedule } from "@/domain/income-tax/advance-tax";
import type { TaxRules } from "@/domain/income-tax/tax-rule-types";
import { getTaxRules } from "@/domain/income-tax/tax-rules";
import { Card } from "@/shared/components/card";
import { Notice } from "@/shared/components/notice";
import { Divider } from "@/shared/components/stack";
import { Table } from "@/shared/components/table/table";
import { Strong } from "@/shared/components/text";
import { ValueRow } from "@/shared/components/value-row";
import { formatDate, formatDayAndMonth } from "@/shared/format/dates";
import { formatPercent, formatRupees } from "@/shared/format/numbers";

import type { TaxResultProps } from "./tax-result-props";
import { formatSectionName } from "../../wording/labels";
import { Footnote } from "../footnote";

const COLUMNS = ["By", "Total due", "Total paid"];

function NextPaymentNotice({ instalments }: Pick<AdvanceTaxSchedule, "instalments">): ReactElement {
  const unpaidInstalments = instalments.filter(({ amountToPay }) => amountToPay > 0);
  const overdue = unpaidInstalments.filter(({ isPast }) => isPast).at(-1);
  const upcoming = unpaidInstalments.find(({ isPast }) => !isPast);

  if (overdue) {
    return (
      <Notice tone="warning" icon="calendar-alert-outline">
        <Strong>{formatRupees(overdue.amountToPay)}</Strong> is overdue.{" "}
        {upcoming
          ? `Pay it now, and ${formatRupees(upcoming.amountToPay - overdue.amountToPay)} more by ${formatDate(upcoming.date)}.`
          : "Pay it now, with the interest below."}
      </Notice>
    );
  }
  return upcoming ? (
    <Notice icon="calendar-clock-outline">
      Pay <Strong>{formatRupees(upcoming.amountToPay)}</Strong> by {formatDate(upcoming.date)}.
    </Notice>
  ) : (
    <Notice tone="success" icon="check-circle-outline">
      You have paid all of it.
    </Notice>
  );
}

interface ScheduleCardProps {
  readonly schedule: AdvanceTaxSchedule;
  readonly rules: TaxRules;
}

function ScheduleCard({ schedule, rules }: ScheduleCardProps): ReactElement {
  const rows = schedule.instalments.map(
    ({ date, cumulativePercent, cumulativeDue, paidOnTime }) => ({
      cells: [
        `${formatDayAndMonth(date)} · ${formatPercent(cumulativePercent)}`,
        formatRupees(cumulativeDue),
        formatRupees(paidOnTime),
      ],
    }),
  );
  return (
    <Card title="Advance tax">
      <NextPaymentNotice instalments={schedule.instalments} />
      <ValueRow label="Tax that TDS doesn’t cover" value={formatRupees(schedule.liability)} />
      <Table columns={COLUMNS} rows={rows} />
      <Divider marginTop={-12} />
      <ValueRow
        label="Interest on late instalments"
        note={formatSectionName("interest234C", rules)}
        value={formatRupees(schedule.interest234C)}
      />
      <ValueRow
        label="Interest after 31 March"
        note={formatSectionName("interest234B", rules)}
        value={formatRupees(schedule.interest234B)}
      />
      <Footnote>
        Interest is estimated up to today, and comes on top of your tax.
        {schedule.isInterestUpperBound &&
          " It can be lower if your gains or dividends came late in the year."}
      </Footnote>
    </Card>
  );
}

export function AdvanceTaxCard({
  input,
  plan: { advanceTax },
}: TaxResultProps): ReactElement | null {
  const rules = getTaxRules(input.fy);
  if (advanceTax.status === "TAX_PAID_UNKNOWN") {
    return null;
  }
  if (advanceTax.status === "LIABLE") {
    return <ScheduleCard schedule={advanceTax} rules={rules} />;
  }
  return (
    <Notice tone="success" icon="check-circle-outline" title="No advance tax is due">
      {advanceTax.status === "SENIOR_EXEMPT"
        ? "From age 60, you pay any balance when you file your return."
        : `TDS leaves less than ${formatRupees(rules.advanceTax.threshold)} unpaid, so there is no interest either.`}
    </Notice>
  );
}
