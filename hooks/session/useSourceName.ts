import { quranStrings } from "@/constants/strings/quran";
import { sessionStrings } from "@/constants/strings/session";
import { useFormat } from "@/hooks/useFormat";
import { useStrings } from "@/hooks/useStrings";
import type { PracticeSource } from "@/types/practice";
import { formatNamedPlace, namePassage } from "@/utils/quran/places";
import { surahAt } from "@/utils/quran/surahs";

export function useSourceName() {
  const t = useStrings(sessionStrings);
  const { juz } = useStrings(quranStrings);
  const format = useFormat();
  return (source: PracticeSource): string => {
    switch (source.type) {
      case "surah":
        return surahAt(source.surah).nameTranslit;
      case "juz":
        return juz(source.juz);
      case "bookmark":
        return formatNamedPlace(source.place);
      case "passage":
        return namePassage(source.span);
      case "saved":
        return t.savedSet;
      case "common":
        return t.commonSet(format.number(source.size));
      case "warmup":
        return t.warmUpOf(namePassage(source.span));
    }
  };
}
