import { MONTHS_PER_YEAR } from "@/domain/calendar/dates";
import { calculateGst } from "@/domain/gst/calculate-gst";
import { GST_RATES } from "@/domain/gst/gst-rates";
import { calculateHra } from "@/domain/income-tax/hra";
import { calculateIncomeTax } from "@/domain/income-tax/income-tax";
import { spreadYearlySalary } from "@/domain/income-tax/salary";
import { createEmptyTaxInput } from "@/domain/income-tax/tax-input";
import type { Slab, TaxRules } from "@/domain/income-tax/tax-rule-types";
import { formatDate } from "@/shared/format/dates";
import { formatRupees, formatRupeesBriefly } from "@/shared/format/numbers";

import type { Guide, GuideContext, LabelledValues, WorkedExample } from "./guide";
import { formatRupeeRange } from "./guide-wording";

function formatSlabs(slabs: readonly Slab[]): LabelledValues {
  return Object.fromEntries(
    slabs.map(({ upTo, rate }, index) => {
      const lowerBound = slabs[index - 1]?.upTo ?? 0;
      const range =
        upTo === null
          ? `Above ${formatRupeesBriefly(lowerBound)}`
          : formatRupeeRange(lowerBound, upTo);
      return [range, rate === 0 ? "Nil" : `${rate}%`];
    }),
  );
}

function buildIncomeTaxExample({ fy, deductionCaps: { c80C, d80D } }: TaxRules): WorkedExample {
  const salary = 15_00_000;
  const emptyInput = createEmptyTaxInput(fy, "<60");
  const tax = calculateIncomeTax({
    ...emptyInput,
    monthlySalary: spreadYearlySalary(salary),
    oldDeductions: { ...emptyInput.oldDeductions, c80C, d80D },
  });
  return {
    scenario: `You earn a salary of ${formatRupeesBriefly(salary)} in FY ${fy}.`,
    rows: {
      "After the standard deduction": formatRupees(tax.new.taxableIncome),
      "Tax by slab": formatRupees(tax.new.slabTax),
      Cess: formatRupees(tax.new.cess),
    },
    result: { label: "Tax in the new regime", value: formatRupees(tax.new.totalTax) },
    conclusion: `The old regime charges ${formatRupees(tax.old.totalTax)} after ${formatRupeesBriefly(c80C + d80D)} of 80C and 80D deductions.`,
  };
}

export function buildIncomeTaxGuide({ taxRules }: GuideContext): Guide {
  const { regimes, deductionCaps } = taxRules;
  return {
    title: "Old regime or new?",
    introduction:
      "India has two ways to tax your income. The new regime has lower rates and few deductions. The old one charges more, but rewards rent, a home loan and tax-saving investments.",
    steps: [
      `Add up the year’s income and take off your deductions. The standard deduction on salary is ${formatRupees(regimes.new.standardDeduction)} in the new regime and ${formatRupees(regimes.old.standardDeduction)} in the old.`,
      "Tax each slice of what is left at its own slab rate.",
      `A rebate cancels that tax if taxable income is at most ${formatRupeesBriefly(regimes.new.rebate.incomeLimit)} in the new regime, or ${formatRupeesBriefly(regimes.old.rebate.incomeLimit)} in the old.`,
      `Above ${formatRupeesBriefly(regimes.new.surchargeBands[0].above)} of taxable income, add a surcharge. Everyone then adds ${taxRules.cessRate}% cess to the tax.`,
    ],
    rateTables: [
      { title: "New regime slabs", rows: formatSlabs(regimes.new.slabs) },
      { title: "Old regime slabs, under 60", rows: formatSlabs(regimes.old.slabs) },
    ],
    example: buildIncomeTaxExample(taxRules),
    limits: {
      "80C investments": formatRupeesBriefly(deductionCaps.c80C),
      "Extra for NPS": formatRupees(deductionCaps.nps80CCD1B),
      "80D health cover": `${formatRupees(deductionCaps.d80D)}, or ${formatRupees(deductionCaps.d80DSenior)} from age 60`,
      "Home loan interest": formatRupeesBriefly(deductionCaps.homeLoanInterest),
    },
    taxNotes: [
      "The four deductions above apply in the old regime only.",
      "The new regime is the default. Without business income, you can choose the old one each year, in a return filed on time.",
      `If ${formatRupees(taxRules.advanceTax.threshold)} or more is left to pay after TDS and you are under 60, it is due during the year as advance tax.`,
    ],
  };
}

