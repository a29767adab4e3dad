import { useRef, type PropsWithChildren } from "react";
import { Platform, StyleSheet, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { space } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

import { Icon } from "./Icon";

const REMOVES_AFTER = 80;

/**
 * A row that a swipe to either side removes. Its list needs a GestureHandlerRootView around it,
 * and the row a key of its own and a button that does the same.
 */
export function SwipeRow({ onRemove, children }: PropsWithChildren<{ onRemove: () => void }>) {
  const palette = usePalette();
  const wasDragged = useRef(false);
  const bin = (alignItems: "flex-start" | "flex-end") => (
    <View style={[styles.bin, { alignItems, backgroundColor: palette.error }]}>
      <Icon name="trash-2" tone="onInk" />
    </View>
  );
  // A browser ends a mouse drag with a click, which would open the row.
  const clickGuard = {
    onPointerDown: () => (wasDragged.current = false),
    ref: (view: View | null) => {
      const element = view as unknown as HTMLElement | null;
      const swallow = (event: Event) => wasDragged.current && event.stopPropagation();
      element?.addEventListener("click", swallow, true);
      return () => element?.removeEventListener("click", swallow, true);
    },
  };

  return (
    <Swipeable
      leftThreshold={REMOVES_AFTER}
      rightThreshold={REMOVES_AFTER}
      renderLeftActions={() => bin("flex-start")}
      renderRightActions={() => bin("flex-end")}
      onSwipeableOpenStartDrag={() => (wasDragged.current = true)}
      onSwipeableWillOpen={() => onRemove()}
    >
      <View {...(Platform.OS === "web" && clickGuard)} style={{ backgroundColor: palette.page }}>
        {children}
      </View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  bin: { flex: 1, justifyContent: "center", paddingHorizontal: space.xxl },
});
