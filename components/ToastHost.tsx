import { use, useEffect, useId } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { GUTTER, radius, space } from "@/constants/layout";
import { ShownToastContext, ToastControlsContext } from "@/contexts/ToastProvider";
import { useAnnouncement } from "@/hooks/useAnnouncement";
import { usePalette } from "@/hooks/usePalette";

import { Copy } from "./Copy";
import { Tappable } from "./Tappable";

/** At the bottom it clears the tab bar, a pinned button and the player bar. */
const CLEARANCE = { top: space.xs, bottom: 96 };

/**
 * Draws the toast. A sheet or dialog covers the app's host, so each has its own, at the top and clear of
 * its controls, and the newest draws.
 */
export function ToastHost({ edge = "bottom" }: { edge?: "top" | "bottom" }) {
  const id = useId();
  const { claim, hide } = use(ToastControlsContext);
  const shown = use(ShownToastContext);
  const message = shown.host === id ? shown.message : undefined;
  const backgroundColor = usePalette().ink;
  const clearance = useSafeAreaInsets()[edge] + CLEARANCE[edge];

  useEffect(() => claim(id), [claim, id]);
  useAnnouncement(message?.text);

  if (!message) return null;
  const { text, action } = message;
  return (
    <View style={[styles.place, { [edge]: clearance }]}>
      <View style={[styles.toast, !action && styles.untouchable, { backgroundColor }]}>
        <Copy role="alert" kind="tag" tone="onInk" style={styles.text}>
          {text}
        </Copy>
        {action && (
          <Tappable
            onPress={() => {
              hide();
              action.onPress();
            }}
            style={styles.action}
          >
            <Copy kind="label" tone="onInk" style={styles.actionLabel}>
              {action.label}
            </Copy>
          </Tappable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  place: {
    position: "absolute",
    left: GUTTER,
    right: GUTTER,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.lg,
    paddingHorizontal: space.lg,
    borderRadius: radius.control,
  },
  untouchable: { pointerEvents: "none" },
  text: { flexShrink: 1, paddingVertical: space.lg },
  action: { justifyContent: "center", alignItems: "center" },
  actionLabel: { textDecorationLine: "underline" },
});
