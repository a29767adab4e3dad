import Slider from "@react-native-community/slider";
import { StyleSheet, View } from "react-native";

import { space, TOUCH_TARGET } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";
import { clamp } from "@/utils/clamp";

import { Copy } from "./Copy";
import { keyProps } from "./keyProps";
import { Stepper, type StepperProps } from "./Stepper";

/** A labelled number, set by a slider, its − and + buttons, arrow keys or a screen reader's swipes. */
export function SliderField(props: StepperProps) {
  const { label, value, valueText, min, max, step = 1, onChange } = props;
  const palette = usePalette();
  // In a browser the slider reports NaN at the window's left edge.
  const change = (next: number) => onChange(clamp(next || min, { min, max }));
  const decrease = () => change(value - step);
  const increase = () => change(value + step);

  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <Copy kind="label">{label}</Copy>
        <Copy kind="label" tone="second" tabular>
          {valueText}
        </Copy>
      </View>
      <Stepper {...props}>
        <View
          accessible
          tabIndex={0}
          // iOS has no trait for the role "slider". A browser turns this into it.
          accessibilityRole="adjustable"
          aria-label={label}
          aria-valuemin={min}
          aria-valuemax={max}
          aria-valuenow={value}
          aria-valuetext={valueText}
          accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
          onAccessibilityAction={({ nativeEvent }) =>
            nativeEvent.actionName === "increment" ? increase() : decrease()
          }
          {...keyProps({
            ArrowLeft: decrease,
            ArrowDown: decrease,
            ArrowRight: increase,
            ArrowUp: increase,
            Home: () => change(min),
            End: () => change(max),
          })}
        >
          <View aria-hidden>
            <Slider
              testID={`slider-${label}`}
              value={value}
              minimumValue={min}
              maximumValue={max}
              step={step}
              tapToSeek
              onValueChange={change}
              minimumTrackTintColor={palette.ink}
              maximumTrackTintColor={palette.selected}
              thumbTintColor={palette.ink}
              style={styles.slider}
            />
          </View>
        </View>
      </Stepper>
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: space.sm },
  heading: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between", columnGap: space.md },
  slider: { height: TOUCH_TARGET },
});
