import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/Copy";
import { SurahName } from "@/components/quran/SurahName";
import { Rail } from "@/components/Rail";
import { Tappable } from "@/components/Tappable";
import { GUTTER, radius, space } from "@/constants/layout";
import { browseStrings } from "@/constants/strings/browse";
import { useFormat } from "@/hooks/useFormat";
import { usePalette } from "@/hooks/usePalette";
import { useStrings } from "@/hooks/useStrings";

interface Props {
  number: number;
  title: string;
  detail: string;
  /** Whose Arabic name stands on the right. */
  surah: number;
  /** How much of it has been read. */
  percent?: number;
  onPress: () => void;
}

/** A row of the Quran's table of contents, over a hairline. It brings its own gutters. */
export function IndexRow({ number, title, detail, surah, percent, onPress }: Props) {
  const t = useStrings(browseStrings);
  const format = useFormat();
  const palette = usePalette();
  return (
    <Tappable onPress={onPress} style={[styles.row, { borderColor: palette.border }]}>
      <Copy kind="tag" tone="second" centered style={[styles.number, { backgroundColor: palette.sand }]}>
        {number}
      </Copy>
      <View style={styles.wording}>
        <Copy kind="label">{title}</Copy>
        <Copy kind="detail" tone="quiet">
          {detail}
        </Copy>
        {percent ? (
          <View style={styles.share}>
            <View style={styles.rail}>
              <Rail share={percent / 100} tone="bronze" />
            </View>
            <Copy kind="caption" tone="bronze">
              {t.shareRead(format.percent(percent))}
            </Copy>
          </View>
        ) : null}
      </View>
      <SurahName surah={surah} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: space.md,
    marginHorizontal: GUTTER,
    paddingVertical: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  number: {
    minWidth: 38,
    paddingHorizontal: space.xs,
    paddingVertical: 10,
    borderRadius: radius.small,
    overflow: "hidden",
  },
  wording: { flex: 1, gap: 2 },
  share: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: space.sm },
  rail: { width: 56 },
});
