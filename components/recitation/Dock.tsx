import type { PropsWithChildren, ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BarText } from "@/components/BarText";
import { column, GUTTER, space } from "@/constants/layout";
import { useIsLowWindow } from "@/hooks/useIsLowWindow";
import { usePalette } from "@/hooks/usePalette";

/** The bar of a player's controls. Its status sits above them, or beside them on a phone on its side. */
export function Dock({ status, children }: PropsWithChildren<{ status?: ReactNode }>) {
  const { bar, barBorder } = usePalette();
  const paddingBottom = useSafeAreaInsets().bottom;
  const isLow = useIsLowWindow();
  return (
    <View style={[styles.dock, { backgroundColor: bar, borderColor: barBorder, paddingBottom }]}>
      <View style={[styles.content, isLow && styles.sideBySide]}>
        <BarText>
          {status ? <View style={isLow ? styles.half : styles.above}>{status}</View> : null}
          <View style={[styles.controls, isLow && styles.half]}>{children}</View>
        </BarText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: { borderTopWidth: 1 },
  content: { ...column, paddingHorizontal: GUTTER },
  sideBySide: { flexDirection: "row", alignItems: "center", gap: space.xl },
  above: { paddingTop: space.md },
  half: { flex: 1, paddingVertical: space.sm },
  controls: {
    minHeight: 72,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingVertical: space.sm,
  },
});
