import type { ReactElement } from "react";

import type { AdvanceTaxSchedule } from "@/domain/income-tax/advance-tax";
import { Divider } from "@/shared/components/stack";
import { ValueRow } from "@/shared/components/value-row";
import { formatDate } from "@/shared/format/dates";
import { formatPercent, formatRupees } from "@/shared/format/numbers";

import { describeInstalmentStatus } from "../advance-tax-wording";

interface InstalmentRowsProps {
  readonly schedule: AdvanceTaxSchedule;
}

export function InstalmentRows({ schedule }: InstalmentRowsProps): ReactElement {
  const { instalments, interest234B, interest234C, isInterestUpperBound } = schedule;
  const lastInstalment = instalments[instalments.length - 1];
  const interest = interest234B + interest234C;
  return (
    <>
      <Divider />
      {instalments.map((instalment) => (
        <ValueRow
          key={instalment.key}
          label={`${formatPercent(instalment.cumulativePercent)} by ${formatDate(instalment.date)}`}
          note={describeInstalmentStatus(instalment)}
          value={formatRupees(instalment.cumulativeDue)}
          valueColor={instalment.isPast && instalment.amountToPay > 0 ? "danger" : "text"}
        />
      ))}
      <Divider />
      <ValueRow label="Still to pay" value={formatRupees(lastInstalment.amountToPay)} isTotal />
      {interest > 0 && (
        <ValueRow
          label="Plus interest so far"
          note={isInterestUpperBound ? "At most, under 234B and 234C" : "Under 234B and 234C"}
          value={formatRupees(interest)}
        />
      )}
    </>
  );
}
