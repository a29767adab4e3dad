import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import type { Tone } from "@/constants/colors";
import { radius } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";
import { clamp } from "@/utils/clamp";

interface Props {
  /** From 0 to 1. */
  share: number;
  /** Leave it out where text beside the rail says the same. */
  label?: string;
  tone?: Tone;
  trackTone?: Tone;
  /** An animated fill, in place of the still one. */
  children?: ReactNode;
}

export function Rail({ share, label, tone = "ink", trackTone = "selected", children }: Props) {
  const palette = usePalette();
  const percent = clamp(share * 100, { min: 0, max: 100 });
  return (
    <View
      {...(label
        ? {
            accessible: true,
            role: "progressbar",
            "aria-label": label,
            "aria-valuemin": 0,
            "aria-valuemax": 100,
            "aria-valuenow": Math.round(percent),
          }
        : { "aria-hidden": true })}
      style={[styles.rail, { backgroundColor: palette[trackTone] }]}
    >
      {children ?? <View style={[styles.rail, { width: `${percent}%`, backgroundColor: palette[tone] }]} />}
    </View>
  );
}

const styles = StyleSheet.create({ rail: { height: 4, borderRadius: radius.pill, overflow: "hidden" } });
