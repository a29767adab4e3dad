import { elapsedMs, msToNextWord, type Run } from "./run";

const CHECKPOINT_MS = 5000;
/** Two frames, for a new word to reach the screen before a write takes the thread. */
const PAINT_MS = 34;
/** The room that a write gets before the next word. The fastest pace has it on every turn. */
const WRITE_MS = 120;

export const checkpointsPassed = (activeMs: number): number => Math.floor(activeMs / CHECKPOINT_MS);

/** When the run was last stored. */
interface Checkpoint {
  elapsedMs: number;
  passId: number;
}

/**
 * How long until a running session is stored again: every 5 s, and on each new pass over an ayah.
 * Infinity when that would fall too near the next word, whose turn then takes the write.
 */
export function msToCheckpoint(run: Run, last: Checkpoint, now: number): number {
  const nextMark = (checkpointsPassed(last.elapsedMs) + 1) * CHECKPOINT_MS;
  const dueIn = run.pass.id === last.passId ? nextMark - elapsedMs(run, now) : 0;
  const wait = Math.max(dueIn, PAINT_MS);
  return wait + WRITE_MS <= msToNextWord(run, now) ? wait : Infinity;
}
