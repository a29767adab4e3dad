import { MAX_BOOKMARKS, MAX_SAVED_WORDS } from "@/constants/limits";
import { freshState } from "@/store";
import type { TableRows } from "@/store/persistence/tableRows";
import type { ReviewEvent, SavedWord, Session } from "@/types/learner";
import type { QuranText } from "@/types/quran";
import {
  DAY_MS,
  type LocalDate,
  MINUTE_MS,
  noonOf,
  shiftDate,
  toInstant,
  toLocalDate,
} from "@/utils/localDate";
import { AYAH_COUNT, fromAyahIndex } from "@/utils/quran/places";
import { SURAH_COUNT } from "@/utils/quran/surahs";
import { fromWordOffset, WORD_COUNT } from "@/utils/quran/words";

const SESSIONS_A_DAY = 3;
const REVIEWS_A_DAY = 40;
/** Saved words, bookmarks and ayahs read grow evenly, and reach their limits after this many years. */
const YEARS_TO_FILL = 10;

interface Day {
  date: LocalDate;
  /** When the day's practice begins. */
  start: number;
}

const times = <Row>(count: number, make: (index: number) => Row) =>
  Array.from({ length: Math.max(1, Math.round(count)) }, (_, index) => make(index));

/** As long as a real id, so that sizes are true. */
const idOf = (kind: string, index: number) => kind + String(index).padStart(11, "0");

/** Visits every place once, in a scattered order: the stride is a prime that divides neither count. */
const scattered = (index: number, count: number) => (index * 7919) % count;

function savedWord(text: QuranText, index: number, day: Day, now: number): SavedWord {
  const place = fromWordOffset(scattered(index, WORD_COUNT));
  const daysAhead = Math.floor(index / REVIEWS_A_DAY);
  return {
    id: idOf("w", index),
    ...place,
    wordText: text.word(place),
    createdAt: toInstant(day.start),
    intervalDays: 3 + daysAhead * 1.2,
    ease: (13 + (index % 18)) / 10,
    dueAt: toInstant(now - MINUTE_MS + daysAhead * DAY_MS),
    reps: 1 + (index % 40),
  };
}

function session(index: number, day: Day, progress: number): Session {
  const turn = index % SESSIONS_A_DAY;
  const start = day.start + (10 + turn * 6) * MINUTE_MS;
  const audioLed = turn === 2;
  const wpm = audioLed ? 44 : 5 * Math.round(12 + 20 * progress + 2 * Math.sin(index / 40));
  return {
    id: idOf("s", index),
    mode: turn === 0 ? "recognition" : "guided",
    startAt: toInstant(start),
    endAt: toInstant(start + 5 * MINUTE_MS),
    localDate: day.date,
    wpm,
    tashkeel: 1,
    wordsShown: wpm * 5,
    sourceType: "surah",
    sourceRef: String(1 + (Math.floor(index / SESSIONS_A_DAY) % SURAH_COUNT)),
    activeMs: 5 * MINUTE_MS,
    audioLed,
  };
}

const review = (index: number, day: Day, word: SavedWord): ReviewEvent => ({
  id: idOf("r", index),
  savedWordId: word.id,
  rating: (["comfortable", "familiar", "comfortable", "again", "familiar"] as const)[index % 5],
  reviewedAt: toInstant(day.start + (index % REVIEWS_A_DAY) * 8_000),
  localDate: day.date,
  wordText: word.wordText,
});

function daysUpTo(now: number, count: number): Day[] {
  const halfHourAgo = Math.max(new Date(now).setHours(0, 0, 0, 0), now - 30 * MINUTE_MS);
  const dates = times(count, (back) => shiftDate(toLocalDate(now), -back)).reverse();
  return dates.map((date) => ({ date, start: Math.min(noonOf(date), halfHourAgo) }));
}

/** A learner with 3 sessions and 40 reviews on every day up to today. The same arguments give the same rows. */
export function heavyLearner(text: QuranText, years: number, now: number) {
  const days = daysUpTo(now, years * 365);
  const filled = Math.min(1, years / YEARS_TO_FILL);
  const spread = <Row>(limit: number, make: (index: number, day: Day) => Row) =>
    times(limit * filled, (index) => make(index, days[Math.floor((index / (limit * filled)) * days.length)]));
  const daily = <Row>(perDay: number, make: (index: number, day: Day) => Row) =>
    times(days.length * perDay, (index) => make(index, days[Math.floor(index / perDay)]));

  const { preferences, routine } = freshState("en");
  const savedWords = spread(MAX_SAVED_WORDS, (index, day) => savedWord(text, index, day, now));
  const place = { surah: 2, ayah: 142 };
  return {
    preferences: [preferences],
    savedWords,
    reviewEvents: daily(REVIEWS_A_DAY, (index, day) =>
      review(index, day, savedWords[index % savedWords.length]),
    ),
    sessions: daily(SESSIONS_A_DAY, (index, day) =>
      session(index, day, index / SESSIONS_A_DAY / days.length),
    ),
    bookmarks: spread(MAX_BOOKMARKS, (index, { start }) => ({
      id: idOf("b", index),
      ...fromAyahIndex(scattered(index, AYAH_COUNT)),
      note: index % 3 === 0 ? "Read this one again slowly, minding the long vowels." : "",
      createdAt: toInstant(start),
    })),
    ayahsRead: spread(AYAH_COUNT, (index, { start }) => ({
      ...fromAyahIndex(index),
      firstReadAt: toInstant(start),
    })),
    khatams: [],
    positions: (["reader", "guided", "recognition"] as const).map((mode) => ({
      mode,
      ...place,
      wordIndex: 0,
      source: "surah:2",
      updatedAt: toInstant(now),
    })),
    routine: [{ ...routine, nextPlace: place, invitationAnswered: true, aimExplained: true }],
    readingWeeks: days
      .filter(({ start }) => new Date(start).getDay() === 1)
      .map(({ date }, week) => ({
        monday: date,
        words: 100 + Math.round(week / 6) + (week % 5),
        ms: 150_000,
      })),
  } satisfies TableRows;
}
