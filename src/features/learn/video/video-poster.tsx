import type { ReactElement } from "react";

import type { CalculatorType } from "@/domain/calculator-type";
import { CALCULATORS } from "@/shared/catalogue/calculators";
import { Icon } from "@/shared/components/icon";
import { Column, Row } from "@/shared/components/stack";
import { Text } from "@/shared/components/text";
import { Touchable } from "@/shared/components/touchable";

import { useVideoHeight, VideoFrame } from "./video-frame";
import { describeVideoSource, VIDEOS } from "./videos";

interface VideoPosterProps {
  readonly type: CalculatorType;
  readonly onPress: () => void;
}

/** Drawn in code, because a thumbnail would contact YouTube before the user asks for the video. */
export function VideoPoster({ type, onPress }: VideoPosterProps): ReactElement {
  const videoHeight = useVideoHeight();
  const video = VIDEOS[type];
  const isSearch = "searchQuery" in video;
  return (
    <Touchable onPress={onPress}>
      <VideoFrame minHeight={videoHeight} justifyContent="space-between" padding="$5">
        <Row alignItems="flex-start" justifyContent="space-between">
          <Column
            width={56}
            height={56}
            alignItems="center"
            justifyContent="center"
            borderRadius="$pill"
            backgroundColor="$onHeroAccent"
          >
            <Icon name={isSearch ? "magnify" : "play"} color="hero" size={32} />
          </Column>
          <Icon name={CALCULATORS[type].icon} color="heroSubtle" size={108} />
        </Row>
        <Column gap="$half">
          <Text variant="subtitle" color="$onHero">
            {isSearch ? "Search for a video" : "Play the video"}
          </Text>
          <Text variant="small" color="$onHeroMuted">
            {describeVideoSource(video)}
          </Text>
        </Column>
      </VideoFrame>
    </Touchable>
  );
}
