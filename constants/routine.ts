import type { AyahSpan } from "@/types/quran";

export const DAILY_MINUTES_RANGE = { min: 5, max: 30, step: 5 };

export const PRACTICE_STEPS = ["review", "drill", "guided", "done"] as const;

/** From a few lines a day to the whole Quran in a week. */
export const DAILY_WORDS_RANGE = { min: 50, max: 11_100, step: 50 };
export const PLAN_DAYS_RANGE = { min: 1, max: 3650 };

export const REREAD_WORDS_RANGE = { min: 50, max: 200 };
export const REREAD_ROUNDS = 3;
/** Two centuries: only a forged backup has more. */
export const MAX_READING_WEEKS = 10_000;

/** Short and plain, and not known by heart as the last surahs are, which would flatter the reading. */
export const PACE_PASSAGE: AyahSpan = { first: { surah: 25, ayah: 63 }, last: { surah: 25, ayah: 65 } };
