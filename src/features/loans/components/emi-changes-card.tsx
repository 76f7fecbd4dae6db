import type { ReactElement } from "react";

import { Card } from "@/shared/components/card";
import { IconTile } from "@/shared/components/icon-tile";
import { Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { usePagination } from "@/shared/components/use-pagination";
import { formatRupees } from "@/shared/format/numbers";

import { formatLoanMonth } from "../loan-month";
import type { LoanResultProps } from "./loan-result-props";
import { PAGE_SIZES, PaginationLinks } from "./pagination-links";

const TILE_SIZE = 28;

/** Each change after the first EMI. Renders nothing if the EMI never changes. */
export function EmiChangesCard({ input, result }: LoanResultProps): ReactElement | null {
  const pagination = usePagination(PAGE_SIZES);
  const { emiChanges } = result;
  if (emiChanges.length === 0) {
    return null;
  }
  return (
    <Card title="Your EMI becomes">
      {emiChanges.slice(0, pagination.rowLimit).map(({ month, emi }, index) => {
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
      {emiChanges.length > PAGE_SIZES.firstPageSize && (
        <PaginationLinks
          rowNoun="EMI changes"
          rowCount={emiChanges.length}
          pagination={pagination}
        />
      )}
    </Card>
  );
}
