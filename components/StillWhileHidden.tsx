import { useIsFocused } from "expo-router";
import { type PropsWithChildren, useLayoutEffect, useState } from "react";
import { Provider } from "react-redux";

import { useAppStore } from "@/hooks/useStore";
import type { AppStore, RootState } from "@/store";
import { createListeners } from "@/utils/listeners";

import { RestyledLast } from "./RestyledLast";

/** A view of the store that keeps up with it only while it follows. Swapping stores would redraw every reader. */
function createFollower(store: AppStore) {
  const { notify, subscribe } = createListeners();
  let held: RootState | undefined = store.getState();
  return {
    view: { ...store, subscribe, getState: () => held ?? store.getState() },
    follow() {
      held = undefined;
      notify();
      const unsubscribe = store.subscribe(notify);
      return () => {
        unsubscribe();
        held = store.getState();
      };
    },
  };
}

/**
 * A hidden screen stays mounted. This keeps the store's changes from it until it is back in front,
 * so that it recounts nothing during a drill or between two ratings.
 */
export function StillWhileHidden({ children }: PropsWithChildren) {
  const store = useAppStore();
  const isInFront = useIsFocused();
  const [{ view, follow }] = useState(() => createFollower(store));
  useLayoutEffect(() => (isInFront ? follow() : undefined), [isInFront, follow]);
  return (
    <Provider store={view}>
      <RestyledLast>{children}</RestyledLast>
    </Provider>
  );
}
