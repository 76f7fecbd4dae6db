import { z } from "zod";

import { isoDateSchema, type IsoDate } from "@/domain/calendar/dates";
import { getFinancialYearStart } from "@/domain/calendar/financial-year";
import { spreadYearlySalary } from "@/domain/income-tax/salary";
import { getDefaultTdsMonthOffset, isTdsMonthAmbiguous } from "@/domain/income-tax/salary-tds";
import { taxInputSchema, type TaxInput } from "@/domain/income-tax/tax-input";
import { formatDate } from "@/shared/format/dates";
import { amountOrZeroSchema, nullableAmountSchema } from "@/shared/forms/field-schemas";
import type { FormSchema } from "@/shared/forms/form-schema";

import { hraPeriodsFormSchema } from "./hra-form";

const fieldsSchema = taxInputSchema
  .extend({
    monthlySalary: z.array(nullableAmountSchema),
    yearlySalary: nullableAmountSchema,
    oneTimePay: z.array(z.object({ monthOffset: z.int(), amount: nullableAmountSchema })),
    savingsInterest: amountOrZeroSchema,
    depositInterest: amountOrZeroSchema,
    dividends: amountOrZeroSchema,
    equityGains: z.record(taxInputSchema.shape.equityGains.keyof(), amountOrZeroSchema),
    otherIncome: amountOrZeroSchema,
    oldDeductions: z.record(taxInputSchema.shape.oldDeductions.keyof(), amountOrZeroSchema),
    hraPeriods: hraPeriodsFormSchema,
    employerNps: amountOrZeroSchema,
    basicPlusDa: nullableAmountSchema,
    taxPaid: z.object({
      salaryTds: nullableAmountSchema,
      /** Null follows today's date and the selected year. */
      tdsMonthOffset: z.int().nullable(),
      otherTds: nullableAmountSchema,
      advanceTax: z.array(z.object({ date: isoDateSchema, amount: nullableAmountSchema })),
    }),
  })
  .superRefine(({ fy, taxPaid }, context) => {
    const yearStart = getFinancialYearStart(fy);
    taxPaid.advanceTax.forEach(({ date }, index) => {
      if (date < yearStart) {
        context.addIssue({
          code: "custom",
          path: ["taxPaid", "advanceTax", index, "date"],
          message: `Choose a payment date from ${formatDate(yearStart)}`,
        });
      }
    });
  });

export type TaxFormValues = z.input<typeof fieldsSchema>;

/** A hidden field keeps its text in the form, but is neither validated nor counted. */
function clearHiddenFields(values: TaxFormValues): TaxFormValues {
  const { monthlySalary, oldDeductions } = values;
  const isByMonth = values.salaryEntryMode === "BY_MONTH";
  return {
    ...values,
    monthlySalary: isByMonth ? monthlySalary : monthlySalary.map(() => ""),
    yearlySalary: isByMonth ? "" : values.yearlySalary,
    basicPlusDa: values.employerNps === "" ? "" : values.basicPlusDa,
    oldDeductions: {
      ...oldDeductions,
      hra: values.hraPeriods.length > 0 ? "" : oldDeductions.hra,
      d80DParents: values.insuredParents === "NONE" ? "" : oldDeductions.d80DParents,
    },
  };
}

function hasAmount<Entry extends { amount: number | null }>(
  entry: Entry,
): entry is Entry & { amount: number } {
  return entry.amount !== null;
}

function isTdsMonthKnown({ fy, taxPaid }: z.output<typeof fieldsSchema>, today: IsoDate): boolean {
  return (
    taxPaid.salaryTds === null || taxPaid.tdsMonthOffset !== null || !isTdsMonthAmbiguous(fy, today)
  );
}

function buildTaxInput(
  { yearlySalary, taxPaid, ...fields }: z.output<typeof fieldsSchema>,
  today: IsoDate,
): TaxInput {
  const throughMonthOffset = taxPaid.tdsMonthOffset ?? getDefaultTdsMonthOffset(fields.fy, today);
  return {
    ...fields,
    monthlySalary: yearlySalary === null ? fields.monthlySalary : spreadYearlySalary(yearlySalary),
    oneTimePay: fields.oneTimePay.filter(hasAmount),
    taxPaid: {
      salaryTds:
        taxPaid.salaryTds === null ? null : { amount: taxPaid.salaryTds, throughMonthOffset },
      otherTds: taxPaid.otherTds,
      advanceTax: taxPaid.advanceTax.filter(hasAmount),
    },
  };
}

export function createTaxFormSchema(today: IsoDate): FormSchema<TaxFormValues, TaxInput> {
  return z
    .transform(clearHiddenFields)
    .pipe(
      fieldsSchema.refine((fields) => isTdsMonthKnown(fields, today), {
        path: ["taxPaid", "tdsMonthOffset"],
        error: "Choose the last payslip that this TDS includes",
      }),
    )
    .transform((fields) => buildTaxInput(fields, today));
}
