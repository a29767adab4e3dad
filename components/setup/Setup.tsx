import { router } from "expo-router";
import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { BelowFold } from "@/components/BelowFold";
import { Button } from "@/components/Button";
import { RepeatChoice } from "@/components/guided/RepeatChoice";
import { Page } from "@/components/Page";
import { MeaningSettings } from "@/components/quran/MeaningSettings";
import { RowGroup, ToggleRow } from "@/components/Rows";
import { Section } from "@/components/Section";
import { space } from "@/constants/layout";
import { sessionStrings } from "@/constants/strings/session";
import { setupStrings } from "@/constants/strings/setup";
import { useRepeatCount } from "@/hooks/guided/useRepeatPreferences";
import { useAppSelector, useAppStore, usePreference } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { selectPosition } from "@/store/positions";
import type { PracticeMode } from "@/types/practice";
import { formatPlace } from "@/utils/quran/places";
import { oneTimeSessionLink, type SourceChoice } from "@/utils/session/link";
import { outlookOf } from "@/utils/session/outlook";
import { startFromPosition } from "@/utils/session/position";
import { isTextSource } from "@/utils/session/sources";

import { PracticeDefaults } from "./PracticeDefaults";
import { SourceCard } from "./SourceCard";
import { SourceChooser } from "./SourceChooser";

/** Session Setup, for both modes. Until a source is chosen it offers the mode's own Position. */
export function Setup({ mode, linked }: { mode: PracticeMode; linked?: SourceChoice }) {
  const t = useStrings(setupStrings);
  const { modes, paceNote } = useStrings(sessionStrings);
  const store = useAppStore();
  const position = useAppSelector((state) => selectPosition(state, mode));
  const [listens, setListens] = usePreference("listenAlong");
  const repeats = useRepeatCount();
  const [chosen, setChosen] = useState(linked);
  const [warmsUp, setWarmsUp] = useState(false);

  const resumed = startFromPosition(position);
  const choice: SourceChoice = chosen ?? resumed;
  const { source, from } = choice;

  function start() {
    const { defaultWpm, defaultDurationMin } = store.getState().preferences;
    const span =
      warmsUp && isTextSource(source) && outlookOf(source, from, defaultWpm, defaultDurationMin).span;
    router.replace(oneTimeSessionLink(mode, span ? { source: { type: "warmup", span } } : choice, position));
  }

  return (
    <Page
      title={modes[mode]}
      subtitle={t.subtitle}
      footer={<Button icon="play" label={t.start} onPress={start} />}
    >
      <View style={styles.source}>
        <SourceCard
          choice={choice}
          resumes={!chosen && position !== undefined}
          listens={mode === "guided" && listens}
          repeats={mode === "guided" ? repeats : 1}
        />
        <SourceChooser mode={mode} onPick={(picked) => setChosen({ source: picked })} />
        {chosen && position && (
          <Button
            compact
            kind="plain"
            icon="corner-up-left"
            label={t.continueFrom(formatPlace(resumed.from))}
            onPress={() => setChosen(undefined)}
          />
        )}
      </View>
      <Section title={t.session} note={paceNote}>
        {mode === "guided" && (
          <RowGroup>
            <ToggleRow label={t.listen} detail={t.listenDetail} value={listens} onChange={setListens} />
          </RowGroup>
        )}
        <PracticeDefaults>
          {mode === "recognition" && isTextSource(source) && (
            <ToggleRow label={t.warmUp} detail={t.warmUpDetail} value={warmsUp} onChange={setWarmsUp} />
          )}
        </PracticeDefaults>
      </Section>
      <BelowFold>
        {mode === "guided" && <RepeatChoice />}
        <Section title={mode === "guided" ? t.underAyah : t.inLens}>
          <MeaningSettings />
        </Section>
      </BelowFold>
    </Page>
  );
}

const styles = StyleSheet.create({ source: { gap: space.lg } });
