import type { RateKey } from "@/domain/rates/scheme-rate";

import type { Provider } from "./deposit-input";

const SHORT_TIME_DEPOSIT_KEYS: Partial<Record<number, RateKey>> = {
  1: "TIME_DEPOSIT_1_YEAR",
  2: "TIME_DEPOSIT_2_YEAR",
  3: "TIME_DEPOSIT_3_YEAR",
};

/** The post office notifies one rate for each term. Banks have one assumed rate for all terms. */
export function getFdRateKey(provider: Provider, tenureYears: number): RateKey {
  if (provider === "BANK") {
    return "BANK_FD";
  }
  return SHORT_TIME_DEPOSIT_KEYS[tenureYears] ?? "TIME_DEPOSIT_5_YEAR";
}
