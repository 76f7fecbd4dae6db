import { useFocusEffect } from "@react-navigation/native";
import { useCallback, useEffect, useState } from "react";
import { AppState } from "react-native";

const LOAD_TIMEOUT_MS = 15_000;

type PlaybackStatus = "idle" | "loading" | "ready" | "timedOut" | "failed";

export interface Playback {
  /** The player is mounted only while `loading` or `ready`, so each start creates a new one. */
  readonly status: PlaybackStatus;
  readonly startPlayback: () => void;
  readonly stopPlayback: () => void;
  readonly handleReady: () => void;
  readonly handleError: () => void;
}

/** Playback stops when the screen loses focus or the app enters the background. */
export function usePlayback(): Playback {
  const [status, setStatus] = useState<PlaybackStatus>("idle");

  useEffect(() => {
    if (status !== "loading") {
      return undefined;
    }
    const timeoutId = setTimeout(() => setStatus("timedOut"), LOAD_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [status]);

  useFocusEffect(
    useCallback(() => {
      const subscription = AppState.addEventListener("change", (appState) => {
        if (appState === "background") {
          setStatus("idle");
        }
      });
      return () => {
        subscription.remove();
        setStatus("idle");
      };
    }, []),
  );

  return {
    status,
    startPlayback: () => setStatus("loading"),
    stopPlayback: () => setStatus("idle"),
    handleReady: () => setStatus((current) => (current === "loading" ? "ready" : current)),
    handleError: () => setStatus("failed"),
  };
}
