import { router } from "expo-router";
import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/Copy";
import { StreakFigures } from "@/components/progress/StreakFigures";
import { WeekDiscs } from "@/components/progress/WeekDiscs";
import { RoundButton } from "@/components/RoundButton";
import { Surface } from "@/components/Surface";
import { space } from "@/constants/layout";
import { streakStrings } from "@/constants/strings/streak";
import { useStrings } from "@/hooks/useStrings";

export function StreakHero() {
  const t = useStrings(streakStrings);
  return (
    <Surface kind="hero" style={styles.hero}>
      <View style={styles.heading}>
        <Copy kind="eyebrow" role="heading" aria-level={2}>
          {t.streak}
        </Copy>
        <RoundButton
          kind="page"
          icon="calendar"
          label={t.calendar}
          onPress={() => router.navigate("/progress/calendar")}
        />
      </View>
      <StreakFigures />
      <WeekDiscs size={32} idleTone="page" />
    </Surface>
  );
}

const styles = StyleSheet.create({
  hero: { gap: space.lg, paddingTop: space.md },
  heading: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    marginBottom: -space.md,
  },
});
