import { browseStrings } from "@/constants/strings/browse";
import { useStrings } from "@/hooks/useStrings";
import type { MissingPlace } from "@/types/search";
import { JUZ_COUNT } from "@/utils/quran/juz";
import { SURAH_COUNT, surahAt } from "@/utils/quran/surahs";

/** Says why a place does not exist. */
export function useMissingPlace() {
  const t = useStrings(browseStrings);
  return (missing: MissingPlace) => {
    if (missing.kind !== "ayah") {
      return missing.kind === "juz" ? t.quranHasJuz(JUZ_COUNT) : t.quranHasSurahs(SURAH_COUNT);
    }
    const { nameTranslit, ayahCount } = surahAt(missing.surah);
    return t.surahHasAyahs(nameTranslit, ayahCount);
  };
}
