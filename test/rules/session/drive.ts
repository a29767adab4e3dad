import { systemClock } from "@/services/clock";
import { createSessionRunner } from "@/services/sessionRunner";
import { createAppStore } from "@/store";
import { selectPosition } from "@/store/positions";
import { createSessionRecorder } from "@/store/sessionRecorder";
import type { SessionPlan, SessionResult } from "@/types/practice";
import { formatPlace } from "@/utils/quran/places";
import { formatWordPlace } from "@/utils/quran/words";

export const surah = (number: number) => ({ type: "surah", surah: number }) as const;

/** Starts the real runner and recorder on a real store. The caller turns on Jest's fake clock. */
export function drive(changes: Partial<SessionPlan> = {}, store = createAppStore("en"), clock = systemClock) {
  const plan: SessionPlan = {
    mode: "recognition",
    source: surah(1),
    wpm: 60,
    tashkeel: 1,
    minutes: 1,
    ...changes,
  };
  const runner = createSessionRunner(plan, clock);
  const record = createSessionRecorder(plan, clock, store.dispatch);
  const origin = clock.monotonic();
  const turns: { word: string; at: number }[] = [];
  const writes: number[] = [];
  const results: SessionResult[] = [];

  runner.subscribe(() => {
    const { place, lit } = runner.getRun();
    const word = formatWordPlace(place);
    if (lit && turns.at(-1)?.word !== word) turns.push({ word, at: clock.monotonic() - origin });
  });
  const leave = runner.start((run) => {
    writes.push(clock.monotonic() - origin);
    results.push(record(run));
  });

  return {
    store,
    turns,
    writes,
    leave,
    send: runner.send,
    run: runner.getRun,
    word: () => formatWordPlace(runner.getRun().place),
    result: () => results[results.length - 1],
    sessions: () => store.getState().sessions.rows,
    position: () => selectPosition(store.getState(), plan.mode),
    ayahsRead: () => store.getState().ayahsRead.map(formatPlace),
  };
}
