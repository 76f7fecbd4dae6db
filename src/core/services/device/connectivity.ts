import NetInfo from "@react-native-community/netinfo";

import type { Connectivity } from "@/core/services/services";

export function createConnectivity(): Connectivity {
  // By default NetInfo polls a Google URL. Without polling, `isInternetReachable` is always false
  // on iOS, so the status is `isConnected`. Its `null` means unknown, and counts as online.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    subscribeToStatus: (listener) =>
      NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
