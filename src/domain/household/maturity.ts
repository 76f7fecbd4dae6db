import { buildLedger } from "@/domain/accounts/build-ledger";
import type { Calculation } from "@/domain/accounts/calculation";
import type { IsoDate } from "@/domain/calendar/dates";
import { getLastEntry } from "@/domain/ledger/ledger";
import { getLegalMaturityDate } from "@/domain/schemes/deposits/ppf";

/** The date on which a deposit is repaid. `null` for every type without a maturity. */
export function getMaturityDate(calculation: Calculation): IsoDate | null {
  switch (calculation.type) {
    case "PPF":
      return getLegalMaturityDate(calculation.input);
    case "FD":
    case "RD":
    case "SSY":
    case "SCSS":
    case "MIS":
    case "NSC":
    case "KVP":
      return getLastEntry(buildLedger(calculation)).date;
    default:
      return null;
  }
}
