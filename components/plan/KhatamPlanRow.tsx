import { router } from "expo-router";

import { LinkRow } from "@/components/Rows";
import { khatamPlanStrings } from "@/constants/strings/khatamPlan";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { useAppSelector } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { selectKhatamStanding } from "@/store/routineSelectors";
import { toLocalDate } from "@/utils/localDate";
import { portionLeft } from "@/utils/routine/khatamPlan";

export function KhatamPlanRow() {
  const t = useStrings(khatamPlanStrings);
  const format = useFormat();
  const today = toLocalDate(useNow());
  const detail = useAppSelector((state) => {
    if (!state.routine.plan) return t.none;
    const standing = selectKhatamStanding(state, today);
    if (standing.wordsLeft === 0) return t.complete;
    const { words } = portionLeft(state.routine.plan, standing);
    return words > 0 ? t.leftToday(format.words(words)) : t.portionRead;
  });
  return <LinkRow label={t.title} detail={detail} onPress={() => router.navigate("/routine/plan")} />;
}
