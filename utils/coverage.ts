import type { AyahPlace, AyahSpan } from "@/types/quran";
import { clamp } from "@/utils/clamp";
import { JUZ_NUMBERS, juzSpan } from "@/utils/quran/juz";
import { AYAH_COUNT, fromAyahIndex, toAyahIndex } from "@/utils/quran/places";
import { SURAHS, surahSpan } from "@/utils/quran/surahs";

/** How much of one stretch of the Quran has been read. */
export interface Share {
  read: number;
  total: number;
  percent: number;
  /** Its first unread ayah, or its start once all is read. */
  resumeAt: AyahPlace;
}

interface Coverage {
  whole: Share;
  /** In order, so juz 1 and surah 1 are at index 0. */
  juz: Share[];
  surahs: Share[];
}

/** Rounded, but 100 only when all is read and 0 only when nothing is. */
export function percentRead(read: number, total: number): number {
  const percent = Math.round((100 * read) / total);
  return read === 0 || read === total ? percent : clamp(percent, { min: 1, max: 99 });
}

export function coverageOf(ayahsRead: readonly AyahPlace[]): Coverage {
  const marks = new Uint8Array(AYAH_COUNT);
  for (const place of ayahsRead) marks[toAyahIndex(place)] = 1;

  const shareBetween = (first: number, last: number): Share => {
    const stretch = marks.subarray(first, last + 1);
    const read = stretch.reduce((sum, mark) => sum + mark, 0);
    return {
      read,
      total: stretch.length,
      percent: percentRead(read, stretch.length),
      resumeAt: fromAyahIndex(first + Math.max(0, stretch.indexOf(0))),
    };
  };
  const shareOf = ({ first, last }: AyahSpan) => shareBetween(toAyahIndex(first), toAyahIndex(last));

  return {
    whole: shareBetween(0, AYAH_COUNT - 1),
    juz: JUZ_NUMBERS.map((juz) => shareOf(juzSpan(juz))),
    surahs: SURAHS.map(({ number }) => shareOf(surahSpan(number))),
  };
}
