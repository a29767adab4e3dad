import { StyleSheet, type LayoutRectangle } from "react-native";
import Animated, { useReducedMotion } from "react-native-reanimated";

import { radius } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

/** The share of a word's box, from its top, that the light covers: the letters and their vowels. */
const COVERS = { from: 0.24, to: 0.97 };
const GLIDE_MS = 70;

/** The light behind the lit word. It glides along a row and jumps to the next. */
export function WordLight({ box: { x, y, width, height } }: { box: LayoutRectangle }) {
  const backgroundColor = usePalette().lit;
  const transitionDuration = useReducedMotion() ? 0 : GLIDE_MS;
  const area = { left: x, width, top: y + height * COVERS.from, height: height * (COVERS.to - COVERS.from) };
  return (
    <Animated.View
      key={y}
      style={[
        styles.light,
        area,
        { backgroundColor, transitionProperty: ["left", "width"], transitionDuration },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  light: { position: "absolute", borderRadius: radius.small, pointerEvents: "none" },
});
