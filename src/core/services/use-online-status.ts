import { useEffect, useState } from "react";

import { useServices } from "./services-context";

/** Whether the phone has a connection. It counts as online until the first report. */
export function useOnlineStatus(): boolean {
  const { connectivity } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => connectivity.subscribeToStatus(setIsOnline), [connectivity]);
  return isOnline;
}
