import { StyleSheet, Text, type TextProps } from "react-native";

import type { Tone } from "@/constants/colors";
import { fonts } from "@/constants/type";
import { usePalette } from "@/hooks/usePalette";
import { WORD_BOX_HEIGHT } from "@/utils/quran/metrics";

import { spokenIn } from "./spokenIn";

export interface ArabicLineProps extends TextProps {
  size: number;
  tone?: Tone;
}

/** One line of Arabic, in a box tall enough for every mark. */
export function ArabicLine({ size, tone = "text", style, ...text }: ArabicLineProps) {
  const color = usePalette()[tone];
  return (
    <Text
      allowFontScaling={false}
      {...spokenIn("ar")}
      {...text}
      style={[arabicFace, { color, fontSize: size, lineHeight: Math.ceil(size * WORD_BOX_HEIGHT) }, style]}
    />
  );
}

const styles = StyleSheet.create({
  face: { fontFamily: fonts.arabic, writingDirection: "rtl", includeFontPadding: false },
});

export const arabicFace = styles.face;
