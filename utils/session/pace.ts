import { PACE_RANGE } from "@/constants/limits";
import { clamp } from "@/utils/clamp";
import { MINUTE_MS } from "@/utils/localDate";

/** How long each word is shown. */
export const turnMs = (wpm: number): number => MINUTE_MS / wpm;

/** The nearest pace that the slider offers. */
export const nearestPace = (wpm: number): number =>
  clamp(Math.round(wpm / PACE_RANGE.step) * PACE_RANGE.step, PACE_RANGE);

export const PACE_FEELINGS = ["tooFast", "aboutRight", "tooEasy"] as const;
export type PaceFeeling = (typeof PACE_FEELINGS)[number];

// The way down is the larger step: a pace that is too fast spoils a session, and an easy one does not.
const RUNG_SHARE = { tooFast: -0.1, tooEasy: 0.05 };

export function nextRung(wpm: number, feeling: PaceFeeling): number {
  if (feeling === "aboutRight") return wpm;
  const share = RUNG_SHARE[feeling];
  return nearestPace(wpm + Math.sign(share) * Math.max(PACE_RANGE.step, Math.abs(share) * wpm));
}
