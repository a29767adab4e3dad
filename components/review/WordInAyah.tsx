import { useEffect, useEffectEvent, useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Copy } from "@/components/Copy";
import { AyahMeaning } from "@/components/quran/AyahMeaning";
import { AyahWords } from "@/components/quran/AyahWords";
import { TextGate } from "@/components/quran/TextGate";
import { RecitationButton } from "@/components/recitation/RecitationButton";
import { space } from "@/constants/layout";
import { reviewStrings } from "@/constants/strings/review";
import { useStrings } from "@/hooks/useStrings";
import type { WordPlace } from "@/types/quran";
import { formatNamedPlace } from "@/utils/quran/places";

interface Props {
  word: WordPlace;
  /** With how far down its parent the lit word ends. */
  onShown: (bottom: number) => void;
}

/** A word's ayah, behind a tap. */
export function WordInAyah({ word, onShown }: Props) {
  const t = useStrings(reviewStrings);
  const [isShown, setIsShown] = useState(false);
  const [ayahTop, setAyahTop] = useState<number>();
  const [litBottom, setLitBottom] = useState<number>();

  const report = useEffectEvent(onShown);
  useEffect(() => {
    if (ayahTop !== undefined && litBottom !== undefined) report(ayahTop + litBottom);
  }, [ayahTop, litBottom]);

  if (!isShown) return <Button icon="book-open" label={t.showAyah} onPress={() => setIsShown(true)} />;
  return (
    <TextGate>
      <RecitationButton from={word} />
      <Copy kind="eyebrow" tone="second" role="heading" aria-level={2} style={styles.place}>
        {formatNamedPlace(word)}
      </Copy>
      <View onLayout={({ nativeEvent }) => setAyahTop(nativeEvent.layout.y)}>
        <AyahWords
          place={word}
          litIndex={word.wordIndex}
          onLitLayout={({ y, height }) => setLitBottom(y + height)}
        />
      </View>
      <AyahMeaning place={word} />
    </TextGate>
  );
}

const styles = StyleSheet.create({ place: { marginTop: space.sm } });
