import type { HighlightTiming } from "@/constants/guidedOptions";
import type { ReciterId } from "@/constants/reciters";
import weights from "@/constants/timingWeights.json";

import { soundsOf } from "./sounds";
import { sharesByLength } from "./wordLengths";

/** The weights are in this reciter's tempo. Beside a slower one's, every ayah would seem to hold a breath. */
export const MEASURED_RECITER: ReciterId = "alafasy";

/** Gives each word's share of an ayah's recording, from the recording's duration (0 while unknown). */
export function wordTimer(words: readonly string[], timing: HighlightTiming, reciter: ReciterId) {
  if (timing === "even") return () => words.map(() => 1 / words.length);
  const sounds = soundsOf(words);
  return (durationMs: number) =>
    sharesByLength(sounds, reciter === MEASURED_RECITER ? durationMs : 0, weights);
}
