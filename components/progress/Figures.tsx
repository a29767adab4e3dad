import { useIsFocused } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/Copy";
import { space } from "@/constants/layout";

interface Props {
  figures: { value: string; unit?: string; label: string; testID?: string }[];
  kind?: "figure" | "headline";
}

/** Large figures two to a row, each over its name. */
export function Figures({ figures, kind = "figure" }: Props) {
  // A hidden tab stays mounted, and Home shows some of the same figures.
  const isInFront = useIsFocused();
  return (
    <View style={styles.figures}>
      {figures.map(({ value, unit, label, testID }) => (
        <View key={label} accessible style={styles.figure}>
          <Copy kind={kind} testID={isInFront ? testID : undefined}>
            {value}
            {unit ? <Copy kind="tag"> {unit}</Copy> : null}
          </Copy>
          <Copy kind="detail">{label}</Copy>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  figure: { minWidth: "46%", maxWidth: "100%" },
});
