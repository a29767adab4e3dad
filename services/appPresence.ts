import { AppState, Platform } from "react-native";

/** Calls back when the app is no longer in front. Android reports its notification shade only as "blur". */
export function watchLeaving(onLeave: () => void) {
  const change = AppState.addEventListener("change", (state) => state !== "active" && onLeave());
  const blur = Platform.OS === "android" ? AppState.addEventListener("blur", onLeave) : undefined;
  return () => {
    change.remove();
    blur?.remove();
  };
}

export function watchReturning(onReturn: () => void) {
  const change = AppState.addEventListener("change", (state) => state === "active" && onReturn());
  return () => change.remove();
}

export const isAway = () => AppState.currentState === "background" || AppState.currentState === "inactive";
