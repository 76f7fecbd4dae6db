import type { CalculatorType } from "@/domain/calculator-type";
import { CALCULATORS } from "@/shared/catalogue/calculators";

import videos from "./videos.json";

/** A chosen video, or a YouTube search where none is chosen yet. */
type Video =
  { readonly videoId: string; readonly channel: string } | { readonly searchQuery: string };

export const VIDEOS: Record<CalculatorType, Video> = videos;

/** A search also finds a replacement for a video that was removed. */
export function buildYouTubeSearchUrl(type: CalculatorType): string {
  const video = VIDEOS[type];
  const query =
    "videoId" in video ? `${CALCULATORS[type].name} ${video.channel}` : video.searchQuery;
  return `https://www.youtube.com/results?search_query=${encodeURIComponent(query)}`;
}

export function describeVideoSource(video: Video): string {
  return "videoId" in video
    ? `By ${video.channel} on YouTube`
    : `YouTube search for “${video.searchQuery}”`;
}
