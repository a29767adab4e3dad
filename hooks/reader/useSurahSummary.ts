import { quranStrings } from "@/constants/strings/quran";
import { useLanguage } from "@/hooks/useLanguage";
import { useStrings } from "@/hooks/useStrings";
import { surahAt } from "@/utils/quran/surahs";

/** "The Cow · 286 ayahs" */
export function useSurahSummary(surah: number) {
  const t = useStrings(quranStrings);
  const language = useLanguage();
  const { nameTranslit, meaning, ayahCount } = surahAt(surah);
  const length = t.ayahs(ayahCount).replace(" ", "\u00a0");
  return meaning[language] === nameTranslit ? length : `${meaning[language]} · ${length}`;
}
