import { StyleSheet, View } from "react-native";

import { GUTTER } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

export function Hairline() {
  return <View style={[styles.line, { backgroundColor: usePalette().border }]} />;
}

const styles = StyleSheet.create({ line: { height: StyleSheet.hairlineWidth, marginHorizontal: GUTTER } });
