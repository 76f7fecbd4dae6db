import type { ReactElement } from "react";

import { Card } from "@/shared/components/card";
import { Table } from "@/shared/components/table/table";
import { Text } from "@/shared/components/text";
import { formatMonth } from "@/shared/format/dates";
import { formatCount, formatRupees } from "@/shared/format/numbers";

import { describeInterestSplit } from "../loan-effect";
import type { LoanResultProps } from "./loan-result-props";

const COLUMNS = ["Loan", "Original", "Revised"];

/** The loan as it was taken beside the loan after its events. Renders nothing without events. */
export function LoanComparisonCard({ input, result }: LoanResultProps): ReactElement | null {
  if (input.prepayments.length === 0 && input.rateChanges.length === 0) {
    return null;
  }
  const endMonths = [result.originalEndMonth, result.revisedEndMonth];
  const monthCounts = [input.tenureMonths, result.totalMonths];
  const interestTotals = [result.originalInterest, result.totalInterest];
  const interestSplit = describeInterestSplit(result);
  return (
    <Card title="What changes">
      <Table
        columns={COLUMNS}
        rows={[
          { cells: ["End date", ...endMonths.map(formatMonth)] },
          { cells: ["Tenure", ...monthCounts.map((count) => formatCount(count, "month"))] },
          { cells: ["Interest", ...interestTotals.map(formatRupees)] },
        ]}
      />
      {interestSplit !== null && (
        <Text variant="caption" color="$textMuted">
          {interestSplit}
        </Text>
      )}
    </Card>
  );
}
