import { useDeferredValue, type ReactNode } from "react";

/** For content that starts below the screen's edge: it mounts after the first frame, in slices. */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
