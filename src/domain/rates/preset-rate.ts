import { z } from "zod";

import { countMonthsBetween, isoDateSchema, type IsoDate } from "@/domain/calendar/dates";

import { rateKeySchema, type RateKey, type SchemeRate } from "./scheme-rate";
import schemeRates from "./scheme-rates.json";

const revisionScheduleSchema = z.object({ nextDate: isoDateSchema, intervalMonths: z.number() });

const bundledRateSchema = z.object({
  kind: z.enum(["NOTIFIED", "ASSUMPTION"]),
  rate: z.number(),
  asOf: isoDateSchema,
  /** `null` for an assumption, which no authority revises. */
  revision: revisionScheduleSchema.nullable(),
});

type RevisionSchedule = z.infer<typeof revisionScheduleSchema>;
type BundledRate = z.infer<typeof bundledRateSchema>;

const BUNDLED_RATES = z.record(rateKeySchema, bundledRateSchema).parse(schemeRates);

export interface PresetRate {
  /** Yearly, in percent. */
  readonly rate: number;
  readonly source: BundledRate["kind"] | "USER";
  readonly asOf: IsoDate;
  /** A scheduled revision has passed since `asOf`. */
  readonly mayHaveChanged: boolean;
}

function countRevisionsThrough(revision: RevisionSchedule | null, date: IsoDate): number {
  if (revision === null || date < revision.nextDate) {
    return 0;
  }
  return 1 + Math.floor(countMonthsBetween(revision.nextDate, date) / revision.intervalMonths);
}

/** The default rate of a new calculation: the user's edit, unless the bundled rate is newer. */
export function resolvePresetRate(
  key: RateKey,
  edits: readonly SchemeRate[],
  today: IsoDate,
): PresetRate {
  const bundledRate = BUNDLED_RATES[key];
  const edit = edits.find(({ scheme, asOf }) => scheme === key && asOf >= bundledRate.asOf);
  const { rate, asOf } = edit ?? bundledRate;
  const { kind, revision } = bundledRate;
  return {
    rate,
    source: edit === undefined ? kind : "USER",
    asOf,
    mayHaveChanged: countRevisionsThrough(revision, today) > countRevisionsThrough(revision, asOf),
  };
}
