import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/Copy";
import { SurahName } from "@/components/quran/SurahName";
import { Rail } from "@/components/Rail";
import { space } from "@/constants/layout";
import { todayStrings } from "@/constants/strings/today";
import { useStrings } from "@/hooks/useStrings";
import type { DailyPractice } from "@/types/routine";
import { formatPlace, sameAyah } from "@/utils/quran/places";
import { surahAt } from "@/utils/quran/surahs";
import { shareOfStep, stepsOf } from "@/utils/routine/steps";

/** A practice's passage, over a rail for each of its steps. */
export function PracticeOutline({ practice }: { practice: DailyPractice }) {
  const t = useStrings(todayStrings);
  const { first, last } = practice.passage;
  const end = formatPlace(last);
  return (
    <>
      <View>
        <View style={styles.names}>
          <Copy kind="title" style={styles.name}>
            {surahAt(first.surah).nameTranslit}
          </Copy>
          <SurahName surah={first.surah} size={26} />
        </View>
        <Copy kind="detail">{sameAyah(first, last) ? end : t.range(formatPlace(first), end)}</Copy>
      </View>
      <View style={styles.steps}>
        {stepsOf(practice).map((step) => (
          <View key={step} style={styles.step}>
            <Rail share={shareOfStep(practice, step)} trackTone="page" />
            <Copy kind="caption">{t.steps[step]}</Copy>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  names: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "flex-end" },
  name: { flexGrow: 1, flexShrink: 1 },
  steps: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginVertical: space.xs },
  step: { flexGrow: 1, minWidth: "30%", gap: 6 },
});
