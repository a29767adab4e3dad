import { router } from "expo-router";
import { useState } from "react";

import { Button } from "@/components/Button";
import { Guidance } from "@/components/Guidance";
import { Page } from "@/components/Page";
import { PlanForm } from "@/components/plan/PlanForm";
import { PlanStatus } from "@/components/plan/PlanStatus";
import { commonStrings } from "@/constants/strings/common";
import { khatamPlanStrings } from "@/constants/strings/khatamPlan";
import { useKhatamStanding } from "@/hooks/routine/useKhatamStanding";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { planChosen } from "@/store/routine";
import type { KhatamPlan } from "@/types/routine";

export default function KhatamPlanRoute() {
  const t = useStrings(khatamPlanStrings);
  const { progress } = useStrings(commonStrings);
  const dispatch = useAppDispatch();
  const plan = useAppSelector((state) => state.routine.plan);
  const { wordsLeft } = useKhatamStanding();
  const [isChanging, setIsChanging] = useState(false);

  function save(chosen: KhatamPlan) {
    dispatch(planChosen(chosen));
    setIsChanging(false);
  }

  if (wordsLeft === 0) {
    return (
      <Page
        title={t.title}
        footer={<Button label={progress} onPress={() => router.dismissTo("/progress")} />}
      >
        <Guidance icon="check" title={t.complete} detail={t.completeDetail} />
      </Page>
    );
  }
  if (plan && !isChanging) return <PlanStatus plan={plan} onChange={() => setIsChanging(true)} />;
  return <PlanForm current={plan} onSave={save} onBack={plan ? () => setIsChanging(false) : undefined} />;
}
