import * as z from "zod/mini";

import { PACE_RANGE } from "@/constants/limits";
import { DAILY_MINUTES_RANGE, PRACTICE_STEPS } from "@/constants/routine";
import {
  ayahPlaceFields,
  countField,
  instantField,
  intBetween,
  localDateField,
  tashkeelField,
  wordPlaceFields,
} from "@/types/fields";

const ayahField = z.object(ayahPlaceFields);
const amountField = z.int().check(z.positive());

const dailyPracticeSchema = z.object({
  date: localDateField,
  passage: z.object({ first: ayahField, last: ayahField }),
  wordsToReview: countField,
  wordsReviewed: countField,
  step: z.enum([...PRACTICE_STEPS, "done"]),
  /** Where the drill or the guided reading resumes. */
  place: z.object(wordPlaceFields),
  wpm: intBetween(PACE_RANGE),
  tashkeel: tashkeelField,
  /** When the passage's first word was shown. */
  startAt: z.nullable(instantField),
  wordsShown: countField,
  elapsedMs: countField,
  /** The latest session's share of those two totals, which its next checkpoint replaces. */
  counted: z.nullable(z.object({ startAt: instantField, wordsShown: countField, elapsedMs: countField })),
  /** The recitation led the reading, in place of `wpm`. */
  audioLed: z.boolean(),
});
export type DailyPractice = z.infer<typeof dailyPracticeSchema>;

const khatamPlanSchema = z.object({
  /** Null for a plan by daily amount. */
  finishBy: z.nullable(localDateField),
  /** A plan by date keeps its first day's amount here, and returns to it once the date has passed. */
  dailyWords: amountField,
});
export type KhatamPlan = z.infer<typeof khatamPlanSchema>;

const reminderSchema = z.object({
  on: z.boolean(),
  hour: intBetween({ min: 0, max: 23 }),
  minute: intBetween({ min: 0, max: 59 }),
});
export type Reminder = z.infer<typeof reminderSchema>;

export const routineSchema = z.object({
  dailyMinutes: intBetween(DAILY_MINUTES_RANGE),
  /** The first ayah that the daily practice has not read through. */
  nextPlace: ayahField,
  /** The latest practice begun, finished or not. */
  practice: z.nullable(dailyPracticeSchema),
  plan: z.nullable(khatamPlanSchema),
  reminder: reminderSchema,
  /** Where Read it again goes on. Null until it has been used. */
  rereadPlace: z.nullable(ayahField),
  invitationAnswered: z.boolean(),
  /** The learner has been told that measured recitation, not speed, is the aim. */
  aimExplained: z.boolean(),
});
export type Routine = z.infer<typeof routineSchema>;

/** One week's first readings, summed, so that ten years are 522 rows. Each reading is also a Session. */
export const readingWeekSchema = z.object({ monday: localDateField, words: amountField, ms: amountField });
export type ReadingWeek = z.infer<typeof readingWeekSchema>;
