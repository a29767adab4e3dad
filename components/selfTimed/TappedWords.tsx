import { StyleSheet, View } from "react-native";

import { SaveToggle } from "@/components/lens/SaveToggle";
import { LoneWord } from "@/components/quran/LoneWord";
import { RowGroup } from "@/components/Rows";
import { Section } from "@/components/Section";
import { space } from "@/constants/layout";
import { selfTimedStrings } from "@/constants/strings/selfTimed";
import { useQuranText } from "@/hooks/quran/useQuranText";
import { useStrings } from "@/hooks/useStrings";
import type { WordPlace } from "@/types/quran";
import { formatWordPlace } from "@/utils/quran/words";

export function TappedWords({ places }: { places: readonly WordPlace[] }) {
  const t = useStrings(selfTimedStrings);
  const text = useQuranText();
  return (
    <Section title={t.tapped} note={t.tappedNote}>
      <RowGroup>
        {places.map((place) => (
          <View key={formatWordPlace(place)} style={styles.row}>
            <LoneWord word={text.word(place)} size={26} testID="tapped-word" />
            <SaveToggle compact place={place} />
          </View>
        ))}
      </RowGroup>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row-reverse",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingHorizontal: space.md,
  },
});
