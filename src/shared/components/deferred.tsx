import { useDeferredValue, type PropsWithChildren, type ReactNode } from "react";

/** Mounts `children` after the first paint. For content below a screen's first viewport. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(true, false) && children;
}
