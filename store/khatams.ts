import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { AyahRead, Khatam } from "@/types/learner";

export const khatamsSlice = createSlice({
  name: "khatams",
  initialState: [] as Khatam[],
  reducers: {
    /** Lists the finished reading, dated by its first and last ayah, and marks every ayah unread. */
    newKhatamBegun: {
      prepare(finished: readonly AyahRead[]) {
        const times = finished.map(({ firstReadAt }) => firstReadAt).sort();
        return { payload: { startedAt: times[0], finishedAt: times[times.length - 1] } };
      },
      reducer(khatams, { payload }: PayloadAction<Khatam>) {
        const isListed = khatams.some(({ finishedAt }) => finishedAt === payload.finishedAt);
        if (payload.finishedAt && !isListed) khatams.push(payload);
      },
    },
  },
  selectors: { selectKhatams: (khatams) => khatams },
});

export const { newKhatamBegun } = khatamsSlice.actions;
export const { selectKhatams } = khatamsSlice.selectors;
