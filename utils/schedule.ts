import type { ReviewEvent, SavedWord } from "@/types/learner";
import { clamp } from "@/utils/clamp";
import { DAY_MS, MINUTE_MS, toInstant } from "@/utils/localDate";

export type Rating = ReviewEvent["rating"];

type Schedule = Pick<SavedWord, "intervalDays" | "ease" | "dueAt" | "reps">;

export const RATINGS: readonly Rating[] = ["again", "familiar", "comfortable"];

const EASE = { first: 2.3, min: 1.3, max: 3 };
const AGAIN_WAIT_MS = 10 * MINUTE_MS;
const LONGEST_INTERVAL_DAYS = 36_500;

/** A newly saved word is due at once. */
export const firstSchedule = (now: number): Schedule => ({
  intervalDays: 0,
  ease: EASE.first,
  dueAt: toInstant(now),
  reps: 0,
});

const rules: Record<Rating, { easeStep: number; interval: (before: Schedule) => number }> = {
  again: { easeStep: -0.2, interval: () => 0 },
  familiar: { easeStep: 0, interval: ({ intervalDays }) => Math.max(1, intervalDays * 1.2) },
  comfortable: { easeStep: 0.1, interval: ({ intervalDays, ease }) => Math.max(3, intervalDays * ease) },
};

export function nextSchedule(before: Schedule, rating: Rating, now: number): Schedule {
  const { easeStep, interval } = rules[rating];
  const intervalDays = Math.min(LONGEST_INTERVAL_DAYS, interval(before));
  // Rounded, so that steps of a tenth do not gather binary dust.
  const ease = Math.round((before.ease + easeStep) * 100) / 100;
  // In milliseconds, because adding calendar days would cut 1.2 days down to 1.
  const wait = rating === "again" ? AGAIN_WAIT_MS : Math.round(intervalDays * DAY_MS);
  return {
    intervalDays,
    ease: clamp(ease, EASE),
    dueAt: toInstant(now + wait),
    reps: before.reps + 1,
  };
}

interface Wait {
  amount: number;
  unit: "minute" | "day" | "month" | "year";
}

/** How long a rating would put a word away, rounded for a label. */
export function waitAfter(word: Schedule, rating: Rating): Wait {
  const days = nextSchedule(word, rating, 0).intervalDays;
  const rounded = (amount: number) => Number(amount.toFixed(amount < 10 ? 1 : 0));
  if (days === 0) return { amount: AGAIN_WAIT_MS / MINUTE_MS, unit: "minute" };
  if (days < 60) return { amount: rounded(days), unit: "day" };
  if (days < 365) return { amount: rounded(days / 30.4), unit: "month" };
  return { amount: rounded(days / 365), unit: "year" };
}
