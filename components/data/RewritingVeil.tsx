import { useEffect } from "react";
import { BackHandler, Platform, StyleSheet, View } from "react-native";

import { Notice } from "@/components/Notice";
import { Scrim } from "@/components/Overlay";
import { column, GUTTER } from "@/constants/layout";
import { storageStrings } from "@/constants/strings/storage";
import { useStrings } from "@/hooks/useStrings";

/**
 * Holds the app still while its data is replaced. It is no Overlay: it appears as a dialog closes, and
 * iOS presents no modal while another is leaving.
 */
export function RewritingVeil() {
  const t = useStrings(storageStrings);
  useEffect(() => {
    if (Platform.OS !== "android") return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => true);
    return () => subscription.remove();
  }, []);
  return (
    <View style={[StyleSheet.absoluteFill, styles.veil]}>
      <Scrim />
      <View style={styles.column}>
        <Notice icon="clock" text={t.rewriting} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  veil: { justifyContent: "center" },
  column: { ...column, paddingHorizontal: GUTTER },
});
