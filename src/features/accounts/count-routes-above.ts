import type { NavigationState } from "@react-navigation/native";

export function countRoutesAbove({ routes }: NavigationState, routeKey: string): number {
  return routes.length - 1 - routes.findIndex(({ key }) => key === routeKey);
}
