import { useState } from "react";
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { Copy } from "@/components/Copy";
import { Tappable } from "@/components/Tappable";
import { radius } from "@/constants/layout";
import { khatamStrings } from "@/constants/strings/khatam";
import { typeScale } from "@/constants/type";
import { useMeasuredWidth } from "@/hooks/progress/useMeasuredWidth";
import { useFormat } from "@/hooks/useFormat";
import { usePalette } from "@/hooks/usePalette";
import { useStrings } from "@/hooks/useStrings";
import type { AyahPlace } from "@/types/quran";
import type { Share } from "@/utils/coverage";

/** The margin around each cell, as a part of its side. */
const MARGIN = 0.05;
const ROW_HEIGHT = 50;

/** The shade deepens with the share read, but leaps the middle tones, on which no text has enough contrast. */
function shadeOf(percent: number) {
  if (percent === 0) return { fill: "sand", opacity: 0.7, tone: "second" } as const;
  if (percent < 50) return { fill: "outline", opacity: 0.3 + 0.007 * percent, tone: "text" } as const;
  return { fill: "ink", opacity: 0.4 + 0.006 * percent, tone: "onInk" } as const;
}

/** Only counts that divide 30, so that every row is full. */
const columnsIn = (room: number) => (room >= 600 ? 10 : room >= 350 ? 6 : room >= 260 ? 5 : 3);

function Shading({ juz, columns, rowHeight }: { juz: Share[]; columns: number; rowHeight: number }) {
  const palette = usePalette();
  // In points, because Android does not redraw a shape given in percentages when the window changes.
  const [width, measureWidth] = useMeasuredWidth();
  const cellWidth = width / columns;
  return (
    <View aria-hidden onLayout={measureWidth} style={StyleSheet.absoluteFill}>
      {width > 0 && (
        <Svg width={width} height={(juz.length / columns) * rowHeight}>
          {juz.map(({ percent }, index) => (
            <Rect
              key={index}
              x={((index % columns) + MARGIN) * cellWidth}
              y={(Math.floor(index / columns) + MARGIN) * rowHeight}
              width={(1 - 2 * MARGIN) * cellWidth}
              height={(1 - 2 * MARGIN) * rowHeight}
              rx={radius.small}
              fill={palette[shadeOf(percent).fill]}
              fillOpacity={shadeOf(percent).opacity}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}

export function KhatamGrid({ juz, onOpen }: { juz: Share[]; onOpen: (place: AyahPlace) => void }) {
  const t = useStrings(khatamStrings);
  const format = useFormat();
  // Measured on a cell, because a browser does not report enlarged text.
  const [textScale, setTextScale] = useState(1);
  const measure = ({ nativeEvent }: LayoutChangeEvent) =>
    setTextScale(Math.max(1, Math.floor(nativeEvent.layout.height) / typeScale.tag.lineHeight));
  const columns = columnsIn(useWindowDimensions().width / textScale);
  const rowHeight = ROW_HEIGHT * textScale;
  const rows = Array.from({ length: juz.length / columns }, (_, row) => row * columns);

  return (
    <View>
      <Shading juz={juz} columns={columns} rowHeight={rowHeight} />
      {rows.map((start) => (
        <View key={start} style={[styles.row, { height: rowHeight }]}>
          {juz.slice(start, start + columns).map(({ percent, resumeAt }, column) => (
            <Tappable
              key={column}
              aria-label={t.juzShare(start + column + 1, format.percent(percent))}
              onPress={() => onOpen(resumeAt)}
              style={styles.cell}
            >
              <Copy
                kind="tag"
                tone={shadeOf(percent).tone}
                onLayout={start + column === 0 ? measure : undefined}
              >
                {start + column + 1}
              </Copy>
              {percent > 0 && percent < 100 && (
                <Copy kind="caption" tone={shadeOf(percent).tone}>
                  {format.percent(percent)}
                </Copy>
              )}
            </Tappable>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  cell: { flex: 1, alignItems: "center", justifyContent: "center" },
});
