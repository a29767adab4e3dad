import { createSelector } from "@reduxjs/toolkit";

import { addToTallies } from "@/store/pagedTable";
import { isPaced, tallySession } from "@/store/sessions";
import type { RootState } from "@/store/tables";
import type { LocalDate } from "@/utils/localDate";

const RECENT_REVIEWS = 20;

const selectSessionDays = createSelector([(state: RootState) => state.sessions], ({ rows, sealed }) =>
  Object.entries(addToTallies(sealed.days, rows, tallySession)).map(
    ([date, [sessions, words, pacedWords, paceSum]]) => ({ date, sessions, words, pacedWords, paceSum }),
  ),
);

/** As text, so that another rating or checkpoint on a day already counted changes nothing downstream. */
const selectUnsealedDays = createSelector(
  [(state: RootState) => state.sessions.rows, (state: RootState) => state.reviewEvents.rows],
  (sessions, reviews) => {
    const rows = [...sessions.filter(({ wordsShown }) => wordsShown > 0), ...reviews];
    return Array.from(new Set(rows.map(({ localDate }) => localDate))).join();
  },
);

/** The days with a review, or a session of at least one word. */
export const selectActiveDays = createSelector(
  [
    (state: RootState) => state.sessions.sealed.days,
    (state: RootState) => state.reviewEvents.sealed.days,
    selectUnsealedDays,
  ],
  (sessionDays, reviewDays, unsealed): ReadonlySet<LocalDate> =>
    new Set([
      ...Object.entries(sessionDays).flatMap(([date, [, words]]) => (words > 0 ? date : [])),
      ...Object.keys(reviewDays),
      ...(unsealed ? unsealed.split(",") : []),
    ]),
);

export const selectSessionCount = createSelector([selectSessionDays], (days) =>
  days.reduce((count, { sessions }) => count + sessions, 0),
);

/** Each day's training pace, weighted by words, the oldest first. */
export const selectPaceByDay = createSelector([selectSessionDays], (days) =>
  days
    .filter(({ pacedWords }) => pacedWords > 0)
    .map(({ date, pacedWords, paceSum }) => ({ date, wpm: paceSum / pacedWords, words: pacedWords }))
    .sort((a, b) => (a.date < b.date ? -1 : 1)),
);

export const selectAveragePace = createSelector([selectSessionDays], (days) => {
  const words = days.reduce((sum, { pacedWords }) => sum + pacedWords, 0);
  return words > 0 ? Math.round(days.reduce((sum, { paceSum }) => sum + paceSum, 0) / words) : undefined;
});

/** When every unsealed session was led by audio or self-timed, the last paced day stands in. */
export const selectLatestPace = createSelector(
  [(state: RootState) => state.sessions.rows, selectPaceByDay],
  (sessions, days) => {
    const latest = sessions.filter(isPaced).at(-1) ?? days.at(-1);
    return latest && Math.round(latest.wpm);
  },
);

/** The newest first. */
export const selectRecentReviews = createSelector([(state: RootState) => state.reviewEvents.rows], (events) =>
  events.slice(-RECENT_REVIEWS).reverse(),
);
