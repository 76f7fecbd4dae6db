import { styled } from "@tamagui/core";

import { Column } from "@/shared/components/stack";
import { useLayout } from "@/shared/theme/use-layout";

/** YouTube requires an embedded player of at least 200 by 200. */
const MIN_VIDEO_HEIGHT = 200;
const VIDEO_ASPECT_RATIO = 16 / 9;

export const VideoFrame = styled(Column, {
  backgroundColor: "$hero",
  borderRadius: "$card",
  overflow: "hidden",
});

export function useVideoHeight(): number {
  return Math.max(MIN_VIDEO_HEIGHT, Math.round(useLayout().contentWidth / VIDEO_ASPECT_RATIO));
}
