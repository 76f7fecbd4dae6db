import { z } from "zod";

import { isoDateSchema, type IsoDate } from "@/domain/calendar/dates";
import type { PassbookBalance } from "@/domain/schemes/passbook-balance";
import { formatAmountText } from "@/shared/format/numbers";
import { nullableAmountSchema } from "@/shared/forms/field-schemas";

interface PassbookInput {
  readonly startDate: IsoDate;
  readonly passbookBalance: PassbookBalance | null;
}

/** A blank amount parses to `null`: a new account. */
export const passbookFormSchema = z
  .object({ amount: nullableAmountSchema, date: isoDateSchema })
  .transform(({ amount, date }) => (amount === null ? null : { amount, date }));

export function formatPassbookValues(
  balance: PassbookBalance | null,
  today: IsoDate,
): z.input<typeof passbookFormSchema> {
  return { amount: formatAmountText(balance?.amount ?? null), date: balance?.date ?? today };
}

/** False when `startDate` was left at its default of today beside a passbook balance. */
export function isOpenedBeforePassbook({ startDate, passbookBalance }: PassbookInput): boolean {
  return passbookBalance === null || startDate < passbookBalance.date;
}

/** A `superRefine` check that the balance is not dated before the account starts. */
export function checkPassbookDate(
  { startDate, passbookBalance }: PassbookInput,
  context: z.RefinementCtx,
): void {
  if (passbookBalance && passbookBalance.date < startDate) {
    context.addIssue({
      code: "custom",
      path: ["passbookBalance", "date"],
      message: "This is before the start date. Change one of them.",
    });
  }
}
