import type { ComponentProps } from "react";
import { StyleSheet, View } from "react-native";

import { Copy } from "@/components/Copy";
import { Ledger } from "@/components/Ledger";
import { Ring } from "@/components/Ring";
import { space } from "@/constants/layout";
import { sessionStrings } from "@/constants/strings/session";
import { summaryStrings } from "@/constants/strings/summary";
import { useSavedSince } from "@/hooks/session/useSavedSince";
import { useSourceName } from "@/hooks/session/useSourceName";
import { useFormat } from "@/hooks/useFormat";
import { useStrings } from "@/hooks/useStrings";
import type { SessionResult } from "@/types/practice";
import { ayahsCovered } from "@/utils/session/result";

interface Props {
  result: SessionResult;
  moreRows?: ComponentProps<typeof Ledger>["rows"];
}

export function SummaryFigures({ result, moreRows = [] }: Props) {
  const t = useStrings(summaryStrings);
  const { pace, wpm } = useStrings(sessionStrings);
  const format = useFormat();
  const nameOf = useSourceName();
  const saved = useSavedSince(result.startAt);
  return (
    <View style={styles.figures}>
      <Ring share={result.share}>
        <Copy kind="figure" testID="words-shown">
          {result.wordsShown}
        </Copy>
        <Copy kind="caption" tone="quiet" centered>
          {t.words(result.wordsShown)}
        </Copy>
      </Ring>
      <Copy kind="headline" centered role="heading" aria-level={2}>
        {nameOf(result.plan.source)}
      </Copy>
      <Ledger
        rows={[
          { label: t.elapsed, value: format.clock(result.elapsedMs), testID: "elapsed" },
          { label: pace, value: result.audioLed ? t.audioLed : wpm(result.wpm) },
          { label: t.ayahsCovered, value: format.number(ayahsCovered(result)), testID: "ayahs-covered" },
          { label: t.wordsSaved, value: format.number(saved.length), testID: "words-saved" },
          ...moreRows,
        ]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ figures: { gap: space.lg } });
