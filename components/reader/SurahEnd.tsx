import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/Copy";
import { Icon } from "@/components/Icon";
import { SurahName } from "@/components/quran/SurahName";
import { Surface } from "@/components/Surface";
import { GUTTER, space } from "@/constants/layout";
import { readerStrings } from "@/constants/strings/reader";
import { useStrings } from "@/hooks/useStrings";
import { SURAH_COUNT, surahAt } from "@/utils/quran/surahs";

/** Leads on to the next surah, and from the last back to the first. */
export function SurahEnd({ surah }: { surah: number }) {
  const t = useStrings(readerStrings);
  const next = (surah % SURAH_COUNT) + 1;
  return (
    <View style={styles.end}>
      <Copy kind="detail" tone="quiet" centered>
        {t.endOf(surahAt(surah).nameTranslit)}
      </Copy>
      <Surface kind="sand" onPress={() => router.replace(`/reader/${next}`)} style={styles.next}>
        <View style={styles.wording}>
          <Copy kind="eyebrow" tone="second">
            {next === 1 ? t.fromTheStart : t.nextSurah}
          </Copy>
          <Copy kind="section">{surahAt(next).nameTranslit}</Copy>
        </View>
        <SurahName surah={next} />
        <Icon name="chevron-right" tone="second" />
      </Surface>
    </View>
  );
}

const styles = StyleSheet.create({
  end: { gap: space.md, padding: GUTTER, paddingVertical: space.xxl },
  next: { flexDirection: "row", alignItems: "center", gap: space.xs },
  wording: { flex: 1, gap: 2 },
});
