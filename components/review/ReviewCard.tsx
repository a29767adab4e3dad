import { useLayoutEffect, useRef } from "react";
import { type ScrollView, StyleSheet } from "react-native";

import { Button } from "@/components/Button";
import { Rail } from "@/components/Rail";
import { WordFace } from "@/components/review/WordFace";
import { WordInAyah } from "@/components/review/WordInAyah";
import { ScrollColumn } from "@/components/ScrollColumn";
import { space } from "@/constants/layout";
import { reviewStrings } from "@/constants/strings/review";
import { useStrings } from "@/hooks/useStrings";
import type { SavedWord } from "@/types/learner";

interface Props {
  word: SavedWord;
  /** How much of the round is done, from 0 to 1. */
  share: number;
  onSkip?: () => void;
}

/** One due word, with its ayah behind a tap. The card stays from word to word, so that a rating redraws little. */
export function ReviewCard({ word, share, onSkip }: Props) {
  const t = useStrings(reviewStrings);
  const scroll = useRef<ScrollView>(null);
  const viewHeight = useRef(0);

  useLayoutEffect(() => void scroll.current?.scrollTo({ y: 0, animated: false }), [word.id]);

  function bringIntoView(bottom: number) {
    const hidden = bottom + space.xxxl - viewHeight.current;
    if (hidden > 0) scroll.current?.scrollTo({ y: hidden, animated: false });
  }

  return (
    <ScrollColumn
      ref={scroll}
      onLayout={({ nativeEvent }) => (viewHeight.current = nativeEvent.layout.height)}
      contentContainerStyle={styles.blocks}
    >
      <Rail share={share} />
      <WordFace word={word} />
      <WordInAyah key={word.id} word={word} onShown={bringIntoView} />
      {onSkip && <Button compact kind="plain" label={t.skip} onPress={onSkip} />}
    </ScrollColumn>
  );
}

const styles = StyleSheet.create({ blocks: { gap: space.md } });
