import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/Copy";
import { Rail } from "@/components/Rail";
import { Surface } from "@/components/Surface";
import { space } from "@/constants/layout";
import { selfTimedStrings } from "@/constants/strings/selfTimed";
import { sessionStrings } from "@/constants/strings/session";
import { useFormat } from "@/hooks/useFormat";
import { useStrings } from "@/hooks/useStrings";
import { readingRate } from "@/utils/routine/selfTimed";

/** The three times side by side, each over a rail as long as it is. */
export function ReadingTimes({ times, words }: { times: readonly number[]; words: number }) {
  const t = useStrings(selfTimedStrings);
  const { wpm } = useStrings(sessionStrings);
  const format = useFormat();
  return (
    <Surface kind="hero" style={styles.times}>
      {t.rounds.map((name, round) => {
        const ms = times.at(round);
        return (
          <View key={name} accessible testID={`reading-${round + 1}`} style={styles.time}>
            <Copy kind="tag">{name}</Copy>
            <Copy kind="title" tabular>
              {ms ? format.clock(ms) : "–"}
            </Copy>
            <Rail share={ms ? ms / Math.max(...times) : 0} trackTone="page" />
            <Copy kind="caption">{ms ? wpm(readingRate(words, ms)) : t.notYet}</Copy>
          </View>
        );
      })}
    </Surface>
  );
}

const styles = StyleSheet.create({
  times: { flexDirection: "row", flexWrap: "wrap", rowGap: space.xl, paddingHorizontal: space.lg },
  time: { flexGrow: 1, minWidth: 76, gap: space.sm },
});
