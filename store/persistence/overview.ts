import { selectActiveDays, selectSessionCount } from "@/store/activity";
import type { RootState } from "@/store/tables";
import type { LocalDate } from "@/utils/localDate";
import type { TableRows } from "./tableRows";

export const COUNTED_TABLES = ["sessions", "savedWords", "reviewEvents", "bookmarks", "ayahsRead"] as const;

/** Enough for a learner to tell two sets of data apart. */
export interface Overview extends Record<(typeof COUNTED_TABLES)[number], number> {
  lastPractice: LocalDate | undefined;
}

const latestOf = (dates: LocalDate[]) =>
  dates.reduce((latest, date) => (date > latest ? date : latest), dates[0]);

export function overviewOfRows(tables: TableRows): Overview {
  const { sessions = [], reviewEvents = [], savedWords = [], bookmarks = [], ayahsRead = [] } = tables;
  return {
    sessions: sessions.length,
    savedWords: savedWords.length,
    reviewEvents: reviewEvents.length,
    bookmarks: bookmarks.length,
    ayahsRead: ayahsRead.length,
    lastPractice: latestOf([...sessions, ...reviewEvents].map(({ localDate }) => localDate)),
  };
}

export function overviewOfState(state: RootState): Overview {
  const { rows, sealed } = state.reviewEvents;
  return {
    sessions: selectSessionCount(state),
    savedWords: state.savedWords.length,
    reviewEvents: Object.values(sealed.days).reduce((sum, [reviews]) => sum + reviews, rows.length),
    bookmarks: state.bookmarks.length,
    ayahsRead: state.ayahsRead.length,
    lastPractice: latestOf(Array.from(selectActiveDays(state))),
  };
}
