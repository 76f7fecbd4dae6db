import type { ReactElement } from "react";

import type { YearMonth } from "@/domain/calendar/dates";
import { listFinancialYearMonths } from "@/domain/calendar/financial-year";
import type { ExpectedTds } from "@/domain/income-tax/salary-tds";
import { hasTaxPaidEntry, type TaxBalance } from "@/domain/income-tax/tax-balance";
import type { TaxInput } from "@/domain/income-tax/tax-input";
import { Card } from "@/shared/components/card";
import { Notice } from "@/shared/components/notice";
import { Divider } from "@/shared/components/stack";
import { ValueRow } from "@/shared/components/value-row";
import { formatMonthName, formatShortMonthName } from "@/shared/format/dates";
import { formatRupees } from "@/shared/format/numbers";

import type { TaxResultProps } from "./tax-result-props";
import { describeBalance } from "../../wording/describe-tax";
import { REGIME_LABELS } from "../../wording/labels";
import { Footnote } from "../footnote";

function formatMonthList(months: readonly YearMonth[]): string {
  return months.map(formatShortMonthName).join(", ");
}

function PaymentRows({
  input,
  balance,
}: {
  readonly input: TaxInput;
  readonly balance: TaxBalance;
}): ReactElement {
  const { salaryTds, otherTds } = input.taxPaid;
  const months = listFinancialYearMonths(input.fy);
  return (
    <>
      {salaryTds && (
        <ValueRow
          label={`TDS on salary to ${formatMonthName(months[salaryTds.throughMonthOffset])}`}
          value={formatRupees(-salaryTds.amount)}
        />
      )}
      {otherTds !== null && <ValueRow label="Other TDS" value={formatRupees(-otherTds)} />}
      {balance.advanceTaxPaid > 0 && (
        <ValueRow label="Paid by you" value={formatRupees(-balance.advanceTaxPaid)} />
      )}
    </>
  );
}

interface ExpectedTdsRowsProps {
  readonly expectedTds: ExpectedTds;
  readonly amountToPayAfterTds: number;
}

function ExpectedTdsRows({ expectedTds, amountToPayAfterTds }: ExpectedTdsRowsProps): ReactElement {
  const { total, monthlyAmount, elapsedMonths, remainingMonths } = expectedTds;
  return (
    <>
      <ValueRow
        label="TDS to expect on salary"
        note={`${formatRupees(monthlyAmount)} a month in ${formatMonthList([...elapsedMonths, ...remainingMonths])}`}
        value={formatRupees(total)}
      />
      <ValueRow label="Left for you to pay" value={formatRupees(amountToPayAfterTds)} />
      {elapsedMonths.length > 0 && (
        <Footnote>
          Your TDS total leaves out {formatMonthList(elapsedMonths)}. Update it from your latest
          payslip.
        </Footnote>
      )}
    </>
  );
}

export function BalanceCard({ input, plan: { balance } }: TaxResultProps): ReactElement | null {
  if (balance === null) {
    return hasTaxPaidEntry(input) ? (
      <Notice tone="warning" title="How much TDS came off your salary?">
        Enter it under “Tax already paid”, or 0 if there was none, to see what is still to pay.
      </Notice>
    ) : null;
  }
  const { regime, totalTax, totalPaid, interestPaid, refund, amountToPay, expectedTds } = balance;
  const isRounded = amountToPay - refund !== totalTax + interestPaid - totalPaid;
  return (
    <Card title="Paid so far">
      <ValueRow
        label={`${REGIME_LABELS[regime]} tax for the year`}
        value={formatRupees(totalTax)}
      />
      <PaymentRows input={input} balance={balance} />
      {interestPaid > 0 && (
        <ValueRow
          label="Went towards interest"
          note="On late advance tax"
          value={`+${formatRupees(interestPaid)}`}
        />
      )}
      <Divider />
      <ValueRow
        {...describeBalance(balance)}
        note={isRounded ? "Rounded to ₹10, as in your return" : undefined}
        valueColor={refund > 0 ? "success" : "text"}
        isTotal
      />
      {expectedTds && expectedTds.total > 0 && (
        <ExpectedTdsRows
          expectedTds={expectedTds}
          amountToPayAfterTds={balance.amountToPayAfterTds}
        />
      )}
      {balance.interestDue > 0 && (
        <ValueRow
          label="Interest still due"
          note="On late advance tax, rounded to ₹10"
          value={formatRupees(balance.interestDue)}
          valueColor="warning"
        />
      )}
    </Card>
  );
}
