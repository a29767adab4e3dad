/** Counts active time. Every `now` is a reading of a monotonic clock, in milliseconds. */
export interface Stopwatch {
  bankedMs: number;
  runningSince: number | null;
}

export const IDLE_STOPWATCH: Stopwatch = { bankedMs: 0, runningSince: null };

export const readStopwatch = ({ bankedMs, runningSince }: Stopwatch, now: number): number =>
  runningSince === null ? bankedMs : bankedMs + (now - runningSince);

export const startStopwatch = (watch: Stopwatch, now: number): Stopwatch => ({
  bankedMs: watch.bankedMs,
  runningSince: watch.runningSince ?? now,
});

export const stopStopwatch = (watch: Stopwatch, now: number): Stopwatch => ({
  bankedMs: readStopwatch(watch, now),
  runningSince: null,
});
