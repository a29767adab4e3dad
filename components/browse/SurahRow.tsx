import { useSurahSummary } from "@/hooks/reader/useSurahSummary";
import { surahAt } from "@/utils/quran/surahs";

import { IndexRow } from "./IndexRow";

export function SurahRow(props: { surah: number; percent?: number; onPress: () => void }) {
  const { surah } = props;
  return (
    <IndexRow {...props} number={surah} title={surahAt(surah).nameTranslit} detail={useSurahSummary(surah)} />
  );
}
