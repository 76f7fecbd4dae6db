import type { ReactElement } from "react";

import { FittedText } from "@/shared/components/fitted-text";
import { Column } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import type { Figure } from "@/shared/format/figure";
import { FONT_SIZE } from "@/shared/theme/metrics";
import { estimateTextWidth } from "@/shared/theme/text-width";
import { useLayout } from "@/shared/theme/use-layout";

import { useFieldRegistry } from "./field-registry";
import { useFirstError } from "./form-errors";

const MIN_WIDTH = 72;
/** The figure takes nearly all free width; the buttons stretch only on a line of their own. */
const FLEX_GROW = 100;

/** "Check loan amount". Labels such as "80C", "HRA received" and "Apr 2026" keep their case. */
function formatErrorPrompt(fieldLabel = "the marked fields"): string {
  const isSentenceCase = /^[A-Z][a-z]\D*$/.test(fieldLabel);
  return `Check ${isSentenceCase ? fieldLabel[0].toLowerCase() + fieldLabel.slice(1) : fieldLabel}`;
}

/** The headline in a form's footer. `figure` is `null` while the form is invalid. */
export function LiveFigure({ figure }: { readonly figure: Figure | null }): ReactElement {
  const { contentWidth, fontScale } = useLayout();
  const { getFieldLabel } = useFieldRegistry();
  const error = useFirstError();
  const { label, value } = figure ?? {
    label: formatErrorPrompt(error && getFieldLabel(error.name)),
    value: "—",
  };
  const valueWidth = Math.max(MIN_WIDTH, estimateTextWidth(value, FONT_SIZE.figure)) * fontScale;

  return (
    <Column role="status" flexGrow={FLEX_GROW} flexShrink={1} width={valueWidth}>
      <Text variant="caption" color="$textMuted" numberOfLines={2}>
        {label}
      </Text>
      <FittedText size="figure" maxWidth={contentWidth}>
        {value}
      </FittedText>
    </Column>
  );
}
