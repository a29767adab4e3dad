import { endOfDay } from "date-fns/endOfDay";

import { type LocalDate, noonOf, shiftDate, toInstant, toLocalDate } from "@/utils/localDate";

/** `dueAt` is as `toISOString` writes it. Such times sort as text, so thousands need no parsing. */
interface Scheduled {
  dueAt: string;
}

/** In one pass and with no list made, since every rating asks this of thousands of words. */
export function surveyDue<Word extends Scheduled>(words: readonly Word[], now: number) {
  const limit = toInstant(now);
  let dueCount = 0;
  let longestOverdue: Word | undefined;
  let next: Word | undefined;
  words.forEach((word) => {
    if (word.dueAt <= limit) {
      dueCount++;
      if (!longestOverdue || word.dueAt < longestOverdue.dueAt) longestOverdue = word;
    } else if (!next || word.dueAt < next.dueAt) next = word;
  });
  return { dueCount, longestOverdue, nextDueAt: next && Date.parse(next.dueAt) };
}

function dueBy(words: readonly Scheduled[], time: Date) {
  const limit = toInstant(time);
  return words.filter(({ dueAt }) => dueAt <= limit);
}

/** How many words fall due on each of seven days from today, which takes the overdue ones too. */
export function dueOverWeek(words: readonly Scheduled[], now: number): { date: LocalDate; count: number }[] {
  const dates = Array.from({ length: 7 }, (_, ahead) => shiftDate(toLocalDate(now), ahead));
  const ends = dates.map((date) => endOfDay(noonOf(date)));
  const thisWeek = dueBy(words, ends[6]);
  const totals = ends.map((end) => dueBy(thisWeek, end).length);
  return dates.map((date, ahead) => ({ date, count: totals[ahead] - (totals[ahead - 1] ?? 0) }));
}
