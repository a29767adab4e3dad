import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { column, space } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

/** The sand bar that holds a player's controls at the bottom of a screen. */
export function Dock({ above, children }: PropsWithChildren<{ above?: ReactNode }>) {
  const { sand, barBorder } = usePalette();
  const paddingBottom = useSafeAreaInsets().bottom;
  return (
    <View style={[styles.dock, { backgroundColor: sand, borderColor: barBorder, paddingBottom }]}>
      <View style={styles.content}>
        {above}
        <View style={styles.controls}>{children}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { borderTopWidth: StyleSheet.hairlineWidth },
  content: { ...column, paddingHorizontal: space.md },
  controls: {
    minHeight: 72,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingVertical: space.sm,
  },
});
