import type { PropsWithChildren } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Circle } from "react-native-svg";

import { space } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";
import { clamp } from "@/utils/clamp";

const SIZE = 140;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: 66, strokeWidth: 8, fill: "none" };
const LENGTH = 2 * Math.PI * CIRCLE.r;

/** The result ring, filled to `share` (0 to 1) around a figure. It grows with the system's text size. */
export function Ring({ share, children }: PropsWithChildren<{ share: number }>) {
  const palette = usePalette();
  const size = SIZE * clamp(useWindowDimensions().fontScale, { min: 1, max: 1.6 });
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.fromTheTop}>
        <Svg width={size} height={size} viewBox={`0 0 ${SIZE} ${SIZE}`}>
          <Circle {...CIRCLE} stroke={palette.sand} />
          {share > 0 && (
            <Circle
              {...CIRCLE}
              stroke={palette.ink}
              strokeLinecap="round"
              strokeDasharray={`${share * LENGTH} ${LENGTH}`}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignSelf: "center", alignItems: "center", justifyContent: "center", padding: space.lg },
  fromTheTop: { position: "absolute", inset: 0, transform: [{ rotate: "-90deg" }] },
});
