import { useIsFocused } from "expo-router";
import type { PropsWithChildren } from "react";
import { Provider } from "react-redux";

import { useAppStore } from "@/hooks/useStore";
import type { AppStore } from "@/store";

function heldStill(store: AppStore): AppStore {
  const state = store.getState();
  return { ...store, getState: () => state, subscribe: () => () => {} };
}

/**
 * A hidden screen stays mounted. This keeps the store's changes from it until it is back in front,
 * so that it recounts nothing during a drill or between two ratings.
 */
export function StillWhileHidden({ children }: PropsWithChildren) {
  const store = useAppStore();
  const isInFront = useIsFocused();
  return <Provider store={isInFront ? store : heldStill(store)}>{children}</Provider>;
}
