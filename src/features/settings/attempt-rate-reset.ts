import { attemptWrite } from "@/core/stores/attempt-write";
import { resetRates } from "@/core/stores/rate-store";
import type { RateKey } from "@/domain/rates/scheme-rate";

/** Resolves to whether the reset succeeded, and shows an error toast when it did not. */
export function attemptRateReset(keys: readonly RateKey[]): Promise<boolean> {
  return attemptWrite(resetRates(keys), "Couldn’t reset. Nothing was changed. Try again.");
}
