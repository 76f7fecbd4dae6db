import type { ReactElement } from "react";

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
  return (
    <>
      {input.isExistingAccount && input.passbookBalance === null && (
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
