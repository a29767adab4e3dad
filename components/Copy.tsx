import { use } from "react";
import { StyleSheet, Text, type TextProps } from "react-native";

import type { Tone } from "@/constants/colors";
import { typeScale } from "@/constants/type";
import { useTextTone } from "@/hooks/useTextTone";

import { LargestTextScale } from "./BarText";

/** As in both systems' own type, headings grow less than running text, or their words would break. */
const MOST_GROWTH = typeScale.body.fontSize;

interface Props extends TextProps {
  kind?: keyof typeof typeScale;
  tone?: Tone;
  centered?: boolean;
  /** Digits of equal width, for a figure that changes in place. */
  tabular?: boolean;
}

/** Latin text in one of the app's type styles. */
export function Copy({ kind = "body", tone = "text", centered, tabular, style, ...text }: Props) {
  const color = useTextTone(tone);
  const largestScale = Math.min(use(LargestTextScale), 1 + MOST_GROWTH / typeScale[kind].fontSize);
  return (
    <Text
      maxFontSizeMultiplier={largestScale}
      {...text}
      style={[styles[kind], centered && styles.centered, tabular && styles.tabular, color, style]}
    />
  );
}

const styles = StyleSheet.create({
  ...typeScale,
  centered: { textAlign: "center" },
  tabular: { fontVariant: ["tabular-nums"] },
});
