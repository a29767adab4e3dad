import { useState } from "react";
import type { LayoutChangeEvent } from "react-native";

/** A view's width, and its `onLayout`. A browser reports none for a covered screen, which is no reason to redraw. */
export function useMeasuredWidth() {
  const [width, setWidth] = useState(0);
  function measure({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (layout.width > 0) setWidth(layout.width);
  }
  return [width, measure] as const;
}
