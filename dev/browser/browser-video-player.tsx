import { useEffect, type ReactElement } from "react";
import { Linking } from "react-native";

import type { VideoPlayerProps } from "@/core/services/services";
import { Button } from "@/shared/components/button";
import { Column } from "@/shared/components/stack";

/** YouTube forbids framing its search page, so a browser opens it in another tab. */
function SearchLink({
  searchQuery,
  onReady,
}: {
  readonly searchQuery: string;
  readonly onReady: () => void;
}): ReactElement {
  useEffect(() => onReady(), [onReady]);
  const url = `https://www.youtube.com/results?search_query=${encodeURIComponent(searchQuery)}`;
  return (
    <Column flex={1} alignItems="center" justifyContent="center">
      <Button
        label="Open in a new tab"
        icon="open-in-new"
        onPress={() => void Linking.openURL(url)}
      />
    </Column>
  );
}

export function BrowserVideoPlayer({ source, onReady }: VideoPlayerProps): ReactElement {
  if ("searchQuery" in source) {
    return <SearchLink searchQuery={source.searchQuery} onReady={onReady} />;
  }
  return (
    <iframe
      title="Video"
      src={`https://www.youtube-nocookie.com/embed/${source.videoId}?autoplay=1`}
      allow="autoplay; fullscreen"
      onLoad={onReady}
      style={{ flex: 1, border: 0 }}
    />
  );
}
