import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { emptyPagedTable, withRows } from "@/store/pagedTable";
import { newRowId } from "@/store/rows";
import type { ReviewEvent, SavedWord } from "@/types/learner";
import { toInstant, toLocalDate } from "@/utils/localDate";
import { nextSchedule, type Rating } from "@/utils/schedule";

/** All that a rating changes, and so all that undoing it needs. */
export interface RatingChange {
  before: SavedWord;
  after: SavedWord;
  event: ReviewEvent;
}

export const reviewEventsSlice = createSlice({
  name: "reviewEvents",
  initialState: emptyPagedTable<ReviewEvent>(),
  reducers: {
    wordRated: {
      prepare: (word: SavedWord, rating: Rating, now: number) => ({
        payload: {
          before: word,
          after: { ...word, ...nextSchedule(word, rating, now) },
          event: {
            id: newRowId(),
            savedWordId: word.id,
            rating,
            reviewedAt: toInstant(now),
            localDate: toLocalDate(now),
            wordText: word.wordText,
          },
        },
      }),
      reducer: (table, { payload }: PayloadAction<RatingChange>) =>
        withRows(table, (rows) => [...rows, payload.event]),
    },
    ratingUndone: (table, { payload }: PayloadAction<RatingChange>) =>
      withRows(table, (rows) => rows.filter(({ id }) => id !== payload.event.id)),
  },
});

export const { wordRated, ratingUndone } = reviewEventsSlice.actions;
