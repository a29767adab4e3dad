import type { KeyboardEvent } from "react";
import { Platform } from "react-native";

/** Props that make a focused view answer keys in a browser. */
export function keyProps(actions: Partial<Record<string, () => void>>): object {
  if (Platform.OS !== "web") return {};
  return {
    onKeyDown(event: KeyboardEvent) {
      const action = actions[event.key];
      if (!action) return;
      event.preventDefault();
      action();
    },
  };
}
