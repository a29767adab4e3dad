import { bundledText } from "@/test/support/bundledText";
import type { SavedWord, Session } from "@/types/learner";
import { toLocalDate } from "@/utils/localDate";
import { fromAyahIndex } from "@/utils/quran/places";
import { firstSchedule } from "@/utils/schedule";

/** A word at a place such as "2:255:0", never rated and due at that time. */
export function wordDueAt(place: string, time: number): SavedWord {
  const [surah, ayah, wordIndex] = place.split(":").map(Number);
  const schedule = firstSchedule(time);
  const wordText = bundledText.word({ surah, ayah, wordIndex });
  return { id: place, surah, ayah, wordIndex, wordText, createdAt: schedule.dueAt, ...schedule };
}

export const sessionAt = (time: number, fields: Partial<Session> = {}): Session => ({
  id: String(time),
  mode: "recognition",
  startAt: new Date(time).toISOString(),
  endAt: new Date(time + 29_000).toISOString(),
  localDate: toLocalDate(time),
  wpm: 60,
  tashkeel: 1,
  wordsShown: 29,
  sourceType: "surah",
  sourceRef: "1",
  activeMs: 29_000,
  audioLed: false,
  ...fields,
});

export const firstAyahsRead = (count: number, time: number) =>
  Array.from({ length: count }, (_, index) => ({
    ...fromAyahIndex(index),
    firstReadAt: new Date(time).toISOString(),
  }));
