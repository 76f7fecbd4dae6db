import { AGE_BANDS, type AgeBand } from "@/domain/age-band";

export const AGE_BAND_LABELS: Record<AgeBand, string> = {
  "<60": "Below 60",
  "60-79": "60 to 79",
  "80+": "80 or over",
};

export const AGE_BAND_OPTIONS = AGE_BANDS.map((value) => ({
  value,
  label: AGE_BAND_LABELS[value],
}));
