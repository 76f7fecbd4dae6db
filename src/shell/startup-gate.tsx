import { hideAsync } from "expo-splash-screen";
import { useEffect, useState, type PropsWithChildren, type ReactNode } from "react";

import { useServices } from "@/core/services/services-context";
import { loadStores } from "@/core/stores/load-stores";

import { FailureScreen } from "./failure-screen";
import { useAppFonts } from "./use-app-fonts";

type LoadStatus = "loading" | "loaded" | "failed" | "newerFormat";

/** Keeps the splash screen up until the fonts and stored data have loaded. */
export function StartupGate({ children }: PropsWithChildren): ReactNode {
  const { clock } = useServices();
  const areFontsSettled = useAppFonts();
  const [status, setStatus] = useState<LoadStatus>("loading");
  const isReady = areFontsSettled && status !== "loading";

  useEffect(() => {
    if (status === "loading") {
      loadStores(clock.getNow()).then(setStatus, () => setStatus("failed"));
    }
  }, [status, clock]);

  useEffect(() => {
    if (isReady) {
      void hideAsync();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }
  if (status === "failed") {
    return (
      <FailureScreen
        icon="database-alert-outline"
        title="Couldn’t open your data"
        message="Nothing was changed. Check that your phone has free storage, then try again."
        action={{ label: "Try again", onPress: () => setStatus("loading") }}
      />
    );
  }
  if (status === "newerFormat") {
    return (
      <FailureScreen
        icon="update"
        title="Update Lakhwise"
        message="Your data was saved by a newer version of the app. It is untouched, and will open once you update."
      />
    );
  }
  return children;
}
