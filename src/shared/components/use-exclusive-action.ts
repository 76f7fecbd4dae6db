import { useRef, useState } from "react";

export interface ExclusiveAction {
  readonly isRunning: boolean;
  readonly runAction: () => void;
}

/** Ignores calls while `action` is running. The ref catches a second tap before the re-render. */
export function useExclusiveAction(action: () => Promise<unknown>): ExclusiveAction {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function runAction(): void {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    void action().finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return { isRunning, runAction };
}
