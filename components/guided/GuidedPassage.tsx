import { FlashList } from "@shopify/flash-list";
import { useImperativeHandle, useState, type Ref } from "react";
import { Platform, StyleSheet, View } from "react-native";

import { useFollowing } from "@/hooks/guided/useFollowing";
import { useListOpening } from "@/hooks/quran/useListOpening";
import type { SessionRunner } from "@/services/sessionRunner";
import type { AyahSpan, WordPlace } from "@/types/quran";
import { ayahsIn, formatPlace, toAyahIndex } from "@/utils/quran/places";

import { GuidedAyah } from "./GuidedAyah";

export interface PassageHandle {
  /** Goes back to the lit word at once, even if the learner has just scrolled away. */
  takeHold(): void;
}

interface Props {
  runner: SessionRunner;
  span: AyahSpan;
  /** Off while Word Lens lights a word of its own. */
  showsLight: boolean;
  onWordPress: (place: WordPlace) => void;
  ref: Ref<PassageHandle>;
}

const SCROLL_KEYS = ["ArrowUp", "ArrowDown", "PageUp", "PageDown", "Home", "End"];

export function GuidedPassage({ runner, span, showsLight, onWordPress, ref }: Props) {
  const { listRef, follow, onLit, letGo, takeHold, onScroll } = useFollowing(runner, span.first);
  const [places] = useState(() => ayahsIn(span));
  const opening = useListOpening(() => toAyahIndex(runner.getRun().place) - toAyahIndex(span.first));
  useImperativeHandle(ref, () => ({ takeHold }));

  // A browser's scroll view does not say who is scrolling it.
  const browserScrolling = Platform.OS === "web" && {
    onWheel: letGo,
    onTouchMove: letGo,
    onKeyDown: ({ key }: { key: string }) => SCROLL_KEYS.includes(key) && letGo(),
  };

  return (
    <View style={styles.passage} {...browserScrolling}>
      <FlashList
        ref={listRef}
        testID="guided-passage"
        data={places}
        keyExtractor={formatPlace}
        {...opening}
        renderItem={({ item }) => (
          <GuidedAyah
            runner={runner}
            place={item}
            showsLight={showsLight}
            onWordPress={onWordPress}
            onLit={onLit}
          />
        )}
        showsVerticalScrollIndicator={false}
        onCommitLayoutEffect={follow}
        onScrollBeginDrag={letGo}
        onScroll={onScroll}
      />
    </View>
  );
}

const styles = StyleSheet.create({ passage: { flex: 1 } });
