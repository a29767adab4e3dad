import { weakMapMemoize } from "@reduxjs/toolkit";
import { StyleSheet, type TextStyle, type ViewStyle } from "react-native";

import type { Palette } from "@/constants/colors";
import { usePalette } from "@/hooks/usePalette";
import { ROW_PITCH, WORD_BOX_HEIGHT } from "@/utils/quran/metrics";

export interface WordLook {
  text: TextStyle;
  underline?: ViewStyle;
}

// In ems.
/** Two no-break spaces lie between words, which is more than a gap needs. */
const SIDE_OVERLAP = 0.06;
/** From the box's edges: under nearly every kasra, and still nearer to its own row than to the next. */
const UNDERLINE_INSET = { bottom: 0.24, side: 0.22 };

// One sheet for each size and theme: a browser styles hundreds of words faster by class than inline.
const looksFor = weakMapMemoize((palette: Palette, size: number) => {
  const lineHeight = Math.ceil(size * WORD_BOX_HEIGHT);
  const box = {
    fontSize: size,
    lineHeight,
    marginTop: Math.round(size * ROW_PITCH) - lineHeight,
    marginHorizontal: -Math.round(size * SIDE_OVERLAP),
  };
  const side = size * UNDERLINE_INSET.side;
  const sheet = StyleSheet.create({
    ink: { ...box, color: palette.text },
    bronze: { ...box, color: palette.bronze },
    underline: {
      position: "absolute",
      left: side,
      right: side,
      bottom: Math.round(size * UNDERLINE_INSET.bottom),
      height: 2,
      borderRadius: 1,
      backgroundColor: palette.gold,
    },
  });
  const { ink, bronze, underline } = sheet;
  return {
    plain: { text: ink },
    saved: { text: ink, underline },
    marked: { text: bronze, underline },
    sign: { text: bronze },
  };
});

/** The styles of an ayah's words. Negative margins bring the tall boxes back to the pitch of the rows. */
export const useWordLooks = (size: number) => looksFor(usePalette(), size);
