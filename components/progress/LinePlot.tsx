import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Polygon, Polyline } from "react-native-svg";

import { Copy } from "@/components/Copy";
import { space } from "@/constants/layout";
import { useMeasuredWidth } from "@/hooks/progress/useMeasuredWidth";
import { usePalette } from "@/hooks/usePalette";
import { type DatedValue, plotOf } from "@/utils/plot";

const HEIGHT = 132;
const INSET = 8;
/** With more points than this, only the latest gets a dot. */
const MOST_DOTS = 14;

interface Props {
  points: readonly DatedValue[];
  /** Names the first and last point, or the only one. */
  ends: string[];
  label: string;
}

export function LinePlot({ points, ends, label }: Props) {
  const palette = usePalette();
  const [width, measureWidth] = useMeasuredWidth();
  const { low, high, spots } = plotOf(points);
  const down = (y: number) => INSET + (1 - y) * (HEIGHT - 2 * INSET);
  const corners = spots.map(({ x, y }) => [INSET + x * (width - 2 * INSET), down(y)]);
  const floor = [corners[corners.length - 1], corners[0]].map(([x]) => [x, down(0)]);

  return (
    <View accessible role="img" aria-label={label} style={styles.chart}>
      <View style={styles.axis}>
        {[high, (high + low) / 2, low].map((value) => (
          <Copy key={value} kind="caption" tone="quiet" tabular>
            {value}
          </Copy>
        ))}
      </View>
      <View style={styles.plot} onLayout={measureWidth}>
        <Svg width={width} height={HEIGHT}>
          {[0, 0.5, 1].map(down).map((y) => (
            <Line key={y} x1={0} x2={width} y1={y} y2={y} stroke={palette.border} />
          ))}
          <Polygon points={[...corners, ...floor].join(" ")} fill={palette.ink} fillOpacity={0.06} />
          <Polyline
            points={corners.join(" ")}
            fill="none"
            stroke={palette.ink}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {corners.slice(corners.length > MOST_DOTS ? -1 : 0).map(([x, y], index) => (
            <Circle key={index} cx={x} cy={y} r={3.5} fill={palette.ink} />
          ))}
        </Svg>
        <View style={[styles.ends, ends.length === 1 && styles.alone]}>
          {ends.map((end) => (
            <Copy key={end} kind="caption" tone="quiet">
              {end}
            </Copy>
          ))}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: "row", gap: space.sm },
  axis: { height: HEIGHT, alignItems: "flex-end", justifyContent: "space-between" },
  plot: { flex: 1 },
  ends: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: space.sm },
  alone: { justifyContent: "center" },
});
