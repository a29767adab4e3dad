import type { AyahSpan } from "@/types/quran";

export const DAILY_MINUTES_RANGE = { min: 5, max: 30, step: 5 };

export const PRACTICE_STEPS = ["review", "drill", "guided"] as const;

/** From a few lines to two juz. */
export const DAILY_WORDS_RANGE = { min: 50, max: 5200, step: 50 };
export const LONGEST_PLAN_DAYS = 3653;

export const REREAD_WORDS_RANGE = { min: 50, max: 200 };
export const REREAD_LENGTHS = [50, 120, 200] as const;
export const REREAD_ROUNDS = 3;
/** Two centuries: only a forged backup has more. */
export const MAX_READING_WEEKS = 10_000;

/** Short and plain, and not known by heart as the last surahs are, which would flatter the reading. */
export const PACE_PASSAGE: AyahSpan = { first: { surah: 25, ayah: 63 }, last: { surah: 25, ayah: 65 } };
