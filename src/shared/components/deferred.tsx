import { useDeferredValue, type PropsWithChildren, type ReactNode } from "react";

/** Mounts and updates `children` after the next paint. For content that the first frame can omit. */
export function Deferred({ children }: PropsWithChildren): ReactNode {
  return useDeferredValue(children, null);
}
