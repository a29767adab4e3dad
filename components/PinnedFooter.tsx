import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { column, GUTTER, space } from "@/constants/layout";
import { useIsLowWindow } from "@/hooks/useIsLowWindow";
import { usePalette } from "@/hooks/usePalette";

/** Holds a screen's or sheet's main action above the home bar. Without one it is only that clearance. */
export function PinnedFooter({ children }: PropsWithChildren) {
  const paddingBottom = useSafeAreaInsets().bottom;
  const borderColor = usePalette().border;
  const isLow = useIsLowWindow();
  if (!children) return <View style={{ paddingBottom }} />;
  return (
    <View style={[styles.footer, { paddingBottom, borderColor }]}>
      <View style={[styles.actions, isLow && styles.low]}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  actions: { ...column, gap: space.sm, paddingHorizontal: GUTTER, paddingVertical: space.md },
  low: { gap: space.xs, paddingVertical: space.sm },
});
