import { useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { BarText } from "@/components/BarText";
import { Button } from "@/components/Button";
import { Copy } from "@/components/Copy";
import { WordLens } from "@/components/lens/WordLens";
import { RoundButton } from "@/components/RoundButton";
import { Sheet } from "@/components/Sheet";
import { GUTTER, space } from "@/constants/layout";
import { lensStrings } from "@/constants/strings/lens";
import { sessionStrings } from "@/constants/strings/session";
import { useRun } from "@/hooks/session/useSession";
import { useStrings } from "@/hooks/useStrings";
import type { SessionRunner } from "@/services/sessionRunner";
import { stepTarget } from "@/utils/session/run";

import { RunFields } from "./RunFields";

interface Props {
  runner: SessionRunner;
  onToggle: () => void;
  onStep: (direction: -1 | 1) => void;
}

/** One quiet button while the drill runs, and all its choices once it is paused. */
export function DrillControls({ runner, onToggle, onStep }: Props) {
  const t = useStrings(sessionStrings);
  const lensTitle = useStrings(lensStrings).title;
  const paused = useRun(runner, (run) => (run.status === "paused" ? run : null));
  const [sheet, setSheet] = useState<"lens" | "adjust">();
  const closeSheet = () => setSheet(undefined);

  const stepButton = (direction: -1 | 1) =>
    paused && (
      <RoundButton
        kind="sand"
        size={48}
        icon={direction < 0 ? "chevron-left" : "chevron-right"}
        label={direction < 0 ? t.previousWord : t.nextWord}
        disabled={stepTarget(paused, direction) === null}
        onPress={() => onStep(direction)}
      />
    );

  return (
    <>
      <BarText>
        <ScrollView contentContainerStyle={styles.controls} alwaysBounceVertical={false}>
          {paused ? (
            <View style={styles.choices}>
              <Button kind="sand" icon="zoom-in" label={lensTitle} onPress={() => setSheet("lens")} />
              <View style={styles.quiet}>
                <Button
                  compact
                  kind="plain"
                  icon="sliders"
                  label={t.adjust}
                  onPress={() => setSheet("adjust")}
                  style={styles.share}
                />
                <Button
                  compact
                  kind="plain"
                  icon="stop-circle"
                  label={t.end}
                  onPress={() => runner.send({ type: "end" })}
                  style={styles.share}
                />
              </View>
            </View>
          ) : (
            <Copy kind="detail" tone="quiet" centered>
              {t.tapToPause}
            </Copy>
          )}
          <View style={styles.transport}>
            {stepButton(-1)}
            <RoundButton
              kind={paused ? "ink" : "sand"}
              size={60}
              icon={paused ? "play" : "pause"}
              label={paused ? t.resume : t.pause}
              onPress={onToggle}
            />
            {stepButton(1)}
          </View>
        </ScrollView>
      </BarText>
      {paused && sheet === "lens" && <WordLens place={paused.place} onClose={closeSheet} />}
      {sheet === "adjust" && (
        <Sheet title={t.adjust} onClose={closeSheet}>
          <RunFields runner={runner} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: { flexGrow: 1, justifyContent: "flex-end", gap: space.md, padding: GUTTER },
  choices: { gap: space.xs },
  quiet: { flexDirection: "row", flexWrap: "wrap" },
  share: { flexGrow: 1, maxWidth: "100%", paddingHorizontal: space.sm },
  transport: { flexDirection: "row", alignItems: "center", justifyContent: "center", gap: space.xxl },
});
