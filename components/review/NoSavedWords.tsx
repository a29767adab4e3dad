import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Copy } from "@/components/Copy";
import { Guidance } from "@/components/Guidance";
import { Icon, type IconName } from "@/components/Icon";
import { Surface } from "@/components/Surface";
import { space } from "@/constants/layout";
import { reviewStrings } from "@/constants/strings/review";
import { useStrings } from "@/hooks/useStrings";

const STEP_ICONS: IconName[] = ["search", "star", "repeat"];

export function NoSavedWords() {
  const t = useStrings(reviewStrings);
  return (
    <Guidance icon="star" title={t.noWords} detail={t.noWordsDetail}>
      <Surface style={styles.steps}>
        {t.steps.map((step, index) => (
          <View key={step} style={styles.step}>
            <Icon name={STEP_ICONS[index]} size={18} tone="second" />
            <Copy style={styles.wording}>{step}</Copy>
          </View>
        ))}
      </Surface>
      <Button label={t.startReading} onPress={() => router.dismissTo("/read")} />
    </Guidance>
  );
}

const styles = StyleSheet.create({
  steps: { gap: space.md, marginBottom: space.md },
  step: { flexDirection: "row", alignItems: "center", gap: space.md },
  wording: { flex: 1 },
});
