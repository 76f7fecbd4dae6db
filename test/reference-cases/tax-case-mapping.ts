import { z } from "zod";

import { addMonths } from "@/domain/calendar/dates";
import { getFinancialYearEnd } from "@/domain/calendar/financial-year";
import { listDeadlines } from "@/domain/income-tax/deadlines";
import { calculateHra } from "@/domain/income-tax/hra";
import { calculateIncomeTax } from "@/domain/income-tax/income-tax";
import { calculateTaxPlan } from "@/domain/income-tax/tax-plan";

import { buildTaxInput } from "./tax-input-builder";

const NO_SALARY_TDS = { amount: 0, throughMonthOffset: 11 };

const amountSchema = z.number().default(0);

// The schemas are strict, so that an input key without a mapping fails its case.
const hraCaseSchema = z.strictObject({
  basicPlusDa: amountSchema,
  hraReceived: amountSchema,
  rentPaid: amountSchema,
  city: z.string().optional(),
  isMetro: z.boolean().optional(),
});

const incomeTaxCaseSchema = z.strictObject({
  ...hraCaseSchema.shape,
  grossSalary: amountSchema,
  taxableIncome: amountSchema,
  otherIncome: amountSchema,
  stcg111A: amountSchema,
  ltcg112A: amountSchema,
  homeLoanInterest: amountSchema,
  professionalTax: amountSchema,
  section80C: amountSchema,
  section80CCD1B: amountSchema,
  section80DSelf: amountSchema,
  section80DParents: amountSchema,
  parentsAreSenior: z.boolean().optional(),
});

const interest234BCaseSchema = z.strictObject({
  taxDueAfterTds: z.number(),
  advanceTaxPaid: z.number(),
  monthCount: z.int(),
});

const interest234CCaseSchema = z.strictObject({
  taxDueAfterTds: z.number(),
  cumulativeAdvanceTaxPaid: z.array(z.number()),
});

/** A named city takes precedence over `isMetro`, so the case also checks the year's city list. */
function buildHraPeriod({ basicPlusDa, hraReceived, rentPaid, city, isMetro }) {
  return {
    monthCount: 12,
    monthlyBasicPlusDa: basicPlusDa / 12,
    monthlyHra: hraReceived / 12,
    monthlyRent: rentPaid / 12,
    city: city ?? (isMetro ? "Delhi" : null),
  };
}

function runHraCase({ fy, input }) {
  const periods = [buildHraPeriod(hraCaseSchema.parse(input))];
  return { hraExemption: calculateHra({ fy, periods }).exemption };
}

function runIncomeTaxCase({ fy, ageBand, regime, input }) {
  const values = incomeTaxCaseSchema.parse(input);
  const taxInput = buildTaxInput({
    fy,
    ageBand,
    yearlySalary: values.grossSalary,
    otherIncome: values.taxableIncome + values.otherIncome,
    equityGains: { shortTerm: values.stcg111A, longTerm: values.ltcg112A },
    oldDeductions: {
      c80C: values.section80C,
      nps80CCD1B: values.section80CCD1B,
      d80D: values.section80DSelf,
      d80DParents: values.section80DParents,
      homeLoanInterest: values.homeLoanInterest,
      professionalTax: values.professionalTax,
    },
    hraPeriods: [buildHraPeriod(values)],
    insuredParents: values.parentsAreSenior ? "SENIOR" : "BELOW_60",
    currentRegime: regime,
    taxPaid: { salaryTds: NO_SALARY_TDS },
  });
  const plan = calculateTaxPlan(taxInput, getFinancialYearEnd(fy));
  const tax = plan.tax[regime];
  return {
    hraExemption: tax.deductions.find((line) => line.key === "hra")?.counted ?? 0,
    taxableIncome: tax.taxableIncome,
    slabTax: tax.slabTax,
    specialRateTax: tax.gainsTax,
    rebate: tax.rebate,
    surchargeBeforeRelief: tax.surchargeBeforeRelief,
    surchargeMarginalRelief: tax.surchargeRelief,
    surcharge: tax.surcharge,
    cess: tax.cess,
    taxBeforeCess: tax.totalTax - tax.cess,
    taxAfterCess: tax.totalTax,
    taxAfterCessRoundedTo10: plan.balance.amountToPay,
  };
}

/** Uses a large income, with TDS that leaves exactly `taxDueAfterTds` of its tax. */
function calculateCaseAdvanceTax({ fy, ageBand }, taxDueAfterTds, advanceTax, today) {
  const fields = { fy, ageBand, otherIncome: 1e9, currentRegime: "new" };
  const otherTds = calculateIncomeTax(buildTaxInput(fields)).new.totalTax - taxDueAfterTds;
  const input = buildTaxInput({ ...fields, taxPaid: { otherTds, advanceTax } });
  return calculateTaxPlan(input, today).advanceTax;
}

function runInterest234BCase(taxCase) {
  const values = interest234BCaseSchema.parse(taxCase.input);
  const yearEnd = getFinancialYearEnd(taxCase.fy);
  const payments = [{ date: yearEnd, amount: values.advanceTaxPaid }];
  const today = addMonths(yearEnd, values.monthCount);
  const advanceTax = calculateCaseAdvanceTax(taxCase, values.taxDueAfterTds, payments, today);
  return { interest: advanceTax.interest234B };
}

function runInterest234CCase(taxCase) {
  const values = interest234CCaseSchema.parse(taxCase.input);
  const deadlines = listDeadlines(taxCase.fy);
  const payments = values.cumulativeAdvanceTaxPaid.map((total, index, totals) => ({
    date: deadlines[index].date,
    amount: total - (totals[index - 1] ?? 0),
  }));
  const today = getFinancialYearEnd(taxCase.fy);
  const advanceTax = calculateCaseAdvanceTax(taxCase, values.taxDueAfterTds, payments, today);
  return { interest: advanceTax.interest234C };
}

const RUNNERS_BY_KIND = {
  incomeTax: runIncomeTaxCase,
  hra: runHraCase,
  interest234B: runInterest234BCase,
  interest234C: runInterest234CCase,
};

/** Every figure that a case of this `kind` may expect, under the case file's key names. */
export function runTaxCase(taxCase) {
  return RUNNERS_BY_KIND[taxCase.kind](taxCase);
}
