import type { ReactElement } from "react";

import type { LumpsumInput } from "@/domain/schemes/funds/lumpsum";
import type { SipInput } from "@/domain/schemes/funds/sip";
import type { SchemeResult } from "@/domain/schemes/scheme-result";

import { GrowthCard } from "../components/growth-card";
import { FUND_GROWTH_LABELS } from "../components/growth-labels";
import { OpeningBalanceNotice } from "../components/opening-balance-notice";
import { SplitCard } from "../components/split-card";
import type { SchemeResultProps } from "../scheme-definition";
import { EquityTaxNote, PresentValueNotice } from "./fund-notices";

/** The sections that SIP and lump sum results share. */
export function FundGrowthSections({
  input,
  result,
}: SchemeResultProps<SipInput | LumpsumInput, SchemeResult>): ReactElement {
  return (
    <>
      <OpeningBalanceNotice balance={input.passbookBalance} />
      <SplitCard result={result} labels={FUND_GROWTH_LABELS} />
      <GrowthCard ledger={result.ledger} labels={FUND_GROWTH_LABELS} />
      <PresentValueNotice result={result} inflationRate={input.inflationRate} />
      <EquityTaxNote intro="Gains are taxed when you sell." />
    </>
  );
}
