import { AppState, Platform } from "react-native";

/** Calls back when the app is no longer in front. */
export function watchLeaving(onLeave: () => void) {
  const change = AppState.addEventListener("change", (state) => state !== "active" && onLeave());
  return () => change.remove();
}

/** Android's only sign of its notification shade. It also comes when one of the app's own sheets opens. */
export function watchBlur(onBlur: () => void) {
  const blur = Platform.OS === "android" ? AppState.addEventListener("blur", onBlur) : undefined;
  return () => blur?.remove();
}

export function watchReturning(onReturn: () => void) {
  const change = AppState.addEventListener("change", (state) => state === "active" && onReturn());
  return () => change.remove();
}

export const isAway = () => AppState.currentState === "background" || AppState.currentState === "inactive";

/** Runs work once the next frame is drawn. An app that is left draws none, so the work then runs at once. */
export function afterFrameOrOnLeaving(work: () => void) {
  if (isAway()) return work();
  let isDone = false;
  const stopWatching = watchLeaving(run);
  requestAnimationFrame(() => setTimeout(run, 0));

  function run() {
    if (isDone) return;
    isDone = true;
    stopWatching();
    work();
  }
}
