import { useLayoutEffect, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { useAppSelector, useAppStore } from "@/hooks/useStore";
import { practiceBegun } from "@/store/routine";
import { selectNextPractice, selectPracticeOn } from "@/store/routineSelectors";
import { surveyDue } from "@/utils/due";
import { toLocalDate } from "@/utils/localDate";

/** Today's practice, begun if it has not been. It stays the same one when midnight passes. */
export function useOpenPractice() {
  const { clock } = useServices();
  const store = useAppStore();
  const [{ found, fresh }] = useState(() => {
    const state = store.getState();
    const today = toLocalDate(clock.now());
    return {
      found: state.routine.practice,
      fresh: selectPracticeOn(state, today)
        ? undefined
        : selectNextPractice(state, today, surveyDue(state.savedWords, clock.now()).dueCount),
    };
  });
  useLayoutEffect(() => {
    if (fresh) store.dispatch(practiceBegun(fresh));
  }, [store, fresh]);
  return useAppSelector(({ routine }) => (fresh && routine.practice === found ? fresh : routine.practice));
}
