import type { Deadline, DeadlineKey } from "@/domain/income-tax/deadlines";
import { formatPercent } from "@/shared/format/numbers";

interface DeadlineText {
  readonly name: string;
  readonly advice: string;
}

const INSTALMENT_TEXT: DeadlineText = {
  name: "Advance tax",
  advice: "Check whether TDS covers your tax, and pay any instalment due.",
};

/** Notifications show this text on the lock screen, so it must contain no amount. */
const DEADLINE_TEXTS: Record<DeadlineKey, DeadlineText> = {
  ADVANCE_TAX_JUNE: INSTALMENT_TEXT,
  ADVANCE_TAX_SEPTEMBER: INSTALMENT_TEXT,
  ADVANCE_TAX_DECEMBER: INSTALMENT_TEXT,
  ADVANCE_TAX_MARCH: INSTALMENT_TEXT,
  PROOF_WINDOW: {
    name: "Investment proofs",
    advice: "Give your employer your proofs. Their own last date may be earlier.",
  },
  LAST_DAY_TO_INVEST: {
    name: "Last day to invest",
    advice: "Later investments won’t count towards this year’s deductions.",
  },
  RETURN: {
    name: "File your return",
    advice: "A late return can cost a fee and interest, and can’t use the old regime.",
  },
  BELATED_RETURN: {
    name: "Belated return",
    advice: "If you missed the due date, you can still file with a late fee.",
  },
  REVISED_RETURN: {
    name: "Revised return",
    advice: "Correct any mistake in the return that you filed.",
  },
};

/** "Advance tax, 75%" or "File your return". It does not name the financial year. */
export function getDeadlineTitle({ key, cumulativePercent }: Deadline): string {
  const { name } = DEADLINE_TEXTS[key];
  return cumulativePercent === null ? name : `${name}, ${formatPercent(cumulativePercent)}`;
}

export function getDeadlineAdvice({ key }: Deadline): string {
  return DEADLINE_TEXTS[key].advice;
}
