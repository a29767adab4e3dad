import { useIsFocused } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/Copy";
import { WeekDiscs } from "@/components/progress/WeekDiscs";
import { space } from "@/constants/layout";
import { streakStrings } from "@/constants/strings/streak";
import { useStreak } from "@/hooks/progress/useStreak";
import { useStrings } from "@/hooks/useStrings";

export function StreakRow() {
  const t = useStrings(streakStrings);
  const { current } = useStreak();
  const isFocused = useIsFocused();
  return (
    <View style={styles.row}>
      <View accessible style={styles.count}>
        <Copy kind="eyebrow" tone="quiet">
          {t.streak}
        </Copy>
        <Copy kind="section">
          <Copy kind="section" testID={isFocused ? "streak-count" : undefined}>
            {current}
          </Copy>
          {` ${t.dayUnit(current)}`}
        </Copy>
      </View>
      <View style={styles.week}>
        <WeekDiscs />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  // On one line the count takes the spare room. Wrapped, the week spreads over its own line.
  count: { flexGrow: 100 },
  week: { flexGrow: 1 },
});
