import type { ReactElement } from "react";

import {
  policyInputSchema,
  type PolicyInput,
  type PolicyResult,
} from "@/domain/schemes/insurance/policy";
import { Card } from "@/shared/components/card";
import { Notice } from "@/shared/components/notice";
import { Strong } from "@/shared/components/text";
import { formatDate } from "@/shared/format/dates";
import { formatRupees } from "@/shared/format/numbers";
import { DateField } from "@/shared/forms/date-field";

import type { SchemeDefinition } from "../scheme-definition";
import { AgeField } from "./age-field";
import { createJoiningAgeSchema, type AgeRange } from "./retirement-form";

export type PolicyValues = Record<keyof PolicyInput, string>;

interface PolicyTerms {
  readonly asOf: string;
  readonly age: AgeRange;
  readonly coverEndAge: number;
  readonly yearlyPremium: number;
}

type PolicyForm = Pick<
  SchemeDefinition<"PMJJB" | "PMSB", PolicyValues, PolicyResult>,
  "formSchema" | "getDefaults" | "formatValues" | "FormFields"
>;

function PolicyFormFields({ terms }: { readonly terms: PolicyTerms }): ReactElement {
  const { age, coverEndAge, yearlyPremium, asOf } = terms;
  return (
    <>
      <Card>
        <AgeField range={age} />
        <DateField name="startDate" label="Start date" />
      </Card>
      <Notice icon="shield-check-outline" title="Who may join">
        Anyone aged {age.min} to {age.max} with a bank or post office account. Cover runs to age{" "}
        {coverEndAge}, at <Strong>{formatRupees(yearlyPremium)} a year</Strong> as of{" "}
        {formatDate(asOf)}.
      </Notice>
    </>
  );
}

/** The form of PMJJBY and PMSBY, which differ only in `terms`. */
export function createPolicyForm(schemeName: string, terms: PolicyTerms): PolicyForm {
  return {
    formSchema: policyInputSchema.extend({ age: createJoiningAgeSchema(schemeName, terms.age) }),
    getDefaults: ({ today }) => ({ age: 30, startDate: today }),
    formatValues: (input) => ({ ...input, age: String(input.age) }),
    FormFields: () => <PolicyFormFields terms={terms} />,
  };
}
