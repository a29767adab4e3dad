import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { plainRows } from "@/store/rows";
import type { ReadingWeek } from "@/types/routine";
import { mondayOf } from "@/utils/calendar";
import type { LocalDate } from "@/utils/localDate";

export const readingWeeksSlice = createSlice({
  name: "readingWeeks",
  initialState: [] as ReadingWeek[],
  reducers: {
    firstReadingTimed(draft, { payload }: PayloadAction<{ date: LocalDate; words: number; ms: number }>) {
      const weeks = plainRows(draft);
      const monday = mondayOf(payload.date);
      const { words = 0, ms = 0 } = weeks.find((week) => week.monday === monday) ?? {};
      return [
        ...weeks.filter((week) => week.monday !== monday),
        { monday, words: words + payload.words, ms: ms + payload.ms },
      ];
    },
  },
});

export const { firstReadingTimed } = readingWeeksSlice.actions;
