import type { ReactElement } from "react";

import { useToday } from "@/core/services/use-today";
import { getFinancialYear } from "@/domain/calendar/financial-year";
import type { ScheduledDepositInput } from "@/domain/schemes/deposits/deposit-schedule";
import type { SchemeResult } from "@/domain/schemes/scheme-result";
import { Notice } from "@/shared/components/notice";
import { formatPercent } from "@/shared/format/numbers";

import { OpeningBalanceNotice } from "../../components/opening-balance-notice";
import { TaxNote } from "../../components/tax-note";
import type { SchemeResultProps } from "../../scheme-definition";
import { GrowthSections } from "../components/growth-sections";

/** The result sections that PPF and SSY share. */
export function ScheduledSections({
  input,
  result,
}: SchemeResultProps<ScheduledDepositInput, SchemeResult>): ReactElement {
  const hasPastYears = getFinancialYear(input.startDate) < getFinancialYear(useToday());
  return (
    <>
      {hasPastYears && input.passbookBalance === null && (
        <Notice tone="warning" icon="book-open-outline">
          Past years use the same deposit and {formatPercent(input.annualRate)} too. For a closer
          figure, go back and enter your passbook balance.
        </Notice>
      )}
      <OpeningBalanceNotice balance={input.passbookBalance} />
      <GrowthSections result={result} isByFinancialYear />
      <TaxNote>
        Interest and the maturity amount are tax-free. Deposits count towards your 80C limit in the
        old regime.
      </TaxNote>
    </>
  );
}
