import { StyleSheet, View, type ViewProps } from "react-native";

import { CARD_SHADOW } from "@/constants/colors";
import { radius, space } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

import { Tappable } from "./Tappable";

interface Props extends ViewProps {
  kind?: "card" | "sand" | "hero";
  /** Makes the whole surface one button. */
  onPress?: () => void;
}

export function Surface({ kind = "card", onPress, style, ...view }: Props) {
  const palette = usePalette();
  const look = [
    styles.surface,
    styles[kind],
    { backgroundColor: palette[kind], borderColor: palette.border },
    style,
  ];
  return onPress ? <Tappable {...view} onPress={onPress} style={look} /> : <View {...view} style={look} />;
}

const styles = StyleSheet.create({
  surface: { padding: space.lg, gap: space.sm, borderRadius: radius.card },
  card: { borderWidth: 1, boxShadow: CARD_SHADOW },
  sand: { borderRadius: radius.control },
  hero: { padding: space.xl, boxShadow: CARD_SHADOW },
});
