import type { ReactElement } from "react";

import type { Calculation } from "@/domain/accounts/calculation";
import { ResultActions } from "@/features/accounts";
import { Row } from "@/shared/components/stack";
import { LiveFigure } from "@/shared/forms/live-figure";
import { useKeyboardVisibility } from "@/shared/forms/use-keyboard-visibility";

import { describeGst, formatGstFigures, formatGstHeadline } from "../describe-gst";

interface GstActionsProps {
  /** `null` while the form is invalid. */
  readonly calculation: Calculation | null;
}

/** Share and Save. The keyboard can push the result out of view, so the footer then repeats it. */
export function GstActions({ calculation }: GstActionsProps): ReactElement {
  const isKeyboardVisible = useKeyboardVisibility();
  const input = calculation?.type === "GST" ? calculation.input : null;
  return (
    <>
      {isKeyboardVisible && (
        <Row width="100%" flexWrap="wrap" columnGap="$3">
          <LiveFigure figure={input && formatGstHeadline(input)} />
          {input && <LiveFigure figure={formatGstFigures(input).gst} />}
        </Row>
      )}
      <ResultActions calculation={calculation} description={input && describeGst(input)} />
    </>
  );
}
