import type { PracticeMode } from "@/types/practice";
import type { AyahPlace, TashkeelLevel, WordPlace } from "@/types/quran";
import { wordCountOf } from "@/utils/quran/words";

import { turnMs } from "./pace";
import { readStopwatch, type Stopwatch } from "./stopwatch";
import type { Tally } from "./tally";
import type { Track } from "./track";

export interface RunSettings {
  wpm: number;
  tashkeel: TashkeelLevel;
  /** How often each ayah is read. Infinity stays on it until time is up. */
  repeats: number;
  /** The recitation leads the highlight. */
  listen: boolean;
  /** After the reciter, the ayah is lit again in silence. */
  yourTurn: boolean;
}

/** One reading of an ayah in Guided Reading. */
export interface Pass {
  /** Differs for every pass, also over the same ayah. */
  id: number;
  /** Which repeat this is, from 1. */
  round: number;
  /** The reciter's pass follows the player. The other two follow the clock. */
  voice: "reciter" | "learner" | "pace";
  /** The ayah's first word, unless the pass picks up in the middle. */
  from: WordPlace;
  /** The time for each word of the ayah, in place of the pace: the learner gets what the reciter took. */
  turnsMs?: readonly number[];
}

/** The state of a session in either mode. */
export interface Run {
  mode: PracticeMode;
  track: Track;
  limitMs: number;
  settings: RunSettings;
  status: "ready" | "running" | "paused" | "ended";
  ending: "time" | "source" | "learner" | null;
  watch: Stopwatch;
  index: number;
  place: WordPlace;
  /** False while the reciter has not reached the word. */
  lit: boolean;
  /** The active time at which the word's turn ends. */
  deadline: number;
  pass: Pass;
  tally: Tally;
  /** The ayahs that were lit to their end, in that order. */
  ayahsRead: readonly AyahPlace[];
}

export const elapsedMs = (run: Run, now: number): number => readStopwatch(run.watch, now);

export const isLed = (run: Run): boolean => run.pass.voice === "reciter";

/** Infinity when no clock will move the word. Negative when it is late. */
export const msToNextWord = (run: Run, now: number): number =>
  run.status === "running" && !isLed(run) ? run.deadline - elapsedMs(run, now) : Infinity;

export const ayahStartIndex = (run: Run): number => run.index - run.place.wordIndex;

export const nextAyahIndex = (run: Run): number => ayahStartIndex(run) + wordCountOf(run.place);

/** Where a step leads: a word on in a drill, an ayah on in Guided Reading. Null past either end. */
export function stepTarget(run: Run, direction: -1 | 1): number | null {
  const byAyah = run.mode === "guided";
  const inNeighbouringAyah = () => (direction > 0 ? nextAyahIndex(run) : ayahStartIndex(run) - 1);
  const index = byAyah ? inNeighbouringAyah() : run.index + direction;
  if (index < 0 || index >= run.track.length) return null;
  return byAyah ? index - run.track.at(index).wordIndex : index;
}

/** Until the time or the words run out. Infinity when there is no limit and the words cannot be timed. */
export function timeLeftMs(run: Run, now: number): number {
  const { wpm, listen, repeats } = run.settings;
  const wordsEndAt =
    listen || repeats > 1 ? Infinity : run.deadline + (run.track.length - run.index - 1) * turnMs(wpm);
  return Math.max(0, Math.min(run.limitMs, wordsEndAt) - elapsedMs(run, now));
}

/** From 0 to 1, by the time or by the words, whichever is nearer its end. */
export function shareDone(run: Run, now: number): number {
  const { start, length } = run.track;
  return Math.min(1, Math.max(elapsedMs(run, now) / run.limitMs, (run.index - start) / (length - start)));
}
