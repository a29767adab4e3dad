import { type PropsWithChildren, useDeferredValue } from "react";

/** Leaves what lies below the fold out of a screen's first frame, so that the screen opens at once. */
export function BelowFold({ children }: PropsWithChildren) {
  return useDeferredValue(true, false) ? children : null;
}
