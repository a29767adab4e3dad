import { StyleSheet, View } from "react-native";

import { radius, space } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";
import { haptics } from "@/services/haptics";

import { Copy } from "./Copy";
import { Tappable } from "./Tappable";

interface Props<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string; spokenLabel?: string }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

function Choices<Value>({
  label,
  options,
  value,
  onChange,
  look,
}: Props<Value> & { look: "chip" | "segment" }) {
  const palette = usePalette();
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[
        styles.group,
        look === "chip" ? styles.spaced : [styles.track, { backgroundColor: palette.sand }],
      ]}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Tappable
            key={option.label}
            role="radio"
            aria-checked={isChosen}
            aria-label={option.spokenLabel}
            onPress={() => {
              haptics.select();
              onChange(option.value);
            }}
            style={[styles.option, styles[look], { backgroundColor: isChosen ? palette.ink : palette.sand }]}
          >
            <Copy kind="tag" tone={isChosen ? "onInk" : "second"} centered>
              {option.label}
            </Copy>
          </Tappable>
        );
      })}
    </View>
  );
}

/** One choice among many, as chips that wrap. */
export function Chips<Value>(props: Props<Value>) {
  return <Choices {...props} look="chip" />;
}

/** One choice among a few, as a sand track with an ink thumb. */
export function Segments<Value>(props: Props<Value>) {
  return <Choices {...props} look="segment" />;
}

const styles = StyleSheet.create({
  group: { flexDirection: "row", flexWrap: "wrap" },
  spaced: { gap: space.sm },
  track: { padding: space.xs, borderRadius: radius.control },
  option: { justifyContent: "center", maxWidth: "100%", paddingVertical: space.xs },
  chip: { paddingHorizontal: space.lg, borderRadius: radius.pill },
  segment: { flexGrow: 1, paddingHorizontal: 6, borderRadius: radius.small },
});
