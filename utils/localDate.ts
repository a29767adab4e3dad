import { lightFormat } from "date-fns/lightFormat";

/** A day on the learner's own calendar, as "YYYY-MM-DD". These sort as text. */
export type LocalDate = string;

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;

export const toLocalDate = (time: number | Date): LocalDate => lightFormat(time, "yyyy-MM-dd");

/** A moment as it is stored: in UTC, and sorting as text. */
export const toInstant = (time: number | Date) => new Date(time).toISOString();

/** Days since 1970-01-01. A bare date parses as UTC, where no clock change can bend the count. */
export const dayNumber = (date: LocalDate): number => Date.parse(date) / DAY_MS;

export const shiftDate = (date: LocalDate, days: number): LocalDate =>
  toInstant((dayNumber(date) + days) * DAY_MS).slice(0, 10);

/** A moment inside that local day, for display. Noon, because a clock change can skip midnight. */
export function noonOf(date: LocalDate): number {
  const [year, month, day] = date.split("-").map(Number);
  return new Date(year, month - 1, day, 12).getTime();
}
