import { type PropsWithChildren, useLayoutEffect, useRef, useState } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { space } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

import { Icon } from "./Icon";

const STARTS_AFTER = 10;
const REMOVES_AFTER = 80;
/** A flick counts for as far as it would travel in this time. */
const FLICK_SECONDS = 0.05;
const RETURN_MS = 180;

/** A browser ends a mouse drag with a click, which would open the row. */
function useClickGuard() {
  const wasDragged = useRef(false);
  const guard = {
    onPointerDown: () => (wasDragged.current = false),
    ref: (view: View | null) => {
      const element = view as unknown as HTMLElement | null;
      const swallow = (event: Event) => wasDragged.current && event.stopPropagation();
      element?.addEventListener("click", swallow, true);
      return () => element?.removeEventListener("click", swallow, true);
    },
  };
  return { guard: Platform.OS === "web" && guard, noteDrag: () => void (wasDragged.current = true) };
}

interface Props {
  /** Names what the row holds, since a list may hand a row that was swiped away to another item. */
  id: string;
  onRemove: () => void;
}

/**
 * A row that a swipe to either side removes. Its list needs a GestureHandlerRootView around it, and the row
 * a button that does the same. The library's Swipeable costs several times the row that it wraps.
 */
export function SwipeRow({ id, onRemove, children }: PropsWithChildren<Props>) {
  const palette = usePalette();
  const { guard, noteDrag } = useClickGuard();
  const [draggedId, setDraggedId] = useState<string | null>(null);
  const offset = useSharedValue(0);
  const moved = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  useLayoutEffect(() => offset.set(0), [id, offset]);

  function beginDrag() {
    noteDrag();
    setDraggedId(id);
  }

  const swipe = Gesture.Pan()
    .withTestId(`swipe-${id}`)
    .activeOffsetX([-STARTS_AFTER, STARTS_AFTER])
    .onStart(() => {
      "worklet";
      scheduleOnRN(beginDrag);
    })
    .onUpdate(({ translationX }) => {
      "worklet";
      offset.set(translationX);
    })
    .onEnd(({ translationX, velocityX }, wasReleased) => {
      "worklet";
      const reach = Math.abs(translationX + velocityX * FLICK_SECONDS);
      if (wasReleased && reach > REMOVES_AFTER) scheduleOnRN(onRemove);
      else offset.set(withTiming(0, { duration: RETURN_MS }));
    });

  return (
    <View {...guard} style={styles.row}>
      {draggedId === id && (
        <View style={[styles.bins, { backgroundColor: palette.error }]}>
          <Icon name="trash-2" tone="onInk" />
          <Icon name="trash-2" tone="onInk" />
        </View>
      )}
      <GestureDetector gesture={swipe} touchAction="pan-y">
        <Animated.View style={[{ backgroundColor: palette.page }, moved]}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { overflow: "hidden" },
  bins: {
    position: "absolute",
    inset: 0,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: space.xxl,
  },
});
