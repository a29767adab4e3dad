import { StyleSheet, View } from "react-native";

import { WordLine } from "@/components/progress/WordLine";
import { RoundButton } from "@/components/RoundButton";
import { SwipeRow } from "@/components/SwipeRow";
import { Tappable } from "@/components/Tappable";
import { GUTTER, space } from "@/constants/layout";
import { progressStrings } from "@/constants/strings/progress";
import { useUnsave } from "@/hooks/review/useUnsave";
import { useFormat } from "@/hooks/useFormat";
import { useStrings } from "@/hooks/useStrings";
import type { SavedWord } from "@/types/learner";
import { formatNamedPlace } from "@/utils/quran/places";
import { wordAlone } from "@/utils/quran/tashkeel";

interface Props {
  word: SavedWord;
  now: number;
  onOpen: (word: SavedWord) => void;
}

export function SavedWordRow({ word, now, onOpen }: Props) {
  const t = useStrings(progressStrings);
  const format = useFormat();
  const unsave = useUnsave();
  const dueAt = Date.parse(word.dueAt);
  return (
    <SwipeRow id={word.id} onRemove={() => unsave(word)}>
      <View style={styles.row}>
        <Tappable onPress={() => onOpen(word)} style={styles.word}>
          <WordLine
            word={word.wordText}
            title={formatNamedPlace(word)}
            detail={dueAt <= now ? t.dueNow : t.dueOn(format.date(dueAt, "d MMM yyyy"))}
          />
        </Tappable>
        <RoundButton
          // The list recycles rows, and the focus must not pass to another word's bin.
          key={word.id}
          icon="trash-2"
          tone="quiet"
          label={t.remove(wordAlone(word.wordText))}
          onPress={() => unsave(word)}
        />
      </View>
    </SwipeRow>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", paddingRight: space.xs },
  word: { flex: 1, paddingLeft: GUTTER },
});
