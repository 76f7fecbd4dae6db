import { styled, type ViewProps } from "@tamagui/core";
import { memo, type ReactElement, type ReactNode } from "react";

import { Column, Row, SpreadRow } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { TOUCH_TARGET } from "@/shared/theme/metrics";
import { useLayout } from "@/shared/theme/use-layout";

const MIN_LABEL_WIDTH = 96;
export const MIN_FIELD_BOX_WIDTH = 140;

/** The outline of an input. A thicker border takes its width from the padding, so text stays put. */
export const FieldBox = styled(Row, {
  minHeight: TOUCH_TARGET,
  minWidth: MIN_FIELD_BOX_WIDTH,
  maxWidth: "100%",
  gap: "$1",
  paddingHorizontal: 12,
  borderRadius: "$input",
  borderWidth: 1,
  borderColor: "$border",
  backgroundColor: "$field",

  variants: {
    status: {
      idle: {},
      projected: { borderStyle: "dashed", backgroundColor: "$surface" },
      focused: { borderWidth: 2, paddingHorizontal: 11, borderColor: "$primary" },
      invalid: { borderWidth: 2, paddingHorizontal: 11, borderColor: "$danger" },
    },
  } as const,
});

export interface FieldProps {
  /** The path of the value in the enclosing form. */
  readonly name: string;
  readonly label: string;
  readonly hint?: string;
}

interface FieldLabelProps extends Omit<FieldProps, "name"> {
  /** The typed value restated: "50 lakh". */
  readonly valueInWords?: string;
  /** Replaces `hint` and `valueInWords`. */
  readonly error?: string;
}

export const FieldLabel = memo(function FieldLabel({
  label,
  hint,
  valueInWords,
  error,
  ...layoutProps
}: FieldLabelProps & Pick<ViewProps, "width" | "flexGrow" | "flexShrink">): ReactElement {
  const notes = error === undefined ? [valueInWords, hint].filter(Boolean) : [];
  return (
    <Column {...layoutProps}>
      <Text>{label}</Text>
      {notes.map((note, index) => (
        <Text key={index} variant="caption" color="$textMuted">
          {note}
        </Text>
      ))}
      {error !== undefined && (
        <Text variant="caption" color="$danger" role="alert" aria-live="polite">
          {error}
        </Text>
      )}
    </Column>
  );
});

/** A label with its control at the right, or below it when both do not fit. */
export function FieldRow({
  children,
  ...labelProps
}: FieldLabelProps & { readonly children: ReactNode }): ReactElement {
  const { fontScale } = useLayout();
  return (
    <SpreadRow justifyContent="flex-end">
      <FieldLabel {...labelProps} flexGrow={1} flexShrink={1} width={MIN_LABEL_WIDTH * fontScale} />
      {children}
    </SpreadRow>
  );
}
