import { weakMapMemoize } from "@reduxjs/toolkit";
import { StyleSheet } from "react-native";

import type { Palette } from "@/constants/colors";
import { usePalette } from "@/hooks/usePalette";
import { ROW_PITCH, WORD_BOX_HEIGHT } from "@/utils/quran/metrics";

const UNDERLINE = 2;
/** In ems. Two no-break spaces lie between words, which is more than a gap needs. */
const SIDE_OVERLAP = 0.1;

// One sheet for each size and theme: a browser styles hundreds of words faster by class than inline.
const looksFor = weakMapMemoize((palette: Palette, size: number) => {
  const lineHeight = Math.ceil(size * WORD_BOX_HEIGHT);
  const plain = {
    color: palette.text,
    fontSize: size,
    lineHeight,
    marginTop: Math.round(size * ROW_PITCH) - lineHeight,
    marginHorizontal: -Math.round(size * SIDE_OVERLAP),
  };
  const saved = {
    ...plain,
    borderBottomWidth: UNDERLINE,
    marginBottom: -UNDERLINE,
    borderColor: palette.gold,
  };
  return StyleSheet.create({
    plain,
    saved,
    marked: { ...saved, color: palette.bronze, borderColor: palette.bronze },
    sign: { ...plain, color: palette.bronze },
  });
});

/** The styles of an ayah's words. Negative margins bring the tall boxes back to the pitch of the rows. */
export const useWordLooks = (size: number) => looksFor(usePalette(), size);
