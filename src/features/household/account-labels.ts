import type { LedgerType } from "@/domain/accounts/build-ledger";

/** What users call the parts of one type of account. */
interface AccountLabels {
  readonly balance: string;
  /** Shown under a balance that needs explaining. */
  readonly balanceNote?: string;
  /** `payment`, `payout` and `end` follow the account's type in a phrase: "FD matures". */
  readonly payment: string;
  readonly payout: string;
  readonly end: string;
  readonly ended: string;
}

const DEPOSIT: AccountLabels = {
  balance: "Estimated value",
  payment: "deposit",
  payout: "payout",
  end: "matures",
  ended: "Matured",
};

const LOAN: AccountLabels = {
  ...DEPOSIT,
  balance: "Left to repay",
  payment: "payment",
  end: "last payment",
  ended: "Closed",
};

const FUND: AccountLabels = {
  ...DEPOSIT,
  payment: "instalment",
  payout: "withdrawal",
  end: "runs out",
  ended: "Ran out",
};

const RETIREMENT: AccountLabels = {
  ...DEPOSIT,
  payment: "contribution",
  end: "pays out",
  ended: "Paid out",
};

const POLICY: AccountLabels = {
  ...DEPOSIT,
  balance: "Premiums paid",
  balanceNote: "Premiums buy cover, so they aren’t counted as savings.",
  payment: "premium",
  end: "cover ends",
  ended: "Cover ended",
};

export const ACCOUNT_LABELS: Record<LedgerType, AccountLabels> = {
  HOME_LOAN: LOAN,
  CAR_LOAN: LOAN,
  SAVINGS: { ...FUND, payment: "deposit" },
  FD: DEPOSIT,
  RD: DEPOSIT,
  PPF: DEPOSIT,
  SSY: DEPOSIT,
  SCSS: DEPOSIT,
  MIS: DEPOSIT,
  NSC: DEPOSIT,
  KVP: DEPOSIT,
  SIP: FUND,
  LUMPSUM: FUND,
  SWP: FUND,
  ELSS: FUND,
  NPS: RETIREMENT,
  EPF: { ...RETIREMENT, payment: "credit" },
  APY: {
    ...RETIREMENT,
    balance: "Paid in so far",
    balanceNote: "This buys your pension, so it isn’t counted as savings.",
    end: "payouts start",
    ended: "Pension started",
  },
  GRATUITY: {
    ...RETIREMENT,
    balance: "If you left today",
    balanceNote: "It is paid only when you leave, so it isn’t counted as savings.",
    end: "service ends",
    ended: "Service ended",
  },
  PMJJB: POLICY,
  PMSB: POLICY,
};
