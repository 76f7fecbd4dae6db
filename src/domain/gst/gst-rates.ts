import type { IsoDate } from "@/domain/calendar/dates";

import gstSlabs from "./gst-slabs.json";

interface GstSlab {
  readonly rate: number;
  /** The date on which most goods left this slab. */
  readonly retiredOn?: IsoDate;
}

interface GstRates {
  readonly asOf: IsoDate;
  readonly defaultRate: number;
  /** In ascending order of `rate`. */
  readonly slabs: readonly GstSlab[];
}

export const GST_RATES: GstRates = gstSlabs;

/** `undefined` for a current slab or a custom rate. */
export function getSlabRetirementDate(rate: number): IsoDate | undefined {
  return GST_RATES.slabs.find((slab) => slab.rate === rate)?.retiredOn;
}
