import { createSelector } from "@reduxjs/toolkit";

import { addToTallies, type DayTallies } from "@/store/pagedTable";
import { isPaced, tallySession } from "@/store/sessions";
import type { RootState } from "@/store/tables";
import type { LocalDate } from "@/utils/localDate";

const RECENT_REVIEWS = 20;

const listDays = (tallies: DayTallies) =>
  Object.keys(tallies).map((date) => {
    const [sessions, words, pacedWords, paceSum] = tallies[date];
    return { date, sessions, words, pacedWords, paceSum };
  });

const selectSealedDays = createSelector([(state: RootState) => state.sessions.sealed.days], listDays);

/** Only the days that have an unsealed session are counted again. */
const selectSessionDays = createSelector(
  [(state: RootState) => state.sessions, selectSealedDays],
  ({ rows, sealed }, sealedDays) => {
    const before = Object.fromEntries(rows.map(({ localDate }) => [localDate, sealed.days[localDate] ?? []]));
    return sealedDays
      .filter(({ date }) => !before[date])
      .concat(listDays(addToTallies(before, rows, tallySession)));
  },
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
  [selectSealedDays, (state: RootState) => state.reviewEvents.sealed.days, selectUnsealedDays],
  (sessionDays, reviewDays, unsealed): ReadonlySet<LocalDate> =>
    new Set([
      ...sessionDays.filter(({ words }) => words > 0).map(({ date }) => date),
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
