import { lruMemoize } from "@reduxjs/toolkit";

import { useNow } from "@/hooks/useNow";
import { useAppSelector } from "@/hooks/useStore";
import { selectActiveDays } from "@/store/activity";
import { toLocalDate } from "@/utils/localDate";
import { streakOf } from "@/utils/streak";

// Counted once for every screen that shows it.
const sharedStreakOf = lruMemoize(streakOf);

export function useStreak() {
  const activeDays = useAppSelector(selectActiveDays);
  const today = toLocalDate(useNow());
  return { ...sharedStreakOf(activeDays, today), practisedToday: activeDays.has(today), activeDays, today };
}
