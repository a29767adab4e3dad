import type { PropsWithChildren } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "@/constants/layout";
import { commonStrings } from "@/constants/strings/common";
import { useStrings } from "@/hooks/useStrings";

import { Copy } from "./Copy";
import { RoundButton } from "./RoundButton";

export interface StepperProps {
  label: string;
  value: number;
  /** The value as it is shown and spoken: "120 wpm". */
  valueText: string;
  min: number;
  max: number;
  step?: number;
  onChange: (value: number) => void;
}

/** − and + on either side of the value, or of the control given in its place. */
export function Stepper(props: PropsWithChildren<StepperProps>) {
  const { label, value, valueText, min, max, step = 1, onChange, children } = props;
  const t = useStrings(commonStrings);
  return (
    <View style={styles.row}>
      <RoundButton
        kind="sand"
        icon="minus"
        label={t.decrease(label)}
        disabled={value <= min}
        onPress={() => onChange(Math.max(min, value - step))}
      />
      <View style={styles.middle}>
        {children ?? (
          <Copy kind="section" centered tabular aria-live="polite">
            {valueText}
          </Copy>
        )}
      </View>
      <RoundButton
        kind="sand"
        icon="plus"
        label={t.increase(label)}
        disabled={value >= max}
        onPress={() => onChange(Math.min(max, value + step))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: space.md },
  middle: { flex: 1 },
});
