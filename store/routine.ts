import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { newKhatamBegun } from "@/store/khatams";
import { preferencesChanged } from "@/store/preferences";
import { ratingUndone, wordRated } from "@/store/reviewEvents";
import type { AyahPlace } from "@/types/quran";
import type { DailyPractice, KhatamPlan, Reminder, Routine } from "@/types/routine";
import { spanHolds } from "@/utils/quran/places";
import { sameGoal } from "@/utils/routine/khatamPlan";
import { ayahAfter, ayahOf } from "@/utils/routine/passages";
import { advancePractice, type StepReport } from "@/utils/routine/steps";

const initialState: Routine = {
  dailyMinutes: 10,
  nextPlace: { surah: 1, ayah: 1 },
  practice: null,
  plan: null,
  reminder: { on: false, hour: 20, minute: 0 },
  rereadPlace: null,
  invitationAnswered: false,
  aimExplained: false,
};

type PlainChoices = Pick<Routine, "dailyMinutes" | "rereadPlace" | "invitationAnswered" | "aimExplained">;

/** A practice under way was planned from choices that no longer hold. */
function dropUnfinished(routine: Routine) {
  if (routine.practice?.step !== "done") routine.practice = null;
}

function countRating({ practice }: Routine, change: number) {
  if (practice?.step === "review") practice.wordsReviewed = Math.max(0, practice.wordsReviewed + change);
}

export const routineSlice = createSlice({
  name: "routine",
  initialState,
  reducers: {
    routineChanged(routine, { payload }: PayloadAction<Partial<PlainChoices>>) {
      Object.assign(routine, payload);
    },
    startingPlaceChosen(routine, { payload }: PayloadAction<AyahPlace>) {
      routine.nextPlace = ayahOf(payload);
      dropUnfinished(routine);
    },
    planChosen(routine, { payload }: PayloadAction<KhatamPlan | null>) {
      if (payload && !(routine.plan && sameGoal(routine.plan, payload))) dropUnfinished(routine);
      routine.plan = payload;
    },
    planPutBack(routine, { payload }: PayloadAction<KhatamPlan>) {
      routine.plan = payload;
    },
    reminderChanged(routine, { payload }: PayloadAction<Partial<Reminder>>) {
      Object.assign(routine.reminder, payload);
    },
    practiceBegun(routine, { payload }: PayloadAction<DailyPractice>) {
      routine.practice = payload;
    },
    reviewStepEnded({ practice }) {
      if (practice?.step === "review") practice.step = "drill";
    },
    pacedStepReported(routine, { payload }: PayloadAction<StepReport>) {
      const { practice } = routine;
      // A session reports once more as it leaves the screen, when another step or practice may have begun.
      if (practice?.date !== payload.date || practice.step !== payload.step) return;
      if (!spanHolds(practice.passage, payload.place)) return;
      routine.practice = advancePractice(practice, payload);
      if (payload.step === "guided") {
        routine.nextPlace = payload.finished ? ayahAfter(payload.place) : ayahOf(payload.place);
      }
    },
  },
  extraReducers: (builder) =>
    builder
      .addCase(wordRated, (routine) => countRating(routine, 1))
      .addCase(ratingUndone, (routine) => countRating(routine, -1))
      .addCase(preferencesChanged, ({ practice }, { payload }) => {
        if (!practice || practice.step === "done") return;
        practice.wpm = payload.defaultWpm ?? practice.wpm;
        practice.tashkeel = payload.tashkeel ?? practice.tashkeel;
      })
      .addCase(newKhatamBegun, ({ plan }) => {
        // The date was the finished khatam's. The habit goes on at the same daily amount.
        if (plan) plan.finishBy = null;
      }),
});

export const {
  routineChanged,
  startingPlaceChosen,
  planChosen,
  planPutBack,
  reminderChanged,
  practiceBegun,
  reviewStepEnded,
  pacedStepReported,
} = routineSlice.actions;
