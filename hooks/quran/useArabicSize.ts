import { useDeferredValue } from "react";
import { useWindowDimensions } from "react-native";

import { COLUMN_WIDTH, GUTTER } from "@/constants/layout";
import { usePreference } from "@/hooks/useStore";
import { loneWordSize } from "@/utils/quran/metrics";

/** The font size of running Arabic: it follows the phone's text size as far as every word still fits a row. */
export function useArabicSize(size?: number) {
  // The slider moves first, and a screenful of words follows.
  const preferred = useDeferredValue(usePreference("arabicSize")[0]);
  const { width, fontScale } = useWindowDimensions();
  const largest = loneWordSize(Math.min(width, COLUMN_WIDTH) - 2 * GUTTER);
  return Math.min(Math.round((size ?? preferred) * fontScale), largest);
}
