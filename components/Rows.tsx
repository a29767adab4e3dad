import { Children, type PropsWithChildren, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import type { Tone } from "@/constants/colors";
import { radius, space } from "@/constants/layout";
import { useIsTextHuge } from "@/hooks/useIsTextHuge";
import { usePalette } from "@/hooks/usePalette";
import { haptics } from "@/services/haptics";

import { Copy } from "./Copy";
import { Icon, type IconName } from "./Icon";
import { Surface } from "./Surface";
import { Tappable, type TappableProps } from "./Tappable";

interface Wording {
  label: string;
  detail?: string;
  tone?: Tone;
}

/** A card of rows parted by hairlines. */
export function RowGroup({ children }: PropsWithChildren) {
  const borderColor = usePalette().border;
  return (
    <Surface style={styles.group}>
      {(Children.toArray(children) as ReactElement[]).map((row, index) => (
        <View key={row.key} style={index > 0 && [styles.parted, { borderColor }]}>
          {row}
        </View>
      ))}
    </Surface>
  );
}

function RowWording({ label, detail, tone }: Wording) {
  return (
    <View style={styles.wording}>
      <Copy kind="label" tone={tone}>
        {label}
      </Copy>
      {detail ? (
        <Copy kind="detail" tone="quiet">
          {detail}
        </Copy>
      ) : null}
    </View>
  );
}

/** A row that holds any control, under an optional label. */
export function ControlRow({ label, detail, children }: PropsWithChildren<Partial<Wording>>) {
  return (
    <View style={styles.controlRow}>
      {label ? <RowWording label={label} detail={detail} /> : null}
      {children}
    </View>
  );
}

type LinkProps = Wording & TappableProps & { value?: string; icon?: IconName };

/** A row that opens something or, with another icon than the chevron, does something. */
export function LinkRow({ label, detail, tone, value, icon = "chevron-right", ...tappable }: LinkProps) {
  const isHuge = useIsTextHuge();
  return (
    <Tappable
      {...tappable}
      style={[styles.row, isHuge && (value ? styles.wrapped : icon === "chevron-right" && styles.tight)]}
    >
      <RowWording label={label} detail={detail} tone={tone} />
      {value ? (
        <Copy kind="tag" tone="second" style={styles.value}>
          {value}
        </Copy>
      ) : null}
      <Icon name={icon} size={18} tone={tone ?? "quiet"} />
    </Tappable>
  );
}

type ToggleProps = Wording & { value: boolean; onChange: (value: boolean) => void; disabled?: boolean };

export function ToggleRow({ value, onChange, disabled, ...wording }: ToggleProps) {
  const palette = usePalette();
  const track = value
    ? { backgroundColor: palette.ink, borderColor: palette.ink }
    : { backgroundColor: palette.sand, borderColor: palette.outline };
  return (
    <Tappable
      role="switch"
      aria-checked={value}
      aria-label={wording.label}
      accessibilityHint={wording.detail}
      disabled={disabled}
      onPress={() => {
        haptics.select();
        onChange(!value);
      }}
      style={[styles.row, useIsTextHuge() && styles.wrapped]}
    >
      <RowWording {...wording} />
      <View style={[styles.track, track, value && styles.trackOn]}>
        <View style={[styles.thumb, { backgroundColor: value ? palette.onInk : palette.outline }]} />
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  group: { padding: 0, gap: 0 },
  parted: { borderTopWidth: StyleSheet.hairlineWidth },
  row: {
    minHeight: 58,
    flexDirection: "row",
    alignItems: "center",
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  tight: { gap: 0, paddingRight: space.xs },
  wrapped: { flexWrap: "wrap", justifyContent: "flex-end" },
  controlRow: { padding: space.lg, gap: space.md },
  wording: { flexGrow: 1, flexShrink: 1, gap: 2 },
  value: { maxWidth: "50%", textAlign: "right" },
  track: { width: 50, padding: 3, borderWidth: 1, borderRadius: radius.pill },
  trackOn: { alignItems: "flex-end" },
  thumb: { width: 22, height: 22, borderRadius: radius.pill },
});
