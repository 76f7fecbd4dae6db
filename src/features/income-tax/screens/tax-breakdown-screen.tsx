import { useState, type ReactElement } from "react";

import type { StackScreenProps } from "@/core/navigation/routes";
import { calculateIncomeTax } from "@/domain/income-tax/income-tax";
import { REGIMES } from "@/domain/income-tax/tax-rule-types";
import { getTaxRules } from "@/domain/income-tax/tax-rules";
import { Card } from "@/shared/components/card";
import { Disclaimer } from "@/shared/components/disclaimer";
import { Screen } from "@/shared/components/screen";
import { SegmentedControl } from "@/shared/components/segmented-control";
import { Divider } from "@/shared/components/stack";
import { ValueRow } from "@/shared/components/value-row";
import { formatDate } from "@/shared/format/dates";
import { formatRupees, formatRupeesWithPaise } from "@/shared/format/numbers";

import { listBreakdownSections, type BreakdownSection } from "../wording/breakdown-rows";
import { REGIME_LABELS } from "../wording/labels";

const REGIME_OPTIONS = REGIMES.map((regime) => ({ value: regime, label: REGIME_LABELS[regime] }));

/** Keeps any paise, so that the displayed rows sum to the displayed total. */
function formatExactAmount(amount: number): string {
  return Number.isInteger(amount) ? formatRupees(amount) : formatRupeesWithPaise(amount);
}

function BreakdownCard({ title, rows, total }: BreakdownSection): ReactElement {
  return (
    <Card title={title}>
      {rows.map(({ label, note, amount }) => (
        <ValueRow
          key={label}
          label={label}
          note={note}
          value={formatExactAmount(amount)}
          valueColor={amount < 0 ? "success" : "text"}
        />
      ))}
      <Divider />
      <ValueRow label={total.label} value={formatExactAmount(total.amount)} isTotal />
    </Card>
  );
}

export function TaxBreakdownScreen({ route }: StackScreenProps<"TaxBreakdown">): ReactElement {
  const { input } = route.params;
  const rules = getTaxRules(input.fy);
  const tax = calculateIncomeTax(input);
  const [regime, setRegime] = useState(tax.cheaperRegime);

  return (
    <Screen
      title="How it adds up"
      subtitle={`FY ${input.fy} · rules as of ${formatDate(rules.asOf)}`}
    >
      <SegmentedControl
        label="Regime"
        options={REGIME_OPTIONS}
        value={regime}
        onChange={setRegime}
      />
      {listBreakdownSections(tax.income, tax[regime], rules).map((section) => (
        <BreakdownCard key={section.title} {...section} />
      ))}
      <Disclaimer />
    </Screen>
  );
}
