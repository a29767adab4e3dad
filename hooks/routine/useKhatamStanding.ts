import { useNow } from "@/hooks/useNow";
import { useAppSelector } from "@/hooks/useStore";
import { selectKhatamStanding } from "@/store/routineSelectors";
import { toLocalDate } from "@/utils/localDate";

export function useKhatamStanding() {
  const today = toLocalDate(useNow());
  return useAppSelector((state) => selectKhatamStanding(state, today));
}
