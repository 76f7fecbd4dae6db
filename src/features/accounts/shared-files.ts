import type { SharedFile } from "@/core/services/services";
import type { IsoDate } from "@/domain/calendar/dates";
import { DISCLAIMER } from "@/shared/components/disclaimer";
import { formatDate } from "@/shared/format/dates";
import type { Figure } from "@/shared/format/figure";

import type { CalculationDescription } from "./calculation-description";

/** ASCII other than letters and digits, which may have a meaning in a path or a URI. */
const UNSAFE_FILE_NAME_CHARACTERS = /[^A-Za-z0-9\u00A1-\uFFFF]+/;

function buildFileName(title: string, extension: string): string {
  const words = title.split(UNSAFE_FILE_NAME_CHARACTERS).filter(Boolean);
  return `${["Lakhwise", ...words].join("-")}.${extension}`;
}

function formatSection(heading: string, figures: readonly Figure[]): string {
  return [heading, ...figures.map(({ label, value }) => `${label}: ${value}`)].join("\n");
}

export function buildSummaryFile(
  { title, inputs, figures }: CalculationDescription,
  today: IsoDate,
): SharedFile {
  const paragraphs = [
    `${title}\nCalculated with Lakhwise on ${formatDate(today)}`,
    formatSection("WHAT YOU ENTERED", inputs),
    formatSection("RESULT", figures),
    DISCLAIMER,
  ];
  return {
    fileName: buildFileName(title, "txt"),
    mimeType: "text/plain",
    content: `${paragraphs.join("\n\n")}\n`,
  };
}

export function buildScheduleFile(title: string, csv: string): SharedFile {
  return {
    fileName: buildFileName(`${title} schedule`, "csv"),
    mimeType: "text/csv",
    content: csv,
  };
}
