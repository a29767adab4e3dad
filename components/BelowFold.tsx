import { type PropsWithChildren, useDeferredValue } from "react";

/** Leaves a long list, or what lies below the fold, out of a screen's first frame, so that it opens at once. */
export function BelowFold({ children }: PropsWithChildren) {
  return useDeferredValue(true, false) ? children : null;
}
