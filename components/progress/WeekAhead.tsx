import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/Copy";
import { space } from "@/constants/layout";
import { progressStrings } from "@/constants/strings/progress";
import { useFormat } from "@/hooks/useFormat";
import { usePalette } from "@/hooks/usePalette";
import { useStrings } from "@/hooks/useStrings";
import { type LocalDate, noonOf } from "@/utils/localDate";

const BAR = { least: 3, most: 40 };

/** The words that fall due on each day from today, as bars under their counts. */
export function WeekAhead({ days }: { days: { date: LocalDate; count: number }[] }) {
  const t = useStrings(progressStrings);
  const format = useFormat();
  const palette = usePalette();
  const most = Math.max(1, ...days.map(({ count }) => count));
  return (
    <View style={styles.chart}>
      <Copy kind="tag" tone="second">
        {t.weekAhead}
      </Copy>
      <View style={styles.days}>
        {days.map(({ date, count }, ahead) => {
          const weekday = format.date(noonOf(date), "EEEE");
          const height = BAR.least + ((BAR.most - BAR.least) * count) / most;
          const backgroundColor = count === 0 ? palette.sand : ahead === 0 ? palette.ink : palette.outline;
          return (
            <View
              key={date}
              accessible
              role="img"
              aria-label={`${weekday}, ${format.words(count)}`}
              style={styles.day}
            >
              <Copy kind="caption">{count}</Copy>
              <View style={[styles.bar, { height, backgroundColor }]} />
              <Copy kind="eyebrow" tone={ahead === 0 ? "text" : "quiet"}>
                {weekday[0]}
              </Copy>
            </View>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.sm },
  days: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "flex-end",
    justifyContent: "space-between",
    gap: space.xs,
  },
  day: { alignItems: "center", gap: space.xs },
  bar: { width: 28, borderRadius: space.xs },
});
