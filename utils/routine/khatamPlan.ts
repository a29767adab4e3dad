import { endOfDay } from "date-fns/endOfDay";
import { startOfDay } from "date-fns/startOfDay";

import type { AyahRead } from "@/types/learner";
import type { AyahPlace } from "@/types/quran";
import type { KhatamPlan } from "@/types/routine";
import { dayNumber, type LocalDate, noonOf, shiftDate, toInstant } from "@/utils/localDate";
import { AYAH_COUNT, fromAyahIndex, toAyahIndex } from "@/utils/quran/places";
import { WORD_COUNT, wordCountOf } from "@/utils/quran/words";

/** How far the khatam has come on a given day. Reading counts wherever in the app it was done. */
export interface KhatamStanding {
  today: LocalDate;
  wordsLeft: number;
  wordsReadToday: number;
  /** From the practice's place to the Quran's end, then from its beginning. */
  unreadAyahs(): Iterable<AyahPlace>;
}

export function khatamStanding(read: readonly AyahRead[], from: AyahPlace, today: LocalDate): KhatamStanding {
  const dayStart = toInstant(startOfDay(noonOf(today)));
  const dayEnd = toInstant(endOfDay(noonOf(today)));
  const isRead = new Uint8Array(AYAH_COUNT);
  let wordsLeft = WORD_COUNT;
  let wordsReadToday = 0;
  for (const row of read) {
    isRead[toAyahIndex(row)] = 1;
    wordsLeft -= wordCountOf(row);
    if (row.firstReadAt >= dayStart && row.firstReadAt <= dayEnd) wordsReadToday += wordCountOf(row);
  }

  function* unreadAyahs() {
    const start = toAyahIndex(from);
    for (let step = 0; step < AYAH_COUNT; step++) {
      const index = (start + step) % AYAH_COUNT;
      if (!isRead[index]) yield fromAyahIndex(index);
    }
  }
  return { today, wordsLeft, wordsReadToday, unreadAyahs };
}

export const hasDatePassed = ({ finishBy }: KhatamPlan, today: LocalDate) =>
  finishBy !== null && finishBy < today;

/** A plan by date works its amount out afresh whenever it is saved, so only its date tells it apart. */
export const sameGoal = (a: KhatamPlan, b: KhatamPlan) =>
  (a.finishBy ?? a.dailyWords) === (b.finishBy ?? b.dailyWords);

const shareOutUntil = (finishBy: LocalDate, words: number, today: LocalDate) =>
  Math.ceil(words / Math.max(1, dayNumber(finishBy) - dayNumber(today) + 1));

export const planByDate = (finishBy: LocalDate, standing: KhatamStanding): KhatamPlan => ({
  finishBy,
  dailyWords: Math.max(
    1,
    shareOutUntil(finishBy, standing.wordsLeft + standing.wordsReadToday, standing.today),
  ),
});

/** What is unread each morning is shared out again, which spreads missed days over the rest. */
const wordsAsked = (plan: KhatamPlan, unreadThatMorning: number, day: LocalDate) =>
  plan.finishBy === null || hasDatePassed(plan, day)
    ? plan.dailyWords
    : shareOutUntil(plan.finishBy, unreadThatMorning, day);

/** The first unread ayahs that hold at least that many words. */
export function takeUnread(standing: KhatamStanding, wanted: number) {
  const ayahs: AyahPlace[] = [];
  let words = 0;
  for (const place of standing.unreadAyahs()) {
    if (words >= wanted) break;
    ayahs.push(place);
    words += wordCountOf(place);
  }
  return { ayahs, words };
}

/** What is still to be read of today's portion. No ayahs once it is done. */
export function portionLeft(plan: KhatamPlan, standing: KhatamStanding) {
  const { today, wordsLeft, wordsReadToday } = standing;
  return takeUnread(standing, wordsAsked(plan, wordsLeft + wordsReadToday, today) - wordsReadToday);
}

/** The day of the last portion, if none is missed from today on. */
export function finishingDay(plan: KhatamPlan, standing: KhatamStanding): LocalDate {
  let { today: day, wordsLeft } = standing;
  let leftOfDay = portionLeft(plan, standing).words;
  for (const place of standing.unreadAyahs()) {
    if (leftOfDay <= 0) {
      day = shiftDate(day, 1);
      leftOfDay = wordsAsked(plan, wordsLeft, day);
    }
    leftOfDay -= wordCountOf(place);
    wordsLeft -= wordCountOf(place);
  }
  return day;
}
