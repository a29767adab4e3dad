import { dayNumber, type LocalDate } from "@/utils/localDate";

interface Streak {
  current: number;
  longest: number;
}

/** `activeDays` may come in any order and hold repeats. */
export function streakOf(activeDays: Iterable<LocalDate>, today: LocalDate): Streak {
  const days = Array.from(new Set(activeDays), dayNumber).sort((a, b) => a - b);
  const todayNumber = dayNumber(today);
  const streak = { current: 0, longest: 0 };
  let run = 0;
  days.forEach((day, index) => {
    run = days[index - 1] === day - 1 ? run + 1 : 1;
    streak.longest = Math.max(streak.longest, run);
    // Yesterday's run is still alive. So is tomorrow's, for a learner who practised and then flew west.
    if (Math.abs(day - todayNumber) <= 1) streak.current = Math.max(streak.current, run);
  });
  return streak;
}
