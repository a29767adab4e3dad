import { Button } from "@/components/Button";
import { Notice } from "@/components/Notice";
import { Page } from "@/components/Page";
import { RecitationButton } from "@/components/recitation/RecitationButton";
import { REREAD_ROUNDS } from "@/constants/routine";
import { commonStrings } from "@/constants/strings/common";
import { selfTimedStrings } from "@/constants/strings/selfTimed";
import { goBack } from "@/hooks/navigation";
import { useRereading } from "@/hooks/routine/useRereading";
import { useStrings } from "@/hooks/useStrings";
import type { AyahSpan } from "@/types/quran";
import { namePassage } from "@/utils/quran/places";
import { wordCountIn } from "@/utils/quran/words";

import { PlainPassage } from "./PlainPassage";
import { ReadingTimes } from "./ReadingTimes";
import { TappedWords } from "./TappedWords";
import { TimedReading } from "./TimedReading";

/** The readings of one passage, and between them the times so far, the reciter and the words tapped. */
export function RereadRounds({ passage, onLeave }: { passage: AyahSpan; onLeave: () => void }) {
  const t = useStrings(selfTimedStrings);
  const { done } = useStrings(commonStrings);
  const { isReading, setIsReading, isOver, times, doubt, tapped, toggleWord, finish, isDoubleTap } =
    useRereading();
  const round = times.length + 1;

  if (isReading) {
    return (
      <TimedReading
        title={t.readingOf(round, REREAD_ROUNDS)}
        passage={passage}
        marked={tapped}
        onWordPress={toggleWord}
        onFinish={finish}
        onBack={round > 1 || tapped.length > 0 ? () => setIsReading(false) : onLeave}
      />
    );
  }

  function goOn() {
    if (isDoubleTap()) return;
    if (isOver) goBack();
    else setIsReading(true);
  }

  const footer = <Button label={isOver ? done : t.beginRound(round)} onPress={goOn} />;
  // Before the first reading is timed, hearing or seeing the passage would flatter it.
  const isBetween = round > 1 && !isOver;

  return (
    <Page title={t.reread} subtitle={namePassage(passage)} footer={footer}>
      {doubt && <Notice text={t.doubts[doubt]} />}
      <ReadingTimes times={times} words={wordCountIn(passage)} />
      {isBetween && <RecitationButton from={passage.first} to={passage.last} />}
      {tapped.length > 0 && <TappedWords places={tapped} />}
      {isBetween && <PlainPassage passage={passage} marked={tapped} />}
      {isOver && <Button kind="sand" icon="arrow-right" label={t.nextPassage} onPress={onLeave} />}
    </Page>
  );
}
