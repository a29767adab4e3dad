import { DAY_MS, MINUTE_MS } from "@/utils/localDate";

export type Rating = "again" | "familiar" | "comfortable";

export interface Schedule {
  intervalDays: number;
  ease: number;
  dueAt: string;
  /** How many times the word has been rated. */
  reps: number;
}

const EASE = { first: 2.3, least: 1.3, most: 3 };
const AGAIN_WAIT_MS = 10 * MINUTE_MS;
const LONGEST_INTERVAL_DAYS = 36_500;

/** A newly saved word is due at once. */
export const firstSchedule = (now: number): Schedule => ({
  intervalDays: 0,
  ease: EASE.first,
  dueAt: new Date(now).toISOString(),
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
    ease: Math.min(EASE.most, Math.max(EASE.least, ease)),
    dueAt: new Date(now + wait).toISOString(),
    reps: before.reps + 1,
  };
}
