import { calculateGst } from "@/domain/gst/calculate-gst";
import type { GstInput } from "@/domain/gst/gst-input";
import type { CalculationDescription } from "@/features/accounts";
import { CALCULATORS } from "@/shared/catalogue/calculators";
import type { Figure } from "@/shared/format/figure";
import { formatPercent, formatRupeesWithPaise } from "@/shared/format/numbers";

export const MODE_LABELS = { ADD: "Add GST", REMOVE: "Remove GST" };
export const SUPPLY_LABELS = { INTRA_STATE: "Within a state", INTER_STATE: "Between states" };

/** Half of a rate with four decimal places has five. */
const HALF_RATE_DECIMAL_COUNT = 5;

interface GstFigures {
  readonly net: Figure;
  /** CGST and SGST, or IGST alone. */
  readonly parts: readonly Figure[];
  readonly gst: Figure;
  readonly gross: Figure;
}

function buildFigure(label: string, amount: number): Figure {
  return { label, value: formatRupeesWithPaise(amount) };
}

export function formatGstFigures(input: GstInput): GstFigures {
  const { net, gst, cgst, sgst, igst, gross } = calculateGst(input);
  const halfRate = formatPercent(input.rate / 2, HALF_RATE_DECIMAL_COUNT);
  return {
    net: buildFigure("Net amount", net),
    parts:
      input.supply === "INTER_STATE"
        ? [buildFigure(`IGST at ${formatPercent(input.rate)}`, igst)]
        : [buildFigure(`CGST at ${halfRate}`, cgst), buildFigure(`SGST at ${halfRate}`, sgst)],
    gst: buildFigure("Total GST", gst),
    gross: buildFigure("Gross amount", gross),
  };
}

/** The amount that the user did not enter. */
export function formatGstHeadline(input: GstInput): Figure {
  const { net, gross } = calculateGst(input);
  return input.mode === "ADD"
    ? buildFigure("Price with GST", gross)
    : buildFigure("Price before GST", net);
}

export function describeGst(input: GstInput): CalculationDescription {
  const { net, parts, gst, gross } = formatGstFigures(input);
  return {
    title: CALCULATORS.GST.name,
    suggestedName: `GST at ${formatPercent(input.rate)}`,
    inputs: [
      buildFigure("Amount", input.amount),
      { label: "GST rate", value: formatPercent(input.rate) },
      { label: "Calculation", value: MODE_LABELS[input.mode] },
      { label: "Sale", value: SUPPLY_LABELS[input.supply] },
    ],
    figures: [net, ...parts, gst, gross],
  };
}
