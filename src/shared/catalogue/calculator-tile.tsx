import type { ReactElement } from "react";

import type { CalculatorType } from "@/domain/calculator-type";
import { IconTile } from "@/shared/components/icon-tile";

import { CALCULATORS } from "./calculators";
import { getCalculatorGroup } from "./groups";

/** A calculator's icon in its group's colour. */
export function CalculatorTile({
  type,
  size,
}: {
  readonly type: CalculatorType;
  readonly size?: number;
}): ReactElement {
  return (
    <IconTile icon={CALCULATORS[type].icon} tone={getCalculatorGroup(type).tone} size={size} />
  );
}
