import { router } from "expo-router";
import { useEffect, useEffectEvent } from "react";

import { routineStrings } from "@/constants/strings/routine";
import { useServices } from "@/contexts/ServicesContext";
import { useStreak } from "@/hooks/progress/useStreak";
import { useNow } from "@/hooks/useNow";
import { useAppSelector } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { useToast } from "@/hooks/useToast";
import type { Reminders } from "@/services/reminders";
import { toLocalDate } from "@/utils/localDate";
import { reminderTimes } from "@/utils/routine/reminderTimes";

import { useReminderWording } from "./useReminderWording";

/** Keeps the phone's pending reminders in step with the store, and opens today's practice on a tap. */
export function usePendingReminders(reminders: Reminders) {
  const t = useStrings(routineStrings);
  const { clock } = useServices();
  const toast = useToast();
  const wording = useReminderWording();
  const reminder = useAppSelector((state) => state.routine.reminder);
  const { practisedToday } = useStreak();
  // Moves on each return to the app, which tops up the days ahead and follows a new time zone.
  const lastSeen = useNow();

  const update = useEffectEvent(() => {
    const change = reminder.on
      ? reminders.schedule(reminderTimes(reminder, practisedToday, clock.now()), wording)
      : reminders.cancelAll();
    change.catch(() => toast.show(t.reminderFailed));
  });
  useEffect(() => update(), [reminder, practisedToday, lastSeen, wording.body]);

  useEffect(() => {
    const listening = reminders.onTap(() => router.navigate(`/today?day=${toLocalDate(clock.now())}`));
    return () => void listening.then((stop) => stop());
  }, [reminders, clock]);
}
