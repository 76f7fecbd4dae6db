import { useEffect, useId } from "react";
import type { LayoutChangeEvent } from "react-native";
import { create } from "zustand";

/** The heights of the mounted screen footers by id, in the order of the navigation stack. */
const useFooterHeightStore = create(() => ({ heights: new Map<string, number>() }));

function setFooterHeight(footerId: string, height: number): void {
  const heights = new Map(useFooterHeightStore.getState().heights);
  useFooterHeightStore.setState({ heights: heights.set(footerId, height) });
}

function deleteFooterHeight(footerId: string): void {
  const heights = new Map(useFooterHeightStore.getState().heights);
  heights.delete(footerId);
  useFooterHeightStore.setState({ heights });
}

/** Returns the `onLayout` handler of a screen's footer. */
export function useFooterLayoutHandler(): (event: LayoutChangeEvent) => void {
  const footerId = useId();
  useEffect(() => () => deleteFooterHeight(footerId), [footerId]);
  return ({ nativeEvent }) => setFooterHeight(footerId, nativeEvent.layout.height);
}

/** 0 while no screen on the stack has a footer. */
export function useTopFooterHeight(): number {
  return useFooterHeightStore(({ heights }) => [...heights.values()].at(-1) ?? 0);
}
