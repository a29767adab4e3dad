import { dayNumber, type LocalDate, shiftDate } from "@/utils/localDate";

/** A month as "YYYY-MM". */
type Month = string;

export const monthOf = (date: LocalDate): Month => date.slice(0, 7);

export const firstOf = (month: Month): LocalDate => `${month}-01`;

export const monthAfter = (month: Month): Month => monthOf(shiftDate(firstOf(month), 31));

export const monthBefore = (month: Month): Month => monthOf(shiftDate(firstOf(month), -1));

// Day 0 was a Thursday, three days after a Monday.
export const mondayOf = (date: LocalDate): LocalDate => shiftDate(date, -((dayNumber(date) + 3) % 7));

/** Monday to Sunday. */
export function weekOf(date: LocalDate): LocalDate[] {
  const monday = mondayOf(date);
  return Array.from({ length: 7 }, (_, day) => shiftDate(monday, day));
}

/** Whole weeks, so the first and last may hold days of the months on either side. */
export function weeksOf(month: Month): LocalDate[][] {
  const weeks = [];
  for (let monday = mondayOf(firstOf(month)); monthOf(monday) <= month; monday = shiftDate(monday, 7)) {
    weeks.push(weekOf(monday));
  }
  return weeks;
}
