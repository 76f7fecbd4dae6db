import type { ReactElement } from "react";

import type { SchemeResult } from "@/domain/schemes/scheme-result";

import { GrowthCard } from "../../components/growth-card";
import { DEPOSIT_TERMS } from "../../components/growth-terms";
import { SplitCard } from "../../components/split-card";

interface GrowthSectionsProps {
  readonly result: SchemeResult;
  readonly isByFinancialYear?: boolean;
}

/** The charts and table of a deposit that keeps its interest until the end. */
export function GrowthSections({ result, isByFinancialYear }: GrowthSectionsProps): ReactElement {
  return (
    <>
      <SplitCard result={result} terms={DEPOSIT_TERMS} />
      <GrowthCard
        ledger={result.ledger}
        terms={DEPOSIT_TERMS}
        isByFinancialYear={isByFinancialYear}
      />
    </>
  );
}
