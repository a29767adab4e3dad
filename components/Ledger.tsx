import { StyleSheet, View } from "react-native";

import { space } from "@/constants/layout";

import { Copy } from "./Copy";
import { RowGroup } from "./Rows";

/** Named figures, one to a row. */
export function Ledger({ rows }: { rows: { label: string; value: string; testID?: string }[] }) {
  return (
    <RowGroup>
      {rows.map(({ label, value, testID }) => (
        <View key={label} accessible style={styles.row}>
          <Copy tone="second" style={styles.cell}>
            {label}
          </Copy>
          <Copy kind="label" testID={testID} style={styles.cell}>
            {value}
          </Copy>
        </View>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  cell: { flexShrink: 1 },
});
