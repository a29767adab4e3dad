import { useState } from "react";

import { Button, HeaderButton } from "@/components/Button";
import { Guidance } from "@/components/Guidance";
import { Notice } from "@/components/Notice";
import { Page } from "@/components/Page";
import { TextGate } from "@/components/quran/TextGate";
import { PACE_PASSAGE } from "@/constants/routine";
import { selfTimedStrings } from "@/constants/strings/selfTimed";
import { useKeepReading } from "@/hooks/routine/useKeepReading";
import { useStrings } from "@/hooks/useStrings";
import { wordCountIn } from "@/utils/quran/words";
import { readingRate, type TimeDoubt, type TimedPassage } from "@/utils/routine/selfTimed";

import { PaceSuggestion } from "./PaceSuggestion";
import { TimedReading } from "./TimedReading";

interface Props {
  /** Given when it is a step of the set-up, which can be skipped. */
  stepLabel?: string;
  onDone: () => void;
}

type Stage = { name: "ready"; doubt?: TimeDoubt } | { name: "reading" } | { name: "timed"; rate: number };

export function PaceFinder({ stepLabel, onDone }: Props) {
  const t = useStrings(selfTimedStrings);
  const keep = useKeepReading();
  const [stage, setStage] = useState<Stage>({ name: "ready" });
  const startOver = () => setStage({ name: "ready" });

  function finish(reading: TimedPassage) {
    const doubt = keep(reading);
    const rate = readingRate(wordCountIn(PACE_PASSAGE), reading.ms);
    setStage(doubt ? { name: "ready", doubt } : { name: "timed", rate });
  }

  if (stage.name === "reading") {
    return (
      <TextGate>
        <TimedReading title={t.findPace} passage={PACE_PASSAGE} onFinish={finish} onBack={startOver} />
      </TextGate>
    );
  }
  if (stage.name === "timed") {
    return <PaceSuggestion rate={stage.rate} subtitle={stepLabel} onBack={startOver} onDone={onDone} />;
  }

  return (
    <Page
      title={t.findPace}
      subtitle={stepLabel}
      action={stepLabel && <HeaderButton label={t.skip} onPress={onDone} />}
      footer={<Button label={t.begin} onPress={() => setStage({ name: "reading" })} />}
    >
      {stage.doubt && <Notice text={t.doubts[stage.doubt]} />}
      <Guidance icon="clock" title={t.paceHeadline} detail={t.paceDetail} />
    </Page>
  );
}
