import { useState, type ReactElement } from "react";

import { Card } from "@/shared/components/card";
import { IconTile } from "@/shared/components/icon-tile";
import { Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { formatRupees } from "@/shared/format/numbers";

import { formatLoanMonth } from "../loan-month";
import type { LoanResultProps } from "./loan-result-props";
import { INITIAL_ROW_LIMIT, RowLimitLinks } from "./row-limit-links";

const TILE_SIZE = 28;

/** Each change after the first EMI. Renders nothing if the EMI never changes. */
export function EmiChangesCard({ input, result }: LoanResultProps): ReactElement | null {
  const [rowLimit, setRowLimit] = useState(INITIAL_ROW_LIMIT);
  const { emiChanges } = result;
  if (emiChanges.length === 0) {
    return null;
  }
  return (
    <Card title="Your EMI becomes">
      {emiChanges.slice(0, rowLimit).map(({ month, emi }, index) => {
        const isRise = emi > (index === 0 ? result.emi : emiChanges[index - 1].emi);
        return (
          <Row key={month} gap="$3">
            <IconTile
              icon={isRise ? "arrow-up" : "arrow-down"}
              tone={isRise ? "warning" : "success"}
              size={TILE_SIZE}
            />
            <Text variant="small" color="$textMuted" lineHeight="$body" flex={1}>
              <Text weight="semibold">{formatRupees(emi)}</Text> from{" "}
              {formatLoanMonth(input.startMonth, month)}
            </Text>
          </Row>
        );
      })}
      {emiChanges.length > INITIAL_ROW_LIMIT && (
        <RowLimitLinks
          rowNoun="EMI changes"
          rowCount={emiChanges.length}
          rowLimit={rowLimit}
          onChange={setRowLimit}
        />
      )}
    </Card>
  );
}
