import { useDeferredValue } from "react";
import { StyleSheet, View } from "react-native";

import { AyahWords } from "@/components/quran/AyahWords";
import { BasmalaHeading } from "@/components/quran/BasmalaHeading";
import { PlaceBadge } from "@/components/quran/PlaceBadge";
import { space } from "@/constants/layout";
import { usePalette } from "@/hooks/usePalette";
import type { AyahSpan, WordPlace } from "@/types/quran";
import { ayahsIn, formatPlace, sameAyah } from "@/utils/quran/places";

export interface PlainPassageProps {
  passage: AyahSpan;
  marked?: readonly WordPlace[];
  onWordPress?: (place: WordPlace) => void;
}

/** A short passage in Arabic alone, fully marked, so that one reading's time compares with another's. */
export function PlainPassage({ passage, marked, onWordPress }: PlainPassageProps) {
  const borderColor = usePalette().border;
  // The first ayah answers the tap, and the rest follow a frame later.
  const drawn = useDeferredValue(Infinity, 1);
  return (
    <View>
      {ayahsIn(passage)
        .slice(0, drawn)
        .map((place) => (
          <View key={formatPlace(place)} style={[styles.ayah, { borderColor }]}>
            {place.ayah === 1 && <BasmalaHeading surah={place.surah} />}
            <View style={styles.badge}>
              <PlaceBadge place={place} />
            </View>
            <AyahWords
              place={place}
              markedIndexes={marked?.filter((word) => sameAyah(word, place)).map((word) => word.wordIndex)}
              onWordPress={onWordPress}
            />
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  ayah: { gap: space.xs, paddingVertical: space.md, borderTopWidth: StyleSheet.hairlineWidth },
  badge: { alignItems: "flex-start" },
});
