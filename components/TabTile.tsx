import type { TabTriggerSlotProps } from "expo-router/ui";
import { Platform, Pressable, StyleSheet } from "react-native";

import { space, TOUCH_TARGET } from "@/constants/layout";
import { useIsLowWindow } from "@/hooks/useIsLowWindow";
import { usePalette } from "@/hooks/usePalette";

import { BarText } from "./BarText";
import { Copy } from "./Copy";
import { Icon, type IconName } from "./Icon";
import { unlessStray } from "./strayTap";

/** iOS has no trait for a tab: its own tab bars hold buttons. */
const PHONE_ROLE = Platform.OS === "ios" ? "button" : "tab";

export function TabTile({
  icon,
  label,
  isFocused,
  ...trigger
}: TabTriggerSlotProps & { icon: IconName; label: string }) {
  const palette = usePalette();
  const isLow = useIsLowWindow();
  const tone = isFocused ? "text" : "second";
  return (
    <Pressable
      {...trigger}
      onPress={unlessStray((event) => trigger.onPress?.(event))}
      aria-label={label}
      {...(Platform.OS === "web"
        ? { role: "link", "aria-current": isFocused && "page" }
        : { role: PHONE_ROLE, "aria-selected": isFocused })}
      style={({ pressed }) => [
        styles.tile,
        isLow && styles.low,
        (isFocused || pressed) && { backgroundColor: palette.barBorder },
      ]}
    >
      <Icon name={icon} tone={tone} />
      <BarText>
        <Copy kind="caption" tone={tone}>
          {label}
        </Copy>
      </BarText>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: 72,
    minHeight: 56,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: 18,
  },
  low: { minHeight: TOUCH_TARGET, flexDirection: "row", gap: space.sm, paddingHorizontal: space.lg },
});
