import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/Copy";
import { LoneWord } from "@/components/quran/LoneWord";
import { sessionStrings } from "@/constants/strings/session";
import { useQuranText } from "@/hooks/quran/useQuranText";
import { useRun } from "@/hooks/session/useSession";
import { useStrings } from "@/hooks/useStrings";
import type { SessionRunner } from "@/services/sessionRunner";
import type { WordPlace } from "@/types/quran";
import { atTashkeel, wordAlone } from "@/utils/quran/tashkeel";

/** All that a word's turn redraws. */
export function DrillWord({ runner, size }: { runner: SessionRunner; size: number }) {
  const t = useStrings(sessionStrings);
  const text = useQuranText();
  const { place, index, track, settings } = useRun(runner, (run) => run);

  // A word that follows itself would look like one long turn, and be read only once.
  const lookOf = (word: WordPlace) => atTashkeel(wordAlone(text.word(word)), settings.tashkeel);
  const isRepeat = index > track.start && lookOf(track.at(index - 1)) === lookOf(place);

  return (
    <View style={styles.line}>
      <LoneWord
        word={text.word(place)}
        level={settings.tashkeel}
        size={size}
        tone={isRepeat ? "bronze" : "text"}
        selectable={false}
        testID="drill-word"
      />
      {isRepeat && (
        <Copy kind="caption" tone="bronze" testID="drill-repeat" style={styles.cue}>
          {t.onceMore}
        </Copy>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { alignSelf: "stretch" },
  cue: { position: "absolute", top: 0, alignSelf: "center" },
});
