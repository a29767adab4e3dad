import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { watchKeys } from "@/services/hotkeys";

/** Binds keys, named as `KeyboardEvent.key` names them, while the screen is in front and no sheet is open. */
export function useHotkeys(actions: Partial<Record<string, () => void>>) {
  const isFocused = useIsFocused();
  const press = useEffectEvent((key: string) => {
    const action = actions[key];
    action?.();
    return action !== undefined;
  });
  useEffect(() => (isFocused ? watchKeys((key) => press(key)) : undefined), [isFocused]);
}
