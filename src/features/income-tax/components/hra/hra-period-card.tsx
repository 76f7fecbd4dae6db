import type { ReactElement } from "react";

import type { HraLimitKey, HraPeriodResult } from "@/domain/income-tax/hra";
import type { HraRule } from "@/domain/income-tax/tax-rule-types";
import { Badge } from "@/shared/components/badge";
import { Card } from "@/shared/components/card";
import { ProgressBar } from "@/shared/components/progress-bar";
import { Column, Divider } from "@/shared/components/stack";
import { ValueRow } from "@/shared/components/value-row";
import { formatCount, formatPercent, formatRupees } from "@/shared/format/numbers";

import { OTHER_CITY_LABEL } from "../../wording/labels";

interface HraPeriodCardProps {
  readonly title: string;
  readonly result: HraPeriodResult;
  readonly rule: HraRule;
}

export function HraPeriodCard({ title, result, rule }: HraPeriodCardProps): ReactElement {
  const { period, limits, appliedLimit, salaryPercent, exemption } = result;
  const highestLimit = Math.max(1, ...Object.values(limits));
  const rows: { key: HraLimitKey; label: string }[] = [
    { key: "hraReceived", label: "HRA received" },
    {
      key: "excessRent",
      label: `Rent above ${formatPercent(rule.rentThresholdPercent)} of basic + DA`,
    },
    { key: "salaryShare", label: `${formatPercent(salaryPercent)} of basic + DA` },
  ];
  return (
    <Card
      title={title}
      trailing={
        <Badge
          label={`${period.city ?? OTHER_CITY_LABEL} · ${formatCount(period.monthCount, "month")}`}
        />
      }
    >
      {rows.map(({ key, label }) => (
        <Column key={key} gap="$1">
          <ValueRow
            label={label}
            value={formatRupees(limits[key])}
            valueColor={key === appliedLimit ? "success" : "text"}
          />
          <ProgressBar
            label={`${title}: ${label}`}
            fraction={limits[key] / highestLimit}
            color={key === appliedLimit ? "chartGain" : "chartPrincipal"}
          />
        </Column>
      ))}
      <Divider />
      <ValueRow label="The lowest is tax-free" value={formatRupees(exemption)} isTotal />
    </Card>
  );
}
