import type { ReactElement } from "react";

import type { LumpsumInput } from "@/domain/schemes/funds/lumpsum";
import type { SipInput } from "@/domain/schemes/funds/sip";
import type { SchemeResult } from "@/domain/schemes/scheme-result";

import { GrowthCard } from "../components/growth-card";
import { FUND_TERMS } from "../components/growth-terms";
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
      <SplitCard result={result} terms={FUND_TERMS} />
      <GrowthCard ledger={result.ledger} terms={FUND_TERMS} />
      <PresentValueNotice result={result} inflationRate={input.inflationRate} />
      <EquityTaxNote intro="Gains are taxed when you sell." />
    </>
  );
}
