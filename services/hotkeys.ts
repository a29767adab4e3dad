import { Platform } from "react-native";

/** Whether the key belongs to what has the focus: a field, a sheet, or a control that space presses. */
function isTaken({ key, target }: KeyboardEvent) {
  if (!(target instanceof Element)) return false;
  if (target.closest("input, textarea, [role=slider], [aria-modal]")) return true;
  return key === " " && target.matches("button, [role=button], [role=radio], [role=switch]");
}

/** Reports a browser's key presses. `onKey` returns whether it used the key. */
export function watchKeys(onKey: (key: string) => boolean) {
  if (Platform.OS !== "web") return undefined;
  const listener = (event: KeyboardEvent) => {
    if (event.ctrlKey || event.metaKey || event.altKey || isTaken(event)) return;
    if (onKey(event.key)) event.preventDefault();
  };
  document.addEventListener("keydown", listener);
  return () => document.removeEventListener("keydown", listener);
}
