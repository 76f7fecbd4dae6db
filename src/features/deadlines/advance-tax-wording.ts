import type { FinancialYear } from "@/domain/calendar/financial-year";
import type { AdvanceTax, AdvanceTaxInstalment } from "@/domain/income-tax/advance-tax";
import type { Deadline } from "@/domain/income-tax/deadlines";
import { getTaxRules } from "@/domain/income-tax/tax-rules";
import { roundToTenRupees } from "@/domain/money/rounding";
import { formatRupees } from "@/shared/format/numbers";

interface Explanation {
  readonly title: string;
  readonly message: string;
}

function formatThreshold(fy: FinancialYear): string {
  return formatRupees(getTaxRules(fy).advanceTax.threshold);
}

/** `advanceTax` is null without a saved tax account. */
export function explainAdvanceTax(advanceTax: AdvanceTax | null, fy: FinancialYear): Explanation {
  if (advanceTax === null) {
    return {
      title: "Do you need to pay any?",
      message: `Calculate and save your tax for FY ${fy} to see each instalment here.`,
    };
  }
  switch (advanceTax.status) {
    case "LIABLE":
      return {
        title: `${formatRupees(advanceTax.liability)} for the year`,
        message: "An estimate of what TDS won’t cover. Each amount includes the ones before it.",
      };
    case "TAX_PAID_UNKNOWN":
      return {
        title: "Add your TDS to find out",
        message: "Advance tax is only the part of your tax that TDS won’t cover.",
      };
    case "BELOW_THRESHOLD":
      return {
        title: "No advance tax is due",
        message: `Less than ${formatThreshold(fy)} is left after the year’s TDS.`,
      };
    case "SENIOR_EXEMPT":
      return {
        title: "No advance tax is due",
        message: "From age 60, residents without business income don’t pay it.",
      };
  }
}

/** The hero's caption for an instalment. */
export function describeNextInstalment(deadline: Deadline, advanceTax: AdvanceTax | null): string {
  if (advanceTax === null || advanceTax.status === "TAX_PAID_UNKNOWN") {
    return `Due if ${formatThreshold(deadline.fy)} or more is left after the year’s TDS.`;
  }
  const instalments = advanceTax.status === "LIABLE" ? advanceTax.instalments : [];
  const amountToPay = instalments.find(({ key }) => key === deadline.key)?.amountToPay ?? 0;
  return amountToPay > 0
    ? `${formatRupees(amountToPay)} to pay, going by your saved tax.`
    : "Nothing to pay, going by your saved tax.";
}

export function describeInstalmentStatus(instalment: AdvanceTaxInstalment): string {
  const { amountToPay, isPast, paidOnTime, cumulativeDue } = instalment;
  if (amountToPay > 0) {
    return `${formatRupees(amountToPay)} ${isPast ? "overdue" : "to pay"}`;
  }
  return isPast && roundToTenRupees(cumulativeDue - paidOnTime) > 0 ? "Paid late" : "Paid";
}
