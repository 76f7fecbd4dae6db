import type { ReactElement } from "react";

import { calculatePmsb, PMSB_RULES, type PmsbResult } from "@/domain/schemes/insurance/pmsb";
import { ValueRow } from "@/shared/components/value-row";
import { formatRupees } from "@/shared/format/numbers";

import { TaxNote } from "../components/tax-note";
import type { SchemeDefinition } from "../scheme-definition";
import { createPolicyForm, type PolicyValues } from "./policy-form";
import { describePolicy, PolicySections } from "./policy-result";

function PmsbResultSections({ result }: { readonly result: PmsbResult }): ReactElement {
  return (
    <>
      <PolicySections result={result}>
        <ValueRow label="Death in an accident" value={formatRupees(result.deathCover)} />
        <ValueRow
          label="Total disability"
          note="Such as losing both eyes or hands"
          value={formatRupees(result.totalDisabilityCover)}
        />
        <ValueRow
          label="Partial disability"
          note="Losing one eye, hand or foot"
          value={formatRupees(result.partialDisabilityCover)}
        />
      </PolicySections>
      <TaxNote>
        A premium of {formatRupees(result.yearlyPremium)} a year makes no real difference to your
        tax.
      </TaxNote>
    </>
  );
}

export const pmsbDefinition: SchemeDefinition<"PMSB", PolicyValues, PmsbResult> = {
  type: "PMSB",
  ...createPolicyForm("PMSBY", PMSB_RULES),
  calculate: calculatePmsb,
  describeResult: (input, result) => describePolicy(input, result, "Accident cover"),
  ResultSections: PmsbResultSections,
};
