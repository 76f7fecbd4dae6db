import type { ReactElement } from "react";

import { DEPOSIT_RULES } from "@/domain/schemes/deposits/deposit-rules";
import {
  calculateAnnualYield,
  hasSimpleInterest,
  isTaxSaverFd,
  type FdInput,
  type FdResult,
} from "@/domain/schemes/deposits/fd";
import { Notice } from "@/shared/components/notice";
import { Strong } from "@/shared/components/text";
import { formatPercent, formatRupees } from "@/shared/format/numbers";

import type { SchemeResultProps } from "../../scheme-definition";
import { GrowthSections } from "../components/growth-sections";
import { PayoutSections } from "../components/payout-sections";
import { SlabTaxNote } from "../components/slab-tax-note";

type FdResultProps = SchemeResultProps<FdInput, FdResult>;

function MethodNotice({ input, result }: FdResultProps): ReactElement {
  if (result.periodicPayout) {
    return (
      <Notice icon="cash-clock">
        The interest is paid out, not reinvested, so{" "}
        <Strong>{formatRupees(input.principal)}</Strong> comes back at maturity.
        {result.periodicPayout.intervalMonths === 1 &&
          " Banks pay slightly less monthly than quarterly, since you get it sooner."}
      </Notice>
    );
  }
  if (hasSimpleInterest(input)) {
    return (
      <Notice>
        Under {DEPOSIT_RULES.fd.bank.minCompoundingMonths} months, banks pay{" "}
        <Strong>simple interest</Strong> at maturity.
      </Notice>
    );
  }
  return (
    <Notice icon="trending-up">
      Compounded {input.compounding}, your deposit grows by{" "}
      <Strong>{formatPercent(calculateAnnualYield(input), 2)}</Strong> a year and is paid at
      maturity.
    </Notice>
  );
}

export function FdResultSections({ input, result }: FdResultProps): ReactElement {
  return (
    <>
      <MethodNotice input={input} result={result} />
      {result.periodicPayout ? (
        <PayoutSections result={result} />
      ) : (
        <GrowthSections result={result} />
      )}
      <SlabTaxNote isDeductible={isTaxSaverFd(input)} />
    </>
  );
}
