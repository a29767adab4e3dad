import surahs from "@/assets/quran/surahs.json";
import type { AyahPlace, AyahSpan, Surah } from "@/types/quran";
import { isWholeBetween } from "./offsets";

export const SURAHS: readonly Surah[] = surahs;
export const SURAH_COUNT = SURAHS.length;

/** The ayah whose words, and whose recitation, serve as the heading of the other surahs. */
export const BASMALA: AyahPlace = { surah: 1, ayah: 1 };

export const isSurahNumber = (surah: number) => isWholeBetween(surah, 1, SURAH_COUNT);

export const surahAt = (surah: number): Surah => SURAHS[surah - 1];

export const surahSpan = (surah: number): AyahSpan => ({
  first: { surah, ayah: 1 },
  last: { surah, ayah: surahAt(surah).ayahCount },
});

/** In Al-Fatihah the basmala is the first ayah, and At-Tawbah has none. */
export const hasBasmalaHeading = (surah: number) => surah !== 1 && surah !== 9;