export function buildHraGuide({ taxRules }: GuideContext): Guide {
  const { hra, fy } = taxRules;
  const period = {
    monthCount: MONTHS_PER_YEAR,
    monthlyBasicPlusDa: 50_000,
    monthlyHra: 20_000,
    monthlyRent: 18_000,
    city: "Mumbai",
  };
  const { periods, exemption, taxableHra } = calculateHra({ fy, periods: [period] });
  const [{ limits, salaryPercent }] = periods;
  return {
    title: "House rent allowance",
    introduction:
      "HRA is the part of your salary meant for rent. If you pay rent for the home you live in, some or all of it is tax-free.",
    steps: [
      "Take the HRA you received.",
      `Take the rent you paid, less ${hra.rentThresholdPercent}% of your basic pay and dearness allowance (DA).`,
      `Take ${hra.metroPercent}% of basic + DA in a listed city, or ${hra.nonMetroPercent}% elsewhere.`,
    ],
    formula: "Tax-free HRA = the lowest of the three",
    example: {
      scenario: `You rent in ${period.city} for a year at ${formatRupees(period.monthlyRent)} a month. Your monthly basic is ${formatRupees(period.monthlyBasicPlusDa)} and your HRA is ${formatRupees(period.monthlyHra)}.`,
      rows: {
        "HRA received": formatRupees(limits.hraReceived),
        [`Rent less ${hra.rentThresholdPercent}% of basic`]: formatRupees(limits.excessRent),
        [`${salaryPercent}% of basic`]: formatRupees(limits.salaryShare),
      },
      result: { label: "Tax-free HRA", value: formatRupees(exemption) },
      conclusion: `The other ${formatRupees(taxableHra)} is taxed as salary.`,
    },
    limits: {
      "In a listed city": `${hra.metroPercent}% of basic + DA`,
      Elsewhere: `${hra.nonMetroPercent}% of basic + DA`,
      "Listed cities": hra.metroCities.join(", "),
    },
    taxNotes: [
      "The exemption applies in the old regime only, and only for the months you paid rent.",
      "Keep your rent receipts. Your employer will ask for them.",
    ],
  };
}

export function buildGstGuide(): Guide {
  const { defaultRate: rate, slabs, asOf } = GST_RATES;
  const bill = calculateGst({ amount: 10_000, rate, mode: "ADD", supply: "INTRA_STATE" });
  const currentSlabs = slabs.filter((slab) => slab.retiredOn === undefined);
  const retiredSlabs = slabs.filter((slab) => slab.retiredOn !== undefined);
  return {
    title: "Goods and Services Tax",
    introduction:
      "GST is charged on most things you buy. A price may be quoted before GST or, like an MRP, with GST already in it.",
    steps: [
      "To add GST, multiply the price by the rate.",
      "To remove it, use the formula below. Taking the rate off the total removes too much.",
      "Within a state, the tax is split equally into CGST and SGST. Between states, all of it is IGST.",
    ],
    formula: "Price = total × 100 ÷ (100 + rate)",
    example: {
      scenario: `A shop in your state adds ${rate}% GST to your bill.`,
      rows: {
        Price: formatRupees(bill.net),
        CGST: formatRupees(bill.cgst),
        SGST: formatRupees(bill.sgst),
      },
      result: { label: "You pay", value: formatRupees(bill.gross) },
    },
    limits: {
      [`Rates on ${formatDate(asOf)}`]: currentSlabs.map((slab) => `${slab.rate}%`).join(", "),
      "Mostly withdrawn": retiredSlabs.map((slab) => `${slab.rate}%`).join(", "),
    },
    taxNotes: [
      "GST on personal spending can’t be set against your income tax.",
      "A registered business can usually set the GST it pays against the GST it collects.",
    ],
  };
}
