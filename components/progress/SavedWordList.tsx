import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { useDeferredValue, useRef, useState } from "react";
import { Keyboard, StyleSheet, View } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { SearchField } from "@/components/browse/SearchField";
import { Copy } from "@/components/Copy";
import { Guidance } from "@/components/Guidance";
import { WordLens } from "@/components/lens/WordLens";
import { Hairline } from "@/components/progress/Hairline";
import { SavedWordRow } from "@/components/progress/SavedWordRow";
import { NoSavedWords } from "@/components/review/NoSavedWords";
import { ScrollColumn } from "@/components/ScrollColumn";
import { GUTTER, space } from "@/constants/layout";
import { progressStrings } from "@/constants/strings/progress";
import { useSavedWords } from "@/hooks/review/useSavedWords";
import { useFormat } from "@/hooks/useFormat";
import { useAppSelector } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { selectSavedWords } from "@/store/savedWords";
import type { SavedWord } from "@/types/learner";
import type { WordPlace } from "@/types/quran";
import { matchSavedWords } from "@/utils/search/savedWords";

function SearchableWords({ onOpen }: { onOpen: (place: WordPlace) => void }) {
  const t = useStrings(progressStrings);
  const format = useFormat();
  const { words, now } = useSavedWords();
  const [typed, setTyped] = useState("");
  const query = useDeferredValue(typed);
  const newestFirst = [...matchSavedWords(words, query)].reverse();
  const list = useRef<FlashListRef<SavedWord>>(null);

  function search(text: string) {
    list.current?.scrollToOffset({ offset: 0, animated: false });
    setTyped(text);
  }

  return (
    <GestureHandlerRootView>
      <View style={styles.search}>
        <SearchField
          label={t.searchWords}
          placeholder={t.searchExample}
          value={typed}
          onChangeText={search}
        />
        <Copy kind="eyebrow" tone="second" aria-live="polite">
          {format.words(newestFirst.length)}
        </Copy>
      </View>
      <FlashList
        ref={list}
        data={newestFirst}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => <SavedWordRow word={item} now={now} onOpen={onOpen} />}
        ItemSeparatorComponent={Hairline}
        ListEmptyComponent={<Guidance icon="search" title={t.noMatch} detail={t.noMatchDetail} />}
        // Otherwise a first row that is put back would land out of sight, above the others.
        maintainVisibleContentPosition={{ disabled: true }}
        // Rows that swipe are costly to make, so only one waits beyond the edge.
        drawDistance={75}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </GestureHandlerRootView>
  );
}

export function SavedWordList() {
  const hasWords = useAppSelector((state) => selectSavedWords(state).length > 0);
  const [lensPlace, setLensPlace] = useState<WordPlace | null>(null);

  function openLens({ surah, ayah, wordIndex }: WordPlace) {
    Keyboard.dismiss();
    setLensPlace({ surah, ayah, wordIndex });
  }

  return (
    <>
      {hasWords ? (
        <SearchableWords onOpen={openLens} />
      ) : (
        <ScrollColumn>
          <NoSavedWords />
        </ScrollColumn>
      )}
      <WordLens place={lensPlace} onClose={() => setLensPlace(null)} />
    </>
  );
}

const styles = StyleSheet.create({ search: { gap: space.lg, padding: GUTTER, paddingBottom: space.sm } });
