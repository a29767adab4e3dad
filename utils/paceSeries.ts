import { firstOf, mondayOf, monthOf } from "@/utils/calendar";
import { dayNumber, type LocalDate } from "@/utils/localDate";
import type { DatedValue, Period } from "@/utils/plot";

interface PacedDay {
  date: LocalDate;
  wpm: number;
  words: number;
}

const MOST_POINTS = 36;

const START_OF: Record<Period, (date: LocalDate) => LocalDate> = {
  day: (date) => date,
  week: mondayOf,
  month: (date) => firstOf(monthOf(date)),
};

function periodFor(days: readonly PacedDay[]): Period {
  if (days.length <= MOST_POINTS) return "day";
  const span = dayNumber(days[days.length - 1].date) - dayNumber(mondayOf(days[0].date));
  return span < 7 * MOST_POINTS ? "week" : "month";
}

/** Pace weighted by words, oldest first, by the finest period that fits a chart: at most the last 36 months. */
export function paceSeries(days: readonly PacedDay[]): { period: Period; points: DatedValue[] } {
  const period = periodFor(days);
  const points: DatedValue[] = [];
  let index = days.length - 1;
  while (index >= 0 && points.length < MOST_POINTS) {
    const date = START_OF[period](days[index].date);
    let [words, paceSum] = [0, 0];
    for (; index >= 0 && days[index].date >= date; index--) {
      words += days[index].words;
      paceSum += days[index].words * days[index].wpm;
    }
    points.unshift({ date, value: Math.round(paceSum / words) });
  }
  return { period, points };
}
