import type { ReactElement } from "react";

import type { SchemeResult } from "@/domain/schemes/scheme-result";

import { GrowthCard } from "../../components/growth-card";
import { DEPOSIT_GROWTH_LABELS } from "../../components/growth-labels";
import { SplitCard } from "../../components/split-card";

interface GrowthSectionsProps {
  readonly result: SchemeResult;
  readonly isByFinancialYear?: boolean;
}

/** The charts and table of a deposit that keeps its interest until the end. */
export function GrowthSections({ result, isByFinancialYear }: GrowthSectionsProps): ReactElement {
  return (
    <>
      <SplitCard result={result} labels={DEPOSIT_GROWTH_LABELS} />
      <GrowthCard
        ledger={result.ledger}
        labels={DEPOSIT_GROWTH_LABELS}
        isByFinancialYear={isByFinancialYear}
      />
    </>
  );
}
