import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { WordLens } from "@/components/lens/WordLens";
import { LoneWord } from "@/components/quran/LoneWord";
import { Section } from "@/components/Section";
import { Surface } from "@/components/Surface";
import { space } from "@/constants/layout";
import { summaryStrings } from "@/constants/strings/summary";
import { useSavedSince } from "@/hooks/session/useSavedSince";
import { useStrings } from "@/hooks/useStrings";
import type { WordPlace } from "@/types/quran";

/** The words saved since a session began. Each opens Word Lens. */
export function SavedSince({ startAt }: { startAt: string }) {
  const t = useStrings(summaryStrings);
  const words = useSavedSince(startAt);
  const [inLens, setInLens] = useState<WordPlace | null>(null);
  return (
    <>
      {words.length > 0 && (
        <Section title={t.savedForReview}>
          <View style={styles.words}>
            {words.map((word) => (
              <Surface key={word.id} kind="sand" onPress={() => setInLens(word)} style={styles.word}>
                <LoneWord word={word.wordText} size={22} />
              </Surface>
            ))}
          </View>
        </Section>
      )}
      <WordLens place={inLens} onClose={() => setInLens(null)} />
    </>
  );
}

const styles = StyleSheet.create({
  words: { flexDirection: "row-reverse", flexWrap: "wrap", gap: space.sm },
  word: { minWidth: 72, paddingVertical: 0, paddingHorizontal: space.md },
});
