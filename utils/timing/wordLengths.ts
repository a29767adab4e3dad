import { partAt, startOffsets } from "@/utils/quran/offsets";

import type { SoundKind } from "./sounds";

/** All in milliseconds, but for `breathAt`. */
export interface TimingWeights extends Record<SoundKind, number> {
  /** A recording that outlasts its text by this much holds a breath. */
  leastBreath: number;
  /** A breath, with the words that the reciter repeats after it. */
  breath: number;
  /** The shortest stretch between two pause signs that can need one. */
  leastBreathless: number;
  /** How far into that stretch it is taken, in thousandths. */
  breathAt: number;
}

const sum = (values: readonly number[]) => values.reduce((total, value) => total + value, 0);

/** The words after which a reciter most likely breathes: each time, within the longest stretch left. */
function breathingWords(sounds: SoundKind[][], lengths: number[], count: number, weights: TimingWeights) {
  const starts = startOffsets(lengths);
  const stops = starts.filter(
    (_, at) => at === 0 || at === lengths.length || sounds[at - 1].includes("pauseSign"),
  );
  const words: number[] = [];
  while (words.length < count) {
    const stretches = stops.slice(1).map((stop, index) => stop - stops[index]);
    const longest = Math.max(...stretches);
    if (longest < weights.leastBreathless) break;
    const index = stretches.indexOf(longest);
    const time = stops[index] + (longest * weights.breathAt) / 1000;
    stops.splice(index + 1, 0, time);
    words.push(partAt(starts, time));
  }
  return words;
}

/**
 * Each word's share of an ayah's recording. Time that the text cannot account for goes to the breaths
 * in its long stretches; with a duration of 0 the text alone decides.
 */
export function sharesByLength(sounds: SoundKind[][], durationMs: number, weights: TimingWeights): number[] {
  const lengths = sounds.map((kinds) => Math.max(weights.vowel, sum(kinds.map((kind) => weights[kind]))));
  const spareMs = durationMs - sum(lengths);
  if (spareMs > weights.leastBreath) {
    const words = breathingWords(sounds, lengths, Math.max(1, Math.round(spareMs / weights.breath)), weights);
    for (const word of words) lengths[word] += spareMs / words.length;
  }
  const total = sum(lengths);
  return lengths.map((length) => length / total);
}
