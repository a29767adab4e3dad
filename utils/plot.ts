import { dayNumber, type LocalDate } from "@/utils/localDate";

export type Period = "day" | "week" | "month";

export interface DatedValue {
  /** The first day of the period that the value stands for. */
  date: LocalDate;
  value: number;
}

const AXIS_STEP = 10;

/** Places points, oldest first, on a unit square: x by date, and y up from `low` to `high`. */
export function plotOf(points: readonly DatedValue[]) {
  const values = points.map(({ value }) => value);
  // Round bounds strictly outside the values, so that a level line still has room around it.
  const low = Math.max(0, Math.ceil(Math.min(...values) / AXIS_STEP) - 1) * AXIS_STEP;
  const high = (Math.floor(Math.max(...values) / AXIS_STEP) + 1) * AXIS_STEP;
  const firstDay = dayNumber(points[0].date);
  const days = dayNumber(points[points.length - 1].date) - firstDay;
  const spots = points.map(({ date, value }) => ({
    x: days === 0 ? 0.5 : (dayNumber(date) - firstDay) / days,
    y: (value - low) / (high - low),
  }));
  return { low, high, spots };
}
