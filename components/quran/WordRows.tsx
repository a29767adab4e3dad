import type { Ref } from "react";
import { Platform, StyleSheet, View, type ViewProps } from "react-native";

import { spokenIn } from "./spokenIn";

interface Props extends ViewProps {
  /** What a screen reader says in place of the separate words. */
  sentence: string;
  size: number;
  ref?: Ref<View>;
}

/** In ems: pause signs rise this far above the first row. */
const HEADROOM = 0.45;

// A browser reads a label in place of its children only on an image, and would turn the rows for `lang`.
const AS_ONE_SENTENCE: object = Platform.OS === "web" ? { role: "img", dir: "ltr" } : { accessible: true };

/** Wraps word boxes from right to left. */
export function WordRows({ sentence, size, style, ...view }: Props) {
  return (
    <View
      {...AS_ONE_SENTENCE}
      {...spokenIn("ar")}
      {...view}
      aria-label={sentence}
      style={[styles.rows, { paddingTop: Math.ceil(size * HEADROOM) }, style]}
    />
  );
}

const styles = StyleSheet.create({
  rows: { flexDirection: "row-reverse", flexWrap: "wrap", alignItems: "flex-start" },
});
