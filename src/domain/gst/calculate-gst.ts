import { roundToPaisa } from "@/domain/money/rounding";

import type { GstInput } from "./gst-input";

/** In rupees, each a whole number of paise. `net + gst = gross` and `cgst + sgst + igst = gst`. */
export interface GstResult {
  readonly net: number;
  readonly gst: number;
  readonly cgst: number;
  readonly sgst: number;
  readonly igst: number;
  readonly gross: number;
}

const PAISE_PER_RUPEE = 100;
/** A rate is exact to eight decimal places. */
const RATE_SCALE = 1e8;
const HUNDRED_PERCENT = 100 * RATE_SCALE;

/** `paise × numerator / denominator`, rounded half up. The product can pass 2^53, hence BigInt. */
function multiplyByRatio(paise: number, numerator: number, denominator: number): number {
  const product = BigInt(paise) * BigInt(numerator);
  const divisor = BigInt(denominator);
  return Number((2n * product + divisor) / (2n * divisor));
}

export function calculateGst({ amount, rate, mode, supply }: GstInput): GstResult {
  const amountPaise = Math.round(roundToPaisa(amount) * PAISE_PER_RUPEE);
  const grossPercent = HUNDRED_PERCENT + Math.round(rate * RATE_SCALE);
  const netPaise =
    mode === "ADD" ? amountPaise : multiplyByRatio(amountPaise, HUNDRED_PERCENT, grossPercent);
  const grossPaise =
    mode === "ADD" ? multiplyByRatio(amountPaise, grossPercent, HUNDRED_PERCENT) : amountPaise;

  const gstPaise = grossPaise - netPaise;
  const igstPaise = supply === "INTER_STATE" ? gstPaise : 0;
  const halfSharePaise = (gstPaise - igstPaise) / 2;
  return {
    net: netPaise / PAISE_PER_RUPEE,
    gst: gstPaise / PAISE_PER_RUPEE,
    // An odd paisa goes to CGST.
    cgst: Math.ceil(halfSharePaise) / PAISE_PER_RUPEE,
    sgst: Math.floor(halfSharePaise) / PAISE_PER_RUPEE,
    igst: igstPaise / PAISE_PER_RUPEE,
    gross: grossPaise / PAISE_PER_RUPEE,
  };
}
