import { useRef } from "react";
import { Platform, ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";

import { Copy } from "@/components/Copy";
import { AyahMeaning } from "@/components/quran/AyahMeaning";
import { AyahWords } from "@/components/quran/AyahWords";
import { LoneWord } from "@/components/quran/LoneWord";
import { ControlRow, LinkRow, RowGroup } from "@/components/Rows";
import { Surface } from "@/components/Surface";
import { space } from "@/constants/layout";
import { lensStrings } from "@/constants/strings/lens";
import { useQuranText } from "@/hooks/quran/useQuranText";
import { useFormat } from "@/hooks/useFormat";
import { useIsLowWindow } from "@/hooks/useIsLowWindow";
import { useStrings } from "@/hooks/useStrings";
import type { WordPlace } from "@/types/quran";
import { formatNamedPlace } from "@/utils/quran/places";
import { occurrencesOf } from "@/utils/session/wordForms";

const HEADLINE_SIZE = 46;
const AYAH_SHARE_OF_HEIGHT = 0.36;

/** A long ayah scrolls within its card, so that the headline and the lit word are in view together. */
function LensAyah({ place }: { place: WordPlace }) {
  const scroller = useRef<ScrollView>(null);
  const maxHeight = useWindowDimensions().height * AYAH_SHARE_OF_HEIGHT;
  return (
    <Surface style={styles.card}>
      <ScrollView
        ref={scroller}
        nestedScrollEnabled
        tabIndex={Platform.OS === "web" ? 0 : undefined}
        style={{ maxHeight }}
        contentContainerStyle={styles.ayah}
      >
        <AyahWords
          place={place}
          litIndex={place.wordIndex}
          onLitLayout={({ y, height }) =>
            scroller.current?.scrollTo({ y: Math.max(0, y - (maxHeight - height) / 2), animated: false })
          }
        />
      </ScrollView>
    </Surface>
  );
}

interface Props {
  place: WordPlace;
  onList: () => void;
  onOpenReader?: () => void;
}

export function LensWord({ place, onList, onOpenReader }: Props) {
  const t = useStrings(lensStrings);
  const format = useFormat();
  const text = useQuranText();
  const isLow = useIsLowWindow();
  const times = occurrencesOf(text, place).length;

  return (
    <View style={styles.lens}>
      <View style={isLow && styles.beside}>
        <View style={styles.headline}>
          <LoneWord word={text.word(place)} size={HEADLINE_SIZE} testID="lens-word" />
        </View>
        <View style={[styles.context, isLow && styles.fill]}>
          <Copy kind="eyebrow" tone="second">
            {formatNamedPlace(place)}
          </Copy>
          <LensAyah place={place} />
        </View>
      </View>
      <AyahMeaning place={place} />
      <RowGroup>
        {times > 1 ? (
          <LinkRow label={t.occurs(format.number(times))} detail={t.sameForm} onPress={onList} />
        ) : (
          <ControlRow label={t.onlyHere} detail={t.sameForm} />
        )}
        {onOpenReader && <LinkRow label={t.openInReader} icon="book-open" onPress={onOpenReader} />}
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  lens: { gap: space.lg },
  beside: { flexDirection: "row", alignItems: "center", gap: space.lg },
  fill: { flex: 1 },
  // The word's box already has room above it, for the tallest marks.
  headline: { marginTop: -space.lg },
  context: { gap: space.sm },
  card: { padding: 0, overflow: "hidden" },
  ayah: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
