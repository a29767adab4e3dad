import type { AyahPlace, AyahSpan, TashkeelLevel, WordPlace } from "./quran";

export type PracticeMode = "recognition" | "guided";

/** A stretch of the Quran, read in order. */
export type TextSource =
  | { type: "surah"; surah: number }
  | { type: "juz"; juz: number }
  | { type: "bookmark"; place: AyahPlace }
  | { type: "passage"; span: AyahSpan };

/** Words picked from here and there, for Word Recognition only. */
export type WordSetSource =
  { type: "saved" } | { type: "common"; size: number } | { type: "warmup"; span: AyahSpan };

export type PracticeSource = TextSource | WordSetSource;

/** All that it takes to start a session. */
export interface SessionPlan {
  mode: PracticeMode;
  source: PracticeSource;
  /** The words of a word set, in the order in which they are shown. */
  wordSet?: readonly WordPlace[];
  /** Where to start in a text source. Its first word when left out. */
  from?: WordPlace;
  wpm: number;
  tashkeel: TashkeelLevel;
  /** Null runs until the source ends. */
  minutes: number | null;
  /** Guided Reading only: the recitation leads. */
  listen?: boolean;
  /** A step of today's practice, which keeps its own Position and leaves the mode's alone. */
  isDaily?: boolean;
}

/** The indexes from `start` up to, but without, `end`. */
export interface Stretch {
  start: number;
  end: number;
}

/** How far a session has come, at a checkpoint or at its end. */
export interface SessionResult {
  plan: SessionPlan;
  startAt: string;
  /** False for a session too short to be stored. */
  recorded: boolean;
  /** The source ran out. */
  finished: boolean;
  /** How much of the planned session was done, from 0 to 1. */
  share: number;
  /** The word to resume at. The source's last word once it is finished. */
  place: WordPlace;
  /** Which of the source's words were shown. */
  shown: readonly Stretch[];
  wordsShown: number;
  elapsedMs: number;
  /** Weighted by the words shown at each pace. */
  wpm: number;
  /** The settings as the learner left them. */
  last: Required<Pick<SessionPlan, "wpm" | "tashkeel" | "listen">>;
  audioLed: boolean;
}
