import Feather from "@expo/vector-icons/Feather";
import { StyleSheet, Text } from "react-native";

import type { Tone } from "@/constants/colors";
import { useTextTone } from "@/hooks/useTextTone";

export type IconName = keyof typeof Feather.glyphMap;

/** Decoration only: the control around it carries the name. Launch has loaded the font, so one Text is enough. */
export function Icon({ name, size = 20, tone = "text" }: { name: IconName; size?: number; tone?: Tone }) {
  const color = useTextTone(tone);
  return (
    <Text aria-hidden allowFontScaling={false} style={[styles.glyph, color, { fontSize: size }]}>
      {String.fromCodePoint(Number(Feather.glyphMap[name]))}
    </Text>
  );
}

const styles = StyleSheet.create({ glyph: { fontFamily: Feather.getFontFamily(), userSelect: "none" } });
