import type { ReactElement } from "react";
import { ActivityIndicator, StyleSheet, useWindowDimensions } from "react-native";

import { useServices } from "@/core/services/services-context";
import type { CalculatorType } from "@/domain/calculator-type";
import { IconButton } from "@/shared/components/icon-button";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { useColors } from "@/shared/theme/use-colors";

import type { Playback } from "./use-playback";
import { useVideoHeight, VideoFrame } from "./video-frame";
import { describeVideoSource, VIDEOS } from "./videos";

/** Shows several search results, and leaves part of the guide visible for scrolling. */
const SEARCH_WINDOW_HEIGHT_SHARE = 0.6;

interface ActiveVideoProps {
  readonly type: CalculatorType;
  readonly playback: Playback;
}

function LoadingOverlay(): ReactElement {
  const colors = useColors();
  return (
    <Column
      style={StyleSheet.absoluteFill}
      alignItems="center"
      justifyContent="center"
      gap="$3"
      backgroundColor="$hero"
    >
      <ActivityIndicator aria-hidden size="large" color={colors.onHeroAccent} />
      <Text variant="small" color="$onHeroMuted" textAlign="center">
        Loading from YouTube…
      </Text>
    </Column>
  );
}

export function ActiveVideo({ type, playback }: ActiveVideoProps): ReactElement {
  const { VideoPlayer } = useServices();
  const videoHeight = useVideoHeight();
  const searchHeight = Math.round(useWindowDimensions().height * SEARCH_WINDOW_HEIGHT_SHARE);
  const video = VIDEOS[type];
  return (
    <VideoFrame>
      <Row paddingLeft="$4" paddingRight="$1">
        <Text variant="small" color="$onHeroMuted" flex={1} paddingVertical="$2">
          {describeVideoSource(video)}
        </Text>
        <IconButton
          icon="close"
          label="Close the player"
          color="onHero"
          onPress={playback.stopPlayback}
        />
      </Row>
      <Column position="relative" height={"searchQuery" in video ? searchHeight : videoHeight}>
        <VideoPlayer source={video} onReady={playback.handleReady} onError={playback.handleError} />
        {playback.status === "loading" && <LoadingOverlay />}
      </Column>
    </VideoFrame>
  );
}
