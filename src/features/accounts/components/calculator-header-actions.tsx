import type { ReactElement } from "react";

import { useStackNavigation } from "@/core/navigation/routes";
import type { CalculatorType } from "@/domain/calculator-type";
import { IconButton } from "@/shared/components/icon-button";

export function CalculatorHeaderActions({ type }: { readonly type: CalculatorType }): ReactElement {
  const navigation = useStackNavigation();
  return (
    <IconButton
      icon="help-circle-outline"
      label="Help"
      onPress={() => navigation.navigate("Guide", { type })}
    />
  );
}
