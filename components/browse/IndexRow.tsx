import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/Copy";
import { SurahName } from "@/components/quran/SurahName";
import { Rail } from "@/components/Rail";
import { Tappable } from "@/components/Tappable";
import { GUTTER, radius, space } from "@/constants/layout";
import { browseStrings } from "@/constants/strings/browse";
import { quranStrings } from "@/constants/strings/quran";
import { useSurahSummary } from "@/hooks/reader/useSurahSummary";
import { useFormat } from "@/hooks/useFormat";
import { usePalette } from "@/hooks/usePalette";
import { useStrings } from "@/hooks/useStrings";
import { juzSpan } from "@/utils/quran/juz";
import { formatNamedPlace, formatPlace } from "@/utils/quran/places";
import { surahAt, surahSpan } from "@/utils/quran/surahs";

interface Props {
  kind: "surah" | "juz";
  number: number;
  /** How much of it has been read. */
  percent?: number;
  onPress: () => void;
}

/** A row's words, and the surah whose Arabic name stands on its right. */
function useWording(kind: Props["kind"], number: number) {
  const t = useStrings(quranStrings);
  const { first, last } = kind === "juz" ? juzSpan(number) : surahSpan(number);
  const { surah } = first;
  const summary = useSurahSummary(surah);
  return kind === "juz"
    ? { surah, title: t.juz(number), detail: `${formatNamedPlace(first)} – ${formatPlace(last)}` }
    : { surah, title: surahAt(surah).nameTranslit, detail: summary };
}

/** A row of the Quran's table of contents, over a hairline. It brings its own gutters. */
export function IndexRow({ kind, number, percent, onPress }: Props) {
  const { surah, title, detail } = useWording(kind, number);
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
