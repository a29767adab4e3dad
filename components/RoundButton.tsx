import { StyleSheet } from "react-native";

import type { Tone } from "@/constants/colors";
import { radius, TOUCH_TARGET } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

import { Icon, type IconName } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";

interface Props extends TappableProps {
  icon: IconName;
  label: string;
  kind?: "plain" | "sand" | "page" | "ink";
  size?: number;
  tone?: Tone;
}

export function RoundButton({
  icon,
  label,
  kind = "plain",
  size = TOUCH_TARGET,
  tone,
  style,
  ...tappable
}: Props) {
  const palette = usePalette();
  const backgroundColor = kind === "plain" ? undefined : palette[kind];
  return (
    <Tappable
      aria-label={label}
      {...tappable}
      style={[styles.disc, { width: size, height: size, backgroundColor }, style]}
    >
      <Icon name={icon} size={Math.round(size * 0.45)} tone={tone ?? (kind === "ink" ? "onInk" : "text")} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});
