import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";

import { TOUCH_TARGET } from "@/constants/layout";

import { keyProps } from "./keyProps";
import { unlessStray } from "./strayTap";

export interface TappableProps extends Omit<PressableProps, "style" | "onPress"> {
  style?: StyleProp<ViewStyle>;
  onPress?: () => void;
}

/** The base of every control: a thumb-sized button that shows it is pressed or disabled. */
export function Tappable({ style, role = "button", disabled, onPress, ...pressable }: TappableProps) {
  // A browser presses only buttons with the space bar by itself.
  const needsSpaceKey = !disabled && role !== "button" && role !== "link";
  return (
    <Pressable
      {...pressable}
      {...(needsSpaceKey && keyProps({ " ": onPress }))}
      role={role}
      disabled={disabled}
      onPress={unlessStray(() => onPress?.())}
      style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET },
  pressed: { opacity: 0.65 },
  disabled: { opacity: 0.4 },
});
