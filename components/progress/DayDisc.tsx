import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/Copy";
import { radius } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

export interface DayDiscProps {
  size: number;
  text?: string;
  isPractised?: boolean;
  isToday?: boolean;
  isAhead?: boolean;
  /** The fill of a day without practice. Sand is lost on the dark hero. */
  idleTone?: "sand" | "page";
}

export function DayDisc({ size, text, isPractised, isToday, isAhead, idleTone = "sand" }: DayDiscProps) {
  const palette = usePalette();
  const backgroundColor = isPractised ? palette.ink : isAhead ? "transparent" : palette[idleTone];
  const ring = isPractised ? palette.gold : palette.bronze;
  return (
    <View
      style={[
        styles.disc,
        { minWidth: size, minHeight: size, backgroundColor, borderColor: isToday ? ring : backgroundColor },
      ]}
    >
      {text ? (
        <Copy kind="tag" tone={isPractised ? "onInk" : isAhead ? "quiet" : "second"}>
          {text}
        </Copy>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderWidth: 2, borderRadius: radius.pill },
});
