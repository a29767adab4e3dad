import { PACE_RANGE } from "@/constants/limits";
import { REREAD_WORDS_RANGE } from "@/constants/routine";
import type { AyahPlace, AyahSpan } from "@/types/quran";
import type { ReadingWeek } from "@/types/routine";
import { MINUTE_MS } from "@/utils/localDate";
import { AYAH_COUNT, fromAyahIndex, toAyahIndex } from "@/utils/quran/places";
import { wordCountIn } from "@/utils/quran/words";

import { passageNear } from "./passages";

/** Below this, the clock was left running: it is fifteen seconds a word. */
const SLOWEST_READING_WPM = 4;

export interface TimedPassage {
  passage: AyahSpan;
  startedAt: number;
  /** Active time, in whole milliseconds. */
  ms: number;
}

export const readingRate = (words: number, ms: number) => Math.round((words * MINUTE_MS) / ms);

export type TimeDoubt = "tooShort" | "tooLong";

/** Why no one could have read that many words aloud in that time. Undefined when they could. */
export function doubtAboutTime(words: number, ms: number): TimeDoubt | undefined {
  const rate = readingRate(words, ms);
  if (rate > PACE_RANGE.max) return "tooShort";
  return rate < SLOWEST_READING_WPM ? "tooLong" : undefined;
}

/** 50 to 200 words in whole ayahs. Too near the Quran's end, it begins before `from`. */
export function rereadPassage(from: AyahPlace, wanted: number): AyahSpan {
  let first = toAyahIndex(from);
  let last = toAyahIndex(passageNear(from, wanted).last);
  const span = () => ({ first: fromAyahIndex(first), last: fromAyahIndex(last) });
  while (wordCountIn(span()) > REREAD_WORDS_RANGE.max) last--;
  // No ayah has over 128 words, so reaching the least never passes the most.
  while (wordCountIn(span()) < REREAD_WORDS_RANGE.min) {
    if (last < AYAH_COUNT - 1) last++;
    else first--;
  }
  return span();
}

/** Each week's first-reading rate, the oldest first. */
export const weeklyRates = (weeks: readonly ReadingWeek[]) =>
  weeks
    .map(({ monday, words, ms }) => ({ date: monday, value: readingRate(words, ms) }))
    .sort((a, b) => (a.date < b.date ? -1 : 1));
