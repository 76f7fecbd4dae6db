import type { IsoDate } from "@/domain/calendar/dates";
import type { LedgerEntry } from "@/domain/ledger/ledger";

/** Collects a deposit's entries and keeps their running balance. Call it in date order. */
export class LedgerBuilder {
  readonly entries: LedgerEntry[] = [];
  balance: number;

  constructor(openingBalance = 0) {
    this.balance = openingBalance;
  }

  addContribution(date: IsoDate, contribution: number): void {
    this.balance += contribution;
    this.entries.push({ date, contribution, interest: 0, payout: 0, balance: this.balance });
  }

  /** Interest that stays in the account. */
  addInterest(date: IsoDate, interest: number): void {
    this.balance += interest;
    this.entries.push({ date, contribution: 0, interest, payout: 0, balance: this.balance });
  }

  /** Interest that is paid to the holder on the date when it is earned. */
  addPaidInterest(date: IsoDate, interest: number): void {
    this.entries.push({ date, contribution: 0, interest, payout: interest, balance: this.balance });
  }

  addPayout(date: IsoDate, payout: number): void {
    this.balance -= payout;
    this.entries.push({ date, contribution: 0, interest: 0, payout, balance: this.balance });
  }
}
