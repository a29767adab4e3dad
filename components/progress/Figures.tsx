import { useIsFocused } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/Copy";
import { space } from "@/constants/layout";

interface Figure {
  value: string;
  unit?: string;
  label: string;
  testID?: string;
}

type Kind = "figure" | "headline";

function Amount({ value, unit, testID, kind }: Figure & { kind: Kind }) {
  // A hidden tab stays mounted, and Home shows some of the same figures.
  const isInFront = useIsFocused();
  return (
    <Copy kind={kind} testID={isInFront ? testID : undefined}>
      {value}
      {unit ? <Copy kind="tag"> {unit}</Copy> : null}
    </Copy>
  );
}

/** Large figures two to a row, each over its name. */
export function Figures({ figures, kind = "figure" }: { figures: Figure[]; kind?: Kind }) {
  return (
    <View style={styles.figures}>
      {figures.map((figure) => (
        <View key={figure.label} accessible style={styles.figure}>
          <Amount {...figure} kind={kind} />
          <Copy kind="detail">{figure.label}</Copy>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: "row", flexWrap: "wrap", gap: space.md },
  figure: { minWidth: "46%", maxWidth: "100%" },
});
