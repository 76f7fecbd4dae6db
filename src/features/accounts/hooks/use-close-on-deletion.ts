import { useRoute } from "@react-navigation/native";
import { useEffect } from "react";

import { useStackNavigation } from "@/core/navigation/routes";

import { countRoutesAbove } from "../count-routes-above";
import { useIsRouteAccountDeleted } from "./use-route-account";

/** Pops the current form, and every screen above it, once its account is deleted. */
export function useCloseOnDeletion(): void {
  const navigation = useStackNavigation();
  const { key } = useRoute();
  const isDeleted = useIsRouteAccountDeleted();

  useEffect(() => {
    if (isDeleted) {
      navigation.pop(countRoutesAbove(navigation.getState(), key) + 1);
    }
  }, [isDeleted, navigation, key]);
}
