import { useDueCount } from "@/hooks/review/useDueCount";
import { useNow } from "@/hooks/useNow";
import { useAppSelector } from "@/hooks/useStore";
import { selectNextPractice, selectPracticeOn } from "@/store/routineSelectors";
import { toLocalDate } from "@/utils/localDate";

/** `practice` is the one under way, or else the one that would begin now. */
export function useTodayPractice() {
  const today = toLocalDate(useNow());
  const dueCount = useDueCount();
  const begun = useAppSelector((state) => selectPracticeOn(state, today));
  const isDone = begun?.step === "done";
  const underWay = isDone ? undefined : begun;
  const practice = useAppSelector((state) => underWay ?? selectNextPractice(state, today, dueCount));
  return { practice, isUnderWay: underWay !== undefined, isDone };
}
