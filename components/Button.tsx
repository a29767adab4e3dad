import { StyleSheet } from "react-native";

import { radius, space } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";

import { Copy } from "./Copy";
import { Icon, type IconName } from "./Icon";
import { Tappable, type TappableProps } from "./Tappable";

const KINDS = {
  ink: { fill: "ink", tone: "onInk" },
  sand: { fill: "sand", tone: "text" },
  paper: { fill: "page", tone: "text" },
  plain: { fill: null, tone: "second" },
  danger: { fill: "error", tone: "onInk" },
} as const;

interface Props extends TappableProps {
  label: string;
  /** A screen has at most one ink button. Paper is for sand panels. */
  kind?: keyof typeof KINDS;
  icon?: IconName;
  compact?: boolean;
}

export function Button({ label, kind = "ink", icon, compact, style, ...tappable }: Props) {
  const palette = usePalette();
  const { fill, tone } = KINDS[kind];
  return (
    <Tappable
      aria-label={label}
      {...tappable}
      style={[styles.button, !compact && styles.tall, fill && { backgroundColor: palette[fill] }, style]}
    >
      {icon && <Icon name={icon} size={18} tone={tone} />}
      <Copy kind="label" tone={tone} centered style={styles.label}>
        {label}
      </Copy>
    </Tappable>
  );
}

/** A word opposite a page's back arrow. */
export function HeaderButton(props: Pick<Props, "label" | "onPress">) {
  return <Button compact kind="plain" {...props} style={styles.narrow} />;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
  },
  narrow: { paddingHorizontal: space.sm },
  tall: { minHeight: 56 },
  label: { flexShrink: 1 },
});
