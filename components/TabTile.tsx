import type { TabTriggerSlotProps } from "expo-router/ui";
import { Platform, Pressable, StyleSheet } from "react-native";

import { space } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

import { Copy } from "./Copy";
import { Icon, type IconName } from "./Icon";

/** iOS has no trait for a tab: its own tab bars hold buttons. */
const PHONE_ROLE = Platform.OS === "ios" ? "button" : "tab";

export function TabTile({
  icon,
  label,
  isFocused,
  ...trigger
}: TabTriggerSlotProps & { icon: IconName; label: string }) {
  const palette = usePalette();
  const tone = isFocused ? "text" : "second";
  return (
    <Pressable
      {...trigger}
      aria-label={label}
      {...(Platform.OS === "web"
        ? { role: "link", "aria-current": isFocused && "page" }
        : { role: PHONE_ROLE, "aria-selected": isFocused })}
      style={({ pressed }) => [styles.tile, (isFocused || pressed) && { backgroundColor: palette.barBorder }]}
    >
      <Icon name={icon} tone={tone} />
      <Copy kind="caption" tone={tone} maxFontSizeMultiplier={1.4}>
        {label}
      </Copy>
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
});
