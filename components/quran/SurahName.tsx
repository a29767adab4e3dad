import { padded } from "@/utils/quran/metrics";
import { surahAt } from "@/utils/quran/surahs";

import { ArabicLine } from "./ArabicLine";

/** A surah's name in Arabic. It has no marks, so its box gives back the room kept for them. */
export function SurahName({ surah, size = 22 }: { surah: number; size?: number }) {
  return (
    <ArabicLine size={size} style={{ marginTop: -size, marginBottom: -size / 4, pointerEvents: "none" }}>
      {padded(surahAt(surah).nameAr)}
    </ArabicLine>
  );
}
