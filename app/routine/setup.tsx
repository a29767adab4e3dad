import { useState } from "react";

import { Button } from "@/components/Button";
import { Page } from "@/components/Page";
import { DailyLength } from "@/components/routine/DailyLength";
import { Question } from "@/components/routine/Question";
import { StartingPlace } from "@/components/routine/StartingPlace";
import { PaceFinder } from "@/components/selfTimed/PaceFinder";
import { Surface } from "@/components/Surface";
import { StepsExplained } from "@/components/today/StepsExplained";
import { routineStrings } from "@/constants/strings/routine";
import { todayStrings } from "@/constants/strings/today";
import { goHome } from "@/hooks/navigation";
import { useAppDispatch } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { routineChanged } from "@/store/routine";

const STEP_COUNT = 3;

export default function RoutineSetupRoute() {
  const t = useStrings(routineStrings);
  const dispatch = useAppDispatch();
  const [step, setStep] = useState(1);
  const stepLabel = useStrings(todayStrings).stepOf(step, STEP_COUNT);
  const next = () => setStep(step + 1);
  const previous = () => setStep(step - 1);

  function finish() {
    dispatch(routineChanged({ invitationAnswered: true }));
    goHome();
  }

  if (step === 1) return <PaceFinder stepLabel={stepLabel} onDone={next} />;
  if (step === STEP_COUNT) return <StartingPlace stepLabel={stepLabel} onBack={previous} onDone={finish} />;
  return (
    <Page
      title={t.length}
      subtitle={stepLabel}
      onBack={previous}
      footer={<Button label={t.next} onPress={next} />}
    >
      <Question title={t.howLong} detail={t.howLongDetail} />
      <Surface>
        <DailyLength />
      </Surface>
      <StepsExplained />
    </Page>
  );
}
