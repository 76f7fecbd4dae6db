import type { LedgerType } from "@/domain/accounts/build-ledger";

export const ACCOUNT_KINDS = [
  "HOME_LOAN",
  "CAR_LOAN",
  "DEPOSIT",
  "FUND",
  "RETIREMENT",
  "INSURANCE",
] as const;

export type AccountKind = (typeof ACCOUNT_KINDS)[number];

interface AccountTraits {
  readonly kind: AccountKind;
  /** The total that the ledger's balance joins. `NONE` is not money that the holder owns today. */
  readonly balanceRole: "SAVINGS" | "DEBT" | "NONE";
  /** The ledger's end is only the end of a projection, and the money stays in the account. */
  readonly isOpenEnded: boolean;
}

const DEPOSIT: AccountTraits = { kind: "DEPOSIT", balanceRole: "SAVINGS", isOpenEnded: false };
const FUND: AccountTraits = { kind: "FUND", balanceRole: "SAVINGS", isOpenEnded: true };
const RETIREMENT: AccountTraits = {
  kind: "RETIREMENT",
  balanceRole: "SAVINGS",
  isOpenEnded: false,
};
const INSURANCE: AccountTraits = { kind: "INSURANCE", balanceRole: "NONE", isOpenEnded: false };

export const ACCOUNT_TRAITS: Record<LedgerType, AccountTraits> = {
  HOME_LOAN: { kind: "HOME_LOAN", balanceRole: "DEBT", isOpenEnded: false },
  CAR_LOAN: { kind: "CAR_LOAN", balanceRole: "DEBT", isOpenEnded: false },
  SAVINGS: { ...DEPOSIT, isOpenEnded: true },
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
  EPF: RETIREMENT,
  APY: { ...RETIREMENT, balanceRole: "NONE" },
  GRATUITY: { ...RETIREMENT, balanceRole: "NONE" },
  PMJJB: INSURANCE,
  PMSB: INSURANCE,
};
