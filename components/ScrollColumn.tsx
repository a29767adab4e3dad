import type { Ref } from "react";
import { Platform, ScrollView, StyleSheet, type ScrollViewProps } from "react-native";

import { column, GUTTER, space } from "@/constants/layout";

/** Blocks one under another, in the centred column, scrolling when they overflow. */
export function ScrollColumn({
  contentContainerStyle,
  ...scroll
}: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      // A keyboard can scroll only what it can focus.
      tabIndex={Platform.OS === "web" ? 0 : undefined}
      {...scroll}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({ content: { ...column, flexGrow: 1, gap: space.xl, padding: GUTTER } });
