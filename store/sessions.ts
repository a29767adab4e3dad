import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { emptyPagedTable, withRows } from "@/store/pagedTable";
import type { Session } from "@/types/learner";

export const sessionsSlice = createSlice({
  name: "sessions",
  initialState: emptyPagedTable<Session>(),
  reducers: {
    /** Adds the session, or replaces its last checkpoint. */
    sessionRecorded: (table, { payload }: PayloadAction<Session>) =>
      withRows(table, (rows) => [...rows.filter(({ id }) => id !== payload.id), payload]),
  },
});

export const { sessionRecorded } = sessionsSlice.actions;

/** Whether `wpm` is a pace that the learner chose, and so counts as training pace. */
export const isPaced = (session: Session) => session.mode !== "selfTimed" && !session.audioLed;

/** In order: sessions, words, words shown at a chosen pace, and those words times their pace. */
export function tallySession(session: Session): number[] {
  const pacedWords = isPaced(session) ? session.wordsShown : 0;
  return [1, session.wordsShown, pacedWords, pacedWords * session.wpm];
}
