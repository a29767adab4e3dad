import { StyleSheet, View } from "react-native";

import { Button } from "@/components/Button";
import { Copy } from "@/components/Copy";
import { Notice } from "@/components/Notice";
import { Page } from "@/components/Page";
import { RoundButton } from "@/components/RoundButton";
import { selfTimedStrings } from "@/constants/strings/selfTimed";
import { sessionStrings } from "@/constants/strings/session";
import { useReadingClock } from "@/hooks/routine/useReadingClock";
import { useHotkeys } from "@/hooks/useHotkeys";
import { useStrings } from "@/hooks/useStrings";
import { namePassage } from "@/utils/quran/places";
import type { TimedPassage } from "@/utils/routine/selfTimed";

import { PlainPassage, type PlainPassageProps } from "./PlainPassage";

interface Props extends PlainPassageProps {
  title: string;
  onFinish: (reading: TimedPassage) => void;
  onBack: () => void;
}

/** A passage read against a clock that is not shown, so as not to hurry anyone. It needs a TextGate above it. */
export function TimedReading({ title, onFinish, onBack, ...text }: Props) {
  const t = useStrings(selfTimedStrings);
  const words = useStrings(sessionStrings);
  const { isRunning, pause, resume, read } = useReadingClock();
  const { passage } = text;
  useHotkeys({ " ": isRunning ? pause : resume });

  const footer = !isRunning && (
    <>
      <Notice icon="pause" title={t.paused} text={t.pausedDetail} />
      <Button icon="play" label={words.resume} onPress={resume} />
    </>
  );

  return (
    <Page
      title={title}
      subtitle={namePassage(passage)}
      onBack={onBack}
      action={isRunning && <RoundButton icon="pause" label={words.pause} onPress={pause} />}
      footer={footer}
    >
      <Copy kind="detail" tone="second" centered>
        {text.onWordPress ? t.tapHesitant : t.readAloud}
      </Copy>
      {/* Hidden, so that no one reads on with the clock stopped, but in place, so that the scroll is kept. */}
      <View style={!isRunning && styles.hidden}>
        <PlainPassage {...text} />
      </View>
      {/* After the last ayah and not pinned, so that no one finishes with ayahs still below the fold. */}
      {isRunning && (
        <Button
          icon="check"
          label={t.finished}
          onPress={() => onFinish({ passage, ...read() })}
          style={styles.last}
        />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  hidden: { opacity: 0, pointerEvents: "none" },
  last: { marginTop: "auto" },
});
