import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/Copy";
import { LinePlot } from "@/components/progress/LinePlot";
import { RoundButton } from "@/components/RoundButton";
import { space } from "@/constants/layout";
import { chartStrings } from "@/constants/strings/chart";
import { useFormat } from "@/hooks/useFormat";
import { useStrings } from "@/hooks/useStrings";
import { noonOf } from "@/utils/localDate";
import type { DatedValue, Period } from "@/utils/plot";

interface Props {
  title: string;
  /** At least one, the oldest first. */
  points: readonly DatedValue[];
  period: Period;
  unit: string;
}

/** Values over time, as a line or, at a press, as a list. */
export function LineChart({ title, points, period, unit }: Props) {
  const t = useStrings(chartStrings);
  const format = useFormat();
  const [isList, setIsList] = useState(false);
  const [first, last] = [points[0], points[points.length - 1]];
  const amount = ({ value }: DatedValue) => `${format.number(value)}\u00a0${unit}`;
  const when = ({ date }: DatedValue) =>
    format.date(noonOf(date), period === "month" ? "MMM yyyy" : "d MMM yyyy");

  return (
    <View style={styles.chart}>
      <View style={styles.row}>
        <Copy kind="tag" tone="second" style={styles.name}>
          {title}
        </Copy>
        <RoundButton
          kind="sand"
          icon={isList ? "trending-up" : "list"}
          label={isList ? t.showChart : t.showList}
          onPress={() => setIsList(!isList)}
        />
      </View>
      {isList ? (
        [...points].reverse().map((point) => (
          <View key={point.date} accessible style={styles.row}>
            <Copy kind="detail" tone="second" style={styles.name}>
              {period === "week" ? t.weekOf(when(point)) : when(point)}
            </Copy>
            <Copy kind="tag" tabular>
              {amount(point)}
            </Copy>
          </View>
        ))
      ) : (
        <LinePlot
          points={points}
          ends={(first === last ? [first] : [first, last]).map(when)}
          label={t.summary(title, amount(first), amount(last))}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: space.sm },
  row: { flexDirection: "row", alignItems: "center", gap: space.sm },
  name: { flex: 1 },
});
