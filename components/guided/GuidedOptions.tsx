import { Chips, Segments } from "@/components/Choices";
import { MeaningSettings } from "@/components/quran/MeaningSettings";
import { OfflineDownloads } from "@/components/recitation/OfflineDownloads";
import { VoiceChoices } from "@/components/recitation/VoiceChoices";
import { RowGroup, ToggleRow } from "@/components/Rows";
import { Section } from "@/components/Section";
import { RunFields } from "@/components/session/RunFields";
import { Sheet } from "@/components/Sheet";
import { ayahRepeatChoices, highlightTimings } from "@/constants/guidedOptions";
import { guidedStrings } from "@/constants/strings/guided";
import { setupStrings } from "@/constants/strings/setup";
import { sessionStrings } from "@/constants/strings/session";
import type { ListenAlong } from "@/hooks/guided/useListenAlong";
import { allowsRepeats } from "@/hooks/guided/useRepeatPreferences";
import { useRun } from "@/hooks/session/useSession";
import { usePreference } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import type { SessionRunner } from "@/services/sessionRunner";

function RepeatChoice() {
  const t = useStrings(guidedStrings);
  const [repeats, setRepeats] = usePreference("ayahRepeats");
  const options = ayahRepeatChoices.map((value) => ({
    value,
    label: value === "untilTimeUp" ? t.untilTimeUp : t.times(value),
  }));
  return (
    <Section title={t.repeats}>
      <Chips label={t.repeats} options={options} value={repeats} onChange={setRepeats} />
    </Section>
  );
}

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

interface Props {
  runner: SessionRunner;
  listening: ListenAlong;
  onClose: () => void;
}

/** Every choice of Guided Reading, so that the screen itself stays calm. Those about sound show only with sound on. */
export function GuidedOptions({ runner, listening: { isOn, setOn }, onClose }: Props) {
  const t = useStrings(guidedStrings);
  const { listen, listenDetail } = useStrings(setupStrings);
  const { adjust } = useStrings(sessionStrings);
  const [yourTurn, setYourTurn] = usePreference("yourTurn");
  const place = useRun(runner, (run) => run.pass.from);

  return (
    <Sheet title={t.options} onClose={onClose}>
      {allowsRepeats(runner) && <RepeatChoice />}
      <RowGroup>
        <ToggleRow label={listen} detail={listenDetail} value={isOn} onChange={setOn} />
        {isOn && (
          <ToggleRow label={t.yourTurn} detail={t.yourTurnDetail} value={yourTurn} onChange={setYourTurn} />
        )}
      </RowGroup>
      {isOn && (
        <>
          <VoiceChoices />
          <TimingChoice />
        </>
      )}
      <Section title={adjust}>
        <RunFields runner={runner} />
      </Section>
      <MeaningSettings />
      <OfflineDownloads place={place} />
    </Sheet>
  );
}
