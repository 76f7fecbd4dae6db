import type { ReactElement } from "react";

import { useOnlineStatus } from "@/core/services/use-online-status";
import type { CalculatorType } from "@/domain/calculator-type";

import { ActiveVideo } from "./active-video";
import { OfflineVideoNotice } from "./offline-video-notice";
import { usePlayback } from "./use-playback";
import { VideoFailure } from "./video-failure";
import { VideoPoster } from "./video-poster";

interface GuideVideoProps {
  readonly type: CalculatorType;
}

function OnlineVideo({ type }: GuideVideoProps): ReactElement {
  const playback = usePlayback();
  switch (playback.status) {
    case "idle":
      return <VideoPoster type={type} onPress={playback.startPlayback} />;
    case "loading":
    case "ready":
      return <ActiveVideo type={type} playback={playback} />;
    case "timedOut":
    case "failed":
      return <VideoFailure type={type} cause={playback.status} onRetry={playback.startPlayback} />;
  }
}

/** Going offline discards the playback state, so a restored connection never starts a video. */
export function GuideVideo({ type }: GuideVideoProps): ReactElement {
  return useOnlineStatus() ? <OnlineVideo type={type} /> : <OfflineVideoNotice />;
}
