import type { SessionPlan } from "@/types/practice";
import { createListeners } from "@/utils/listeners";
import { msToCheckpoint } from "@/utils/session/checkpoints";
import { applyEvent, openRun, type RunEvent } from "@/utils/session/engine";
import { elapsedMs, msToNextWord, type Run } from "@/utils/session/run";

import type { Clock } from "./clock";

export interface SessionRunner {
  /**
   * Starts the clock, and returns what stops it. `keep` is called whenever the run should be stored:
   * at checkpoints while it runs, and at once on any change while it does not.
   */
  start(keep: (run: Run) => void): () => void;
  getRun(): Run;
  send(event: RunEvent): void;
  subscribe(listener: () => void): () => void;
}

/** Drives the engine with one timer. */
export function createSessionRunner(plan: SessionPlan, clock: Clock): SessionRunner {
  const { notify, subscribe } = createListeners();
  let run = openRun(plan);
  let kept = { elapsedMs: 0, passId: run.pass.id };
  let keep: ((run: Run) => void) | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function checkpoint() {
    kept = { elapsedMs: elapsedMs(run, clock.monotonic()), passId: run.pass.id };
    keep?.(run);
  }

  function arm() {
    clearTimeout(timer);
    if (run.status !== "running") return;
    const now = clock.monotonic();
    const toWord = msToNextWord(run, now);
    const toCheckpoint = msToCheckpoint(run, kept, now);
    const wake = () => {
      if (toCheckpoint < toWord) checkpoint();
      else send({ type: "tick" });
      arm();
    };
    timer = setTimeout(wake, Math.max(0, Math.ceil(Math.min(toWord, toCheckpoint))));
  }

  function send(event: RunEvent) {
    const next = applyEvent(run, event, clock.monotonic());
    if (next === run) return;
    run = next;
    arm();
    if (run.status === "paused" || run.status === "ended") checkpoint();
    notify();
  }

  return {
    start(keeper) {
      keep = keeper;
      send({ type: "resume" });
      return () => send({ type: "pause" });
    },
    getRun: () => run,
    send,
    subscribe,
  };
}
