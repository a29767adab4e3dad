import { endOfDay } from "date-fns/endOfDay";

import { type LocalDate, noonOf, shiftDate, toInstant, toLocalDate } from "@/utils/localDate";

/** `dueAt` is as `toISOString` writes it. Such times sort as text, so thousands need no parsing. */
interface Scheduled {
  dueAt: string;
}

function dueBy<Word extends Scheduled>(words: readonly Word[], time: number | Date): Word[] {
  const limit = toInstant(time);
  return words.filter(({ dueAt }) => dueAt <= limit);
}

export const countDue = (words: readonly Scheduled[], now: number): number => dueBy(words, now).length;

const earliest = <Word extends Scheduled>(words: readonly Word[]): Word | undefined =>
  words.reduce((first, word) => (word.dueAt < first.dueAt ? word : first), words[0]);

export const longestOverdue = <Word extends Scheduled>(words: readonly Word[], now: number) =>
  earliest(dueBy(words, now));

/** When the next word that is not yet due will be. */
export function nextDueTime(words: readonly Scheduled[], now: number): number | undefined {
  const limit = toInstant(now);
  const next = earliest(words.filter(({ dueAt }) => dueAt > limit));
  return next && Date.parse(next.dueAt);
}

/** How many words fall due on each of seven days from today, which takes the overdue ones too. */
export function dueOverWeek(words: readonly Scheduled[], now: number): { date: LocalDate; count: number }[] {
  const dates = Array.from({ length: 7 }, (_, ahead) => shiftDate(toLocalDate(now), ahead));
  const ends = dates.map((date) => endOfDay(noonOf(date)));
  const thisWeek = dueBy(words, ends[6]);
  const totals = ends.map((end) => dueBy(thisWeek, end).length);
  return dates.map((date, ahead) => ({ date, count: totals[ahead] - (totals[ahead - 1] ?? 0) }));
}
