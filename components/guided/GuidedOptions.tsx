import { useState } from "react";
import { StyleSheet, View } from "react-native";

import { Segments } from "@/components/Choices";
import { MeaningSettings } from "@/components/quran/MeaningSettings";
import { OfflineDownloads } from "@/components/recitation/OfflineDownloads";
import { VoiceChoices } from "@/components/recitation/VoiceChoices";
import { RowGroup, ToggleRow } from "@/components/Rows";
import { ScrollColumn } from "@/components/ScrollColumn";
import { Section } from "@/components/Section";
import { RunFields } from "@/components/session/RunFields";
import { Sheet } from "@/components/Sheet";
import { highlightTimings } from "@/constants/guidedOptions";
import { GUTTER, space } from "@/constants/layout";
import { guidedStrings } from "@/constants/strings/guided";
import { setupStrings } from "@/constants/strings/setup";
import type { ListenAlong } from "@/hooks/guided/useListenAlong";
import { allowsRepeats } from "@/hooks/guided/useRepeatPreferences";
import { useRun } from "@/hooks/session/useSession";
import { usePreference } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import type { SessionRunner } from "@/services/sessionRunner";

import { RepeatChoice } from "./RepeatChoice";

function TimingChoice() {
  const t = useStrings(guidedStrings);
  const [timing, setTiming] = usePreference("highlightTiming");
  const options = highlightTimings.map((value) => ({ value, label: t.timings[value] }));
  return (
    <Section title={t.timing} note={t.timingNote}>
      <Segments label={t.timing} options={options} value={timing} onChange={setTiming} />
    </Section>
  );
}

function RecitationChoices({ listening: { isOn, setOn } }: { listening: ListenAlong }) {
  const t = useStrings(guidedStrings);
  const { listen, listenDetail } = useStrings(setupStrings);
  const [yourTurn, setYourTurn] = usePreference("yourTurn");
  return (
    <>
      <RowGroup>
        <ToggleRow label={listen} detail={listenDetail} value={isOn} onChange={setOn} />
        {isOn && (
          <ToggleRow label={t.yourTurn} detail={t.yourTurnDetail} value={yourTurn} onChange={setYourTurn} />
        )}
      </RowGroup>
      <VoiceChoices />
      <TimingChoice />
    </>
  );
}

const TOPICS = ["reading", "recitation", "offline"] as const;

interface Props {
  runner: SessionRunner;
  listening: ListenAlong;
  onClose: () => void;
}

/** Every choice of Guided Reading, so that the screen itself stays calm. */
export function GuidedOptions({ runner, listening, onClose }: Props) {
  const t = useStrings(guidedStrings);
  const place = useRun(runner, (run) => run.pass.from);
  const [topic, setTopic] = useState<(typeof TOPICS)[number]>(listening.isOn ? "recitation" : "reading");
  const topics = TOPICS.map((value) => ({ value, label: t.topics[value] }));

  return (
    <Sheet title={t.options} onClose={onClose} scroll={false}>
      <View style={styles.topics}>
        <Segments label={t.options} options={topics} value={topic} onChange={setTopic} />
      </View>
      <ScrollColumn key={topic}>
        {topic === "reading" && (
          <>
            {allowsRepeats(runner) && <RepeatChoice />}
            <RunFields runner={runner} />
            <MeaningSettings />
          </>
        )}
        {topic === "recitation" && <RecitationChoices listening={listening} />}
        {topic === "offline" && <OfflineDownloads place={place} />}
      </ScrollColumn>
    </Sheet>
  );
}

const styles = StyleSheet.create({ topics: { paddingHorizontal: GUTTER, paddingVertical: space.xs } });
