import { Keyboard } from "react-native";

import { useStackNavigation } from "@/core/navigation/routes";

import type { CatalogueEntry } from "../catalogue-entries";

export function useEntryOpener(): (entry: CatalogueEntry) => void {
  const navigation = useStackNavigation();
  return ({ target }) => {
    Keyboard.dismiss();
    if (target === "DEADLINES") {
      navigation.popTo("Tabs", { screen: "Deadlines" });
    } else {
      navigation.navigate("CalculatorForm", { type: target });
    }
  };
}
