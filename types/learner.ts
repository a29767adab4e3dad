import * as z from "zod/mini";

import { MAX_NOTE_LENGTH } from "@/constants/limits";
import { reciterIds } from "@/constants/reciters";
import {
  ayahPlaceFields,
  countField,
  instantField,
  localDateField,
  shortTextField,
  tashkeelField,
  wordPlaceFields,
} from "@/types/fields";

export const savedWordSchema = z.object({
  id: shortTextField,
  ...wordPlaceFields,
  wordText: shortTextField,
  createdAt: instantField,
  intervalDays: z.number().check(z.nonnegative()),
  ease: z.number().check(z.positive()),
  dueAt: instantField,
  reps: countField,
});
export type SavedWord = z.infer<typeof savedWordSchema>;

export const reviewEventSchema = z.object({
  id: shortTextField,
  savedWordId: shortTextField,
  rating: z.enum(["again", "familiar", "comfortable"]),
  reviewedAt: instantField,
  /** Stored, so that travel rewrites no history. */
  localDate: localDateField,
  /** Stored, so that the event can be listed after its word is removed. */
  wordText: shortTextField,
});
export type ReviewEvent = z.infer<typeof reviewEventSchema>;

export const sessionSchema = z.object({
  id: shortTextField,
  mode: z.enum(["recognition", "guided", "selfTimed"]),
  startAt: instantField,
  endAt: instantField,
  localDate: localDateField,
  /** The display pace, or the measured rate when the audio or the learner led. */
  wpm: countField,
  tashkeel: tashkeelField,
  wordsShown: countField,
  sourceType: z.enum(["surah", "juz", "bookmark", "passage", "saved", "common", "warmup"]),
  /** What follows the colon in the source's link: "30", "2:255" or "2:1-2:20". */
  sourceRef: shortTextField,
  /** Elapsed time, pauses left out. */
  activeMs: z.number().check(z.nonnegative()),
  audioLed: z.boolean(),
});
export type Session = z.infer<typeof sessionSchema>;

export const bookmarkSchema = z.object({
  id: shortTextField,
  ...ayahPlaceFields,
  note: z.string().check(z.refine((note) => Array.from(note).length <= MAX_NOTE_LENGTH)),
  createdAt: instantField,
});
export type Bookmark = z.infer<typeof bookmarkSchema>;

export const ayahReadSchema = z.object({ ...ayahPlaceFields, firstReadAt: instantField });
export type AyahRead = z.infer<typeof ayahReadSchema>;

export const khatamSchema = z.object({ startedAt: instantField, finishedAt: instantField });
export type Khatam = z.infer<typeof khatamSchema>;

export const positionSchema = z.object({
  /** "daily" is today's practice; "glance" is an ayah opened in the Reader away from the place kept there. */
  mode: z.enum(["recognition", "guided", "daily", "reader", "glance"]),
  ...wordPlaceFields,
  /** As a link writes it: "surah:2", "juz:30" or "bookmark:2:255". */
  source: shortTextField,
  updatedAt: instantField,
});
export type Position = z.infer<typeof positionSchema>;

export const audioCacheEntrySchema = z.object({
  reciter: z.enum(reciterIds),
  ...ayahPlaceFields,
  /** Relative to the cache folder, which iOS moves on an update. */
  filePath: z.string(),
  bytes: countField,
  lastUsedAt: instantField,
});
export type AudioCacheEntry = z.infer<typeof audioCacheEntrySchema>;

export const lastBackupSchema = z.object({ savedAt: z.nullable(instantField) });
export type LastBackup = z.infer<typeof lastBackupSchema>;
