import { useState } from "react";
import { StyleSheet, useWindowDimensions, View } from "react-native";

import { Button } from "@/components/Button";
import { Copy } from "@/components/Copy";
import { LoneWord } from "@/components/quran/LoneWord";
import { TashkeelSegments } from "@/components/session/Fields";
import { Surface } from "@/components/Surface";
import { GUTTER, space } from "@/constants/layout";
import { reviewStrings } from "@/constants/strings/review";
import { sessionStrings } from "@/constants/strings/session";
import { useIsLowWindow } from "@/hooks/useIsLowWindow";
import { usePreference } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import type { SavedWord } from "@/types/learner";
import { loneWordSize } from "@/utils/quran/metrics";

const LARGEST_WORD = { upright: 60, low: 38 };

/** The word on its own, at the level that the learner tries it at. */
export function WordFace({ word }: { word: SavedWord }) {
  const t = useStrings(reviewStrings);
  const { tashkeel, levels } = useStrings(sessionStrings);
  const [level, setLevel] = usePreference("reviewTashkeel");
  const [revealedId, setRevealedId] = useState<string>();
  const showsMarks = revealedId === word.id;
  if (revealedId && !showsMarks) setRevealedId(undefined);
  const isLow = useIsLowWindow();
  const largest = isLow ? LARGEST_WORD.low : LARGEST_WORD.upright;
  const size = Math.min(largest, loneWordSize(useWindowDimensions().width - 4 * GUTTER));
  return (
    <Surface style={[styles.face, isLow && styles.sideBySide]}>
      <View style={styles.word}>
        <LoneWord word={word.wordText} level={showsMarks ? 1 : level} size={size} testID="review-word" />
        {level > 1 && (
          <Button
            compact
            kind="plain"
            icon={showsMarks ? "eye-off" : "eye"}
            label={showsMarks ? t.hideMarks : t.showMarks}
            onPress={() => setRevealedId(showsMarks ? undefined : word.id)}
          />
        )}
      </View>
      <View style={[styles.levels, isLow && styles.side]}>
        <Copy kind="caption" tone="quiet" centered>
          {tashkeel} · {levels[level].name}
        </Copy>
        <TashkeelSegments
          value={level}
          onChange={(next) => {
            setLevel(next);
            setRevealedId(undefined);
          }}
        />
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  face: { flexGrow: 1, paddingTop: 0 },
  sideBySide: { flexDirection: "row", alignItems: "center", paddingBottom: 0 },
  levels: { gap: space.sm },
  side: { width: 220, paddingVertical: space.sm },
  word: { flexGrow: 1, justifyContent: "center" },
});
