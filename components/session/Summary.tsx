import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Page } from "@/components/Page";
import { space } from "@/constants/layout";
import { commonStrings } from "@/constants/strings/common";
import { sessionStrings } from "@/constants/strings/session";
import { setupStrings } from "@/constants/strings/setup";
import { summaryStrings } from "@/constants/strings/summary";
import { goHome } from "@/hooks/navigation";
import { useStrings } from "@/hooks/useStrings";
import type { SessionPlan, SessionResult } from "@/types/practice";
import { formatPlace } from "@/utils/quran/places";
import { planAgain, planOnward } from "@/utils/session/sequel";

import { PaceLadder } from "./PaceLadder";
import { SavedSince } from "./SavedSince";
import { SummaryFigures } from "./SummaryFigures";

/** The end of a session in either mode. */
export function Summary({
  result,
  onStart,
}: {
  result: SessionResult;
  onStart: (plan: SessionPlan) => void;
}) {
  const t = useStrings(summaryStrings);
  const { modes } = useStrings(sessionStrings);
  const { continueFrom } = useStrings(setupStrings);
  const { done } = useStrings(commonStrings);
  const [wpm, setWpm] = useState(result.last.wpm);
  const onward = planOnward(result);

  function labelOf({ source, from }: SessionPlan) {
    if (!from) return t.thePassage;
    if (result.finished && source.type === "juz") return t.nextJuz;
    return result.finished && from.ayah === 1 ? t.nextSurah : continueFrom(formatPlace(from));
  }

  const footer = (
    <View style={styles.actions}>
      {onward && (
        <Button
          kind="sand"
          label={labelOf(onward)}
          onPress={() => onStart({ ...onward, wpm })}
          style={[styles.action, styles.onward]}
        />
      )}
      <Button
        kind="sand"
        icon="rotate-ccw"
        label={t.again}
        onPress={() => onStart({ ...planAgain(result), wpm })}
        style={styles.action}
      />
      <Button label={done} onPress={goHome} style={styles.action} />
    </View>
  );

  return (
    <Page title={t.title} subtitle={modes[result.plan.mode]} footer={footer}>
      {!result.recorded && <Notice text={t.tooShort} />}
      <SummaryFigures result={result} />
      {result.recorded && !result.audioLed && <PaceLadder wpm={result.last.wpm} onChoose={setWpm} />}
      <SavedSince startAt={result.startAt} />
    </Page>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", gap: space.sm },
  action: { flexGrow: 1, minWidth: 110, maxWidth: "100%" },
  // A row of its own on an upright phone.
  onward: { flexBasis: 320 },
});
