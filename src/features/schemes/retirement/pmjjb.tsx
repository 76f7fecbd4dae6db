import type { ReactElement } from "react";

import { calculatePmjjb, PMJJB_RULES, type PmjjbResult } from "@/domain/schemes/insurance/pmjjb";
import { ValueRow } from "@/shared/components/value-row";
import { formatDate } from "@/shared/format/dates";
import { formatRupees } from "@/shared/format/numbers";

import { TaxNote } from "../components/tax-note";
import type { SchemeDefinition } from "../scheme-definition";
import { createPolicyForm, type PolicyValues } from "./policy-form";
import { describePolicy, PolicySections } from "./policy-result";

function PmjjbResultSections({ result }: { readonly result: PmjjbResult }): ReactElement {
  const cover = formatRupees(result.deathCover);
  return (
    <>
      <PolicySections result={result}>
        <ValueRow label="Death in an accident" note="From the first day" value={cover} />
        <ValueRow
          label="Death from any other cause"
          note={`From ${formatDate(result.fullCoverDate)}`}
          value={cover}
        />
      </PolicySections>
      <TaxNote>
        The premium counts under 80C in the old regime. A claim is tax-free for your nominee.
      </TaxNote>
    </>
  );
}

export const pmjjbDefinition: SchemeDefinition<"PMJJB", PolicyValues, PmjjbResult> = {
  type: "PMJJB",
  ...createPolicyForm("PMJJBY", PMJJB_RULES),
  calculate: calculatePmjjb,
  describeResult: (input, result) => describePolicy(input, result, "Life cover"),
  ResultSections: PmjjbResultSections,
};
