import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Notice } from "@/components/Notice";
import { column, GUTTER, space } from "@/constants/layout";
import { storageStrings } from "@/constants/strings/storage";
import { usePalette } from "@/hooks/usePalette";
import { useStrings } from "@/hooks/useStrings";

export function UnsavedBanner() {
  const t = useStrings(storageStrings);
  const { top } = useSafeAreaInsets();
  return (
    <View style={{ paddingTop: top, backgroundColor: usePalette().page }}>
      <View style={styles.column}>
        <Notice kind="error" {...t.unsaved} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({ column: { ...column, paddingHorizontal: GUTTER, paddingTop: space.sm } });
