export interface Clock {
  /** Milliseconds since the epoch: for dates, never for durations. */
  now(): number;
  /** Milliseconds on a clock that cannot be set: for durations. */
  monotonic(): number;
}

export const systemClock: Clock = {
  now: () => Date.now(),
  monotonic: () => performance.now(),
};
