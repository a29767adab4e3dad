import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";

import { watchReturning } from "./appPresence";

let locksTaken = 0;
const held = new Set<string>();

export const isWakeLockHeld = () => held.size > 0;

/** Keeps the screen on until the returned function is called. The system may refuse, and drops it in the background. */
export function holdWakeLock() {
  const tag = `mahir-${++locksTaken}`;
  held.add(tag);
  const take = () => activateKeepAwakeAsync(tag).catch(() => {});
  let taking = take();
  const stopWatching = watchReturning(() => (taking = take()));
  return () => {
    held.delete(tag);
    stopWatching();
    taking.then(() => deactivateKeepAwake(tag)).catch(() => {});
  };
}
