import type { Reminder } from "@/types/routine";
import { type LocalDate, noonOf, shiftDate, toLocalDate } from "@/utils/localDate";

/** Each is scheduled singly, as a repeating one cannot skip a day. iOS keeps at most 64. */
const DAYS_AHEAD = 30;

export const reminderTimeOn = (date: LocalDate, { hour, minute }: Reminder): number =>
  new Date(noonOf(date)).setHours(hour, minute);

export function reminderTimes(reminder: Reminder, practisedToday: boolean, now: number): number[] {
  const days = Array.from({ length: DAYS_AHEAD }, (_, ahead) => shiftDate(toLocalDate(now), ahead));
  return days
    .slice(practisedToday ? 1 : 0)
    .map((date) => reminderTimeOn(date, reminder))
    .filter((time) => time > now);
}
