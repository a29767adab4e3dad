import { createSelector } from "@reduxjs/toolkit";

import type { RootState } from "@/store/tables";
import type { LocalDate } from "@/utils/localDate";
import { khatamStanding } from "@/utils/routine/khatamPlan";
import { planPractice } from "@/utils/routine/planner";

export const selectKhatamStanding = createSelector(
  [
    (state: RootState) => state.ayahsRead,
    (state: RootState) => state.routine.nextPlace,
    (_: RootState, today: LocalDate) => today,
  ],
  khatamStanding,
);

/** The practice begun on that day, finished or not. */
export const selectPracticeOn = ({ routine }: RootState, date: LocalDate) =>
  routine.practice?.date === date ? routine.practice : undefined;

/** The practice that would begin now. */
export const selectNextPractice = createSelector(
  [
    (state: RootState) => state.routine,
    (state: RootState) => state.preferences,
    (state: RootState, date: LocalDate) => state.routine.plan && selectKhatamStanding(state, date),
    (_: RootState, date: LocalDate) => date,
    (_: RootState, __: LocalDate, dueCount: number) => dueCount,
  ],
  ({ dailyMinutes, nextPlace, plan }, { defaultWpm: wpm, tashkeel }, standing, date, dueCount) => {
    const khatam = plan && standing && { plan, standing };
    return planPractice({ date, dailyMinutes, wpm, tashkeel, dueCount, nextPlace, khatam });
  },
);
