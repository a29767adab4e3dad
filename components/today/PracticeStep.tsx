import { useState } from "react";

import { GuidedReading } from "@/components/guided/GuidedReading";
import { ReviewRound } from "@/components/review/ReviewRound";
import { Drill } from "@/components/session/Drill";
import { todayStrings } from "@/constants/strings/today";
import { goHome } from "@/hooks/navigation";
import { useAppDispatch } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { pacedStepReported, reviewStepEnded } from "@/store/routine";
import type { SessionResult } from "@/types/practice";
import type { DailyPractice } from "@/types/routine";
import { reviewsLeft, sessionPlanOf, type StepName, stepsOf } from "@/utils/routine/steps";

/** Runs one step from where the practice stood when it was mounted. */
export function PracticeStep({ step, practice }: { step: StepName; practice: DailyPractice }) {
  const t = useStrings(todayStrings);
  const dispatch = useAppDispatch();
  // Held, so that the session's own checkpoints do not redraw it.
  const [atStart] = useState(practice);
  const steps = stepsOf(atStart);
  const title = t.stepTitle(t.steps[step], steps.indexOf(step) + 1, steps.length);

  if (step === "review") {
    return (
      <ReviewRound title={title} limit={reviewsLeft(atStart)} onFinish={() => dispatch(reviewStepEnded())} />
    );
  }

  const report = (result: SessionResult) =>
    dispatch(pacedStepReported({ ...result, step, date: atStart.date }));
  const end = (result: SessionResult) => {
    report(result);
    if (!result.finished) goHome();
  };
  const Session = step === "drill" ? Drill : GuidedReading;
  return <Session title={title} plan={sessionPlanOf(atStart)} onCheckpoint={report} onEnd={end} />;
}
