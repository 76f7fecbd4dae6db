import { calculateFd, type FdResult } from "@/domain/schemes/deposits/fd";

import { describeFd } from "./describe-fd";
import { fdFormSchema, formatFdValues, type FdValues } from "./fd-form";
import { FdFormFields } from "./fd-form-fields";
import { FdResultSections } from "./fd-result";
import type { SchemeDefinition } from "../../scheme-definition";

export const fdDefinition: SchemeDefinition<"FD", FdValues, FdResult> = {
  type: "FD",
  formSchema: fdFormSchema,
  getDefaults: ({ today, getRate }) => ({
    provider: "BANK",
    principal: 100_000,
    annualRate: getRate("BANK_FD"),
    tenureYears: 5,
    tenureMonths: 0,
    tenureDays: 0,
    compounding: "quarterly",
    payout: "cumulative",
    isTaxSaver: false,
    startDate: today,
  }),
  formatValues: formatFdValues,
  calculate: calculateFd,
  describeResult: describeFd,
  FormFields: FdFormFields,
  ResultSections: FdResultSections,
};
