import { useRef, useState } from "react";

export interface ExclusiveAction<Args extends unknown[] = []> {
  readonly isRunning: boolean;
  readonly runAction: (...args: Args) => void;
}

/** Ignores calls while `action` is running. The ref catches a second tap before the re-render. */
export function useExclusiveAction<Args extends unknown[]>(
  action: (...args: Args) => Promise<unknown>,
): ExclusiveAction<Args> {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);

  function runAction(...args: Args): void {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    void action(...args).finally(() => {
      isRunningRef.current = false;
      setIsRunning(false);
    });
  }

  return { isRunning, runAction };
}
