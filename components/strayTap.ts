import { Platform, type GestureResponderEvent } from "react-native";

import { DOUBLE_TAP_MS } from "@/constants/touch";

/** How far a thumb drifts between the halves of a double tap. */
const DRIFT = 20;

let previous: { control: unknown; x: number; y: number; at: number } | undefined;

function repeatsPrevious({ nativeEvent: tap }: GestureResponderEvent) {
  // A browser counts the clicks itself.
  if (Platform.OS === "web") return "detail" in tap && tap.detail === 2;
  return (
    previous !== undefined &&
    tap.timestamp - previous.at < DOUBLE_TAP_MS &&
    Math.hypot(tap.pageX - previous.x, tap.pageY - previous.y) < DRIFT
  );
}

function isStray(event: GestureResponderEvent) {
  if (event.currentTarget !== previous?.control && repeatsPrevious(event)) return true;
  const { pageX: x, pageY: y, timestamp: at } = event.nativeEvent;
  previous = { control: event.currentTarget, x, y, at };
  return false;
}

/** A press handler that skips the second half of a double tap, when the first half put this control under the finger. */
export function unlessStray(onPress: (event: GestureResponderEvent) => void) {
  return (event: GestureResponderEvent) => {
    // A browser would still follow a link.
    if (event?.nativeEvent && isStray(event)) event.preventDefault();
    else onPress(event);
  };
}
