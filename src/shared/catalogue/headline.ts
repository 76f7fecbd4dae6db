import type { HeadlineKind, ResultFigures } from "@/domain/accounts/result-summary";
import type { Figure } from "@/shared/format/figure";
import { formatRupees, formatRupeesWithPaise } from "@/shared/format/numbers";

const HEADLINE_LABELS: Record<HeadlineKind, string> = {
  NEW_REGIME_TAX: "Tax · new regime",
  OLD_REGIME_TAX: "Tax · old regime",
  HRA_EXEMPTION: "Tax-free HRA",
  GST: "GST",
  EMI: "Monthly EMI",
  MATURITY: "Maturity",
  FINAL_VALUE: "Final value",
  FINAL_BALANCE: "Final balance",
  MONTHLY_PAYOUT: "Monthly payout",
  QUARTERLY_PAYOUT: "Quarterly payout",
  YEARLY_PAYOUT: "Yearly payout",
  REQUIRED_INSTALMENT: "Monthly SIP needed",
  REQUIRED_INVESTMENT: "Amount to invest",
  CORPUS: "At retirement",
  MONTHLY_PENSION: "Monthly pension",
  GRATUITY: "Gratuity",
  COVER: "Cover",
};

export function formatHeadline({ headline, headlineKind }: ResultFigures): Figure {
  return {
    label: HEADLINE_LABELS[headlineKind],
    value: headlineKind === "GST" ? formatRupeesWithPaise(headline) : formatRupees(headline),
  };
}
