import type { SessionPlan } from "@/types/practice";
import { MINUTE_MS } from "@/utils/localDate";

import {
  ayahStartIndex,
  elapsedMs,
  isLed,
  msToNextWord,
  nextAyahIndex,
  stepTarget,
  type Run,
  type RunSettings,
} from "./run";
import { IDLE_STOPWATCH, startStopwatch, stopStopwatch } from "./stopwatch";
import { EMPTY_TALLY } from "./tally";
import { trackOf } from "./track";
import { afterTurn, closeRun, leadingVoice, lightWord, openPass, renewTurn } from "./turns";

export type RunEvent =
  | { type: "resume" | "pause" | "toggle" | "end" }
  /** A timer fired. One that comes early changes nothing. */
  | { type: "tick" }
  /** A word in a drill, an ayah in Guided Reading. */
  | { type: "step"; direction: -1 | 1 }
  | { type: "configure"; settings: Partial<RunSettings> }
  /** The reciter has reached this word of the ayah. */
  | { type: "follow"; wordIndex: number }
  /** The reciter has finished the ayah, giving each of its words this long. */
  | { type: "finishPass"; turnsMs?: readonly number[] }
  /** The recitation cannot play: this pass goes on at the pace, and the next one listens again. */
  | { type: "fallSilent" };

/** Lateness up to this comes out of the next turn, so nothing drifts. More is a stall, and is let go. */
const STALL_MS = 75;

export function openRun(plan: SessionPlan): Run {
  const { mode, wpm, tashkeel, minutes, listen = false } = plan;
  const settings = { wpm, tashkeel, listen: listen && mode === "guided", repeats: 1, yourTurn: false };
  const track = trackOf(plan);
  const place = track.at(track.start);
  const run: Run = {
    mode,
    track,
    settings,
    limitMs: (minutes ?? Infinity) * MINUTE_MS,
    status: "ready",
    ending: null,
    watch: IDLE_STOPWATCH,
    index: track.start,
    place,
    lit: false,
    deadline: 0,
    pass: { id: 0, round: 1, voice: leadingVoice(settings), from: place },
    tally: EMPTY_TALLY,
    ayahsRead: [],
  };
  return isLed(run) ? run : lightWord(run, run.index, 0);
}

function tick(run: Run, now: number): Run {
  const lateMs = -msToNextWord(run, now);
  if (lateMs < 0) return run;
  return afterTurn(run, lateMs > STALL_MS ? elapsedMs(run, now) : run.deadline, now);
}

function configure(run: Run, changes: Partial<RunSettings>, at: number): Run {
  const changed = { ...run, settings: { ...run.settings, ...changes } };
  if (changed.settings.listen !== run.settings.listen)
    return openPass(changed, run.index, at, { round: run.pass.round });
  return changed.settings.wpm === run.settings.wpm ? changed : renewTurn(changed, at);
}

/** Words spoken between two looks at the player count too. */
function followTo(run: Run, index: number, at: number): Run {
  const last = Math.min(index, nextAyahIndex(run) - 1);
  let followed = run;
  for (let next = run.index + Number(run.lit); next <= last; next++) followed = lightWord(followed, next, at);
  return followed;
}

/** The one engine of both modes. `now` is a monotonic clock's reading, in milliseconds. */
export function applyEvent(run: Run, event: RunEvent, now: number): Run {
  if (run.status === "ended") return run;
  const at = elapsedMs(run, now);

  switch (event.type) {
    case "resume":
      // A whole turn again, because the eye has to find the word first.
      if (run.status === "running") return run;
      return { ...renewTurn(run, at), status: "running", watch: startStopwatch(run.watch, now) };
    case "pause":
      if (run.status === "paused") return run;
      return { ...run, status: "paused", watch: stopStopwatch(run.watch, now) };
    case "toggle":
      return applyEvent(run, { type: run.status === "paused" ? "resume" : "pause" }, now);
    case "end":
      return closeRun(run, "learner", now);
    case "tick":
      return tick(run, now);
    case "step": {
      const index = stepTarget(run, event.direction);
      if (index === null) return run;
      return run.mode === "guided" ? openPass(run, index, at) : lightWord(run, index, at);
    }
    case "configure":
      return configure(run, event.settings, at);
    case "follow":
      return isLed(run) ? followTo(run, ayahStartIndex(run) + event.wordIndex, at) : run;
    case "finishPass": {
      if (!isLed(run)) return run;
      const timed = { ...run, pass: { ...run.pass, turnsMs: event.turnsMs } };
      return afterTurn(followTo(timed, Infinity, at), at, now);
    }
    case "fallSilent":
      return isLed(run) ? lightWord({ ...run, pass: { ...run.pass, voice: "pace" } }, run.index, at) : run;
  }
}
