import { useRoute } from "@react-navigation/native";
import type { ReactElement } from "react";

import { useStackNavigation } from "@/core/navigation/routes";
import type { CalculatorType } from "@/domain/calculator-type";
import { Button } from "@/shared/components/button";

/** A guide opened from a calculator's Help returns to it, which keeps what was typed there. */
export function CalculatorButton({ type }: { readonly type: CalculatorType }): ReactElement {
  const navigation = useStackNavigation();
  const guideRoute = useRoute();
  const { routes } = navigation.getState();
  const previousRoute = routes[routes.findIndex(({ key }) => key === guideRoute.key) - 1];
  const isOpenedFromCalculator = ["CalculatorForm", "CalculatorResult"].includes(
    previousRoute?.name,
  );

  return isOpenedFromCalculator ? (
    <Button label="Back to the calculator" fillsRow onPress={() => navigation.goBack()} />
  ) : (
    <Button
      label="Open the calculator"
      fillsRow
      onPress={() => navigation.navigate("CalculatorForm", { type })}
    />
  );
}
