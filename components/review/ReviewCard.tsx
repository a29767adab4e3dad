import { useEffect, useRef, useState } from "react";
import { type ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Copy } from "@/components/Copy";
import { AyahMeaning } from "@/components/quran/AyahMeaning";
import { AyahWords } from "@/components/quran/AyahWords";
import { TextGate } from "@/components/quran/TextGate";
import { Rail } from "@/components/Rail";
import { RecitationButton } from "@/components/recitation/RecitationButton";
import { WordFace } from "@/components/review/WordFace";
import { ScrollColumn } from "@/components/ScrollColumn";
import { space } from "@/constants/layout";
import { reviewStrings } from "@/constants/strings/review";
import { useStrings } from "@/hooks/useStrings";
import type { SavedWord } from "@/types/learner";
import { formatNamedPlace } from "@/utils/quran/places";

interface Props {
  word: SavedWord;
  /** How much of the round is done, from 0 to 1. */
  share: number;
  onSkip?: () => void;
}

/** One due word, with its ayah behind a tap. */
export function ReviewCard({ word, share, onSkip }: Props) {
  const t = useStrings(reviewStrings);
  const scroll = useRef<ScrollView>(null);
  const [showsAyah, setShowsAyah] = useState(false);
  const [ayahTop, setAyahTop] = useState<number>();
  const [litBottom, setLitBottom] = useState<number>();
  const viewHeight = useRef(0);

  useEffect(() => {
    if (ayahTop === undefined || litBottom === undefined) return;
    const hidden = ayahTop + litBottom + space.xxxl - viewHeight.current;
    if (hidden > 0) scroll.current?.scrollTo({ y: hidden, animated: false });
  }, [ayahTop, litBottom]);

  return (
    <ScrollColumn
      ref={scroll}
      onLayout={({ nativeEvent }) => (viewHeight.current = nativeEvent.layout.height)}
      contentContainerStyle={styles.blocks}
    >
      <Rail share={share} />
      <WordFace wordText={word.wordText} />
      {showsAyah ? (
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
      ) : (
        <Button icon="book-open" label={t.showAyah} onPress={() => setShowsAyah(true)} />
      )}
      {onSkip && <Button compact kind="plain" label={t.skip} onPress={onSkip} />}
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({ blocks: { gap: space.md }, place: { marginTop: space.sm } });
