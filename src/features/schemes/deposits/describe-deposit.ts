import type {
  DepositInput,
  Provider,
  SingleDepositInput,
} from "@/domain/schemes/deposits/deposit-input";
import type { SchemeResult } from "@/domain/schemes/scheme-result";
import { formatDate } from "@/shared/format/dates";
import type { Figure } from "@/shared/format/figure";
import { formatPercent, formatRupees, formatRupeesBriefly } from "@/shared/format/numbers";

import { DEPOSIT_GROWTH_LABELS } from "../components/growth-labels";
import type { SchemeDescription } from "../scheme-definition";

export const PROVIDER_LABELS: Record<Provider, string> = {
  BANK: "Bank",
  POST_OFFICE: "Post office",
};

export function describeProvider(provider: Provider): Figure {
  return { label: "Held at", value: PROVIDER_LABELS[provider] };
}

function describeOpeningBalance({ ledger }: SchemeResult): Figure[] {
  const label = `Balance as of ${formatDate(ledger.openingDate)}`;
  return ledger.openingBalance > 0 ? [{ label, value: formatRupees(ledger.openingBalance) }] : [];
}

interface DepositWording {
  /** "₹5,000 a month" */
  readonly amount: string;
  /** "5 years" */
  readonly term: string;
  /** The scheme's own inputs. The rate, start date and passbook balance follow them. */
  readonly inputs?: readonly Figure[];
  readonly headlineLabel?: string;
  readonly endLabel?: string;
}

export function describeDeposit(
  { annualRate, startDate }: DepositInput,
  result: SchemeResult,
  {
    amount,
    term,
    inputs = [],
    headlineLabel = "Maturity amount",
    endLabel = "Maturity",
  }: DepositWording,
): SchemeDescription {
  return {
    subtitle: `${amount} · ${formatPercent(annualRate)} · ${term}`,
    headlineLabel,
    end: { label: endLabel, value: formatDate(result.endDate) },
    stats: [
      { label: DEPOSIT_GROWTH_LABELS.paidIn, value: formatRupees(result.totalPaidIn) },
      { label: "Total interest", value: formatRupees(result.totalInterest) },
      { label: "Term", value: term },
    ],
    inputs: [
      ...inputs,
      { label: "Interest rate", value: formatPercent(annualRate) },
      { label: "Start date", value: formatDate(startDate) },
      ...describeOpeningBalance(result),
    ],
  };
}

export function describeSingleDeposit(
  input: SingleDepositInput,
  result: SchemeResult,
  { inputs = [], ...wording }: Omit<DepositWording, "amount">,
): SchemeDescription {
  return describeDeposit(input, result, {
    ...wording,
    amount: formatRupeesBriefly(input.principal),
    inputs: [{ label: "Deposit", value: formatRupees(input.principal) }, ...inputs],
  });
}
