import { router } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";

import { routineStrings } from "@/constants/strings/routine";
import { useServices } from "@/contexts/ServicesContext";
import { useStreak } from "@/hooks/progress/useStreak";
import { useReminderWording } from "@/hooks/routine/useReminderWording";
import { useNow } from "@/hooks/useNow";
import { useAppSelector } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { useToast } from "@/hooks/useToast";
import type { Reminders } from "@/services/reminders";
import { reminderTimes } from "@/utils/routine/reminderTimes";

/** Lets Home be drawn before the notification library loads, and a time picker's wheel come to rest. */
const SETTLE_MS = 300;

function useReminderSchedule(reminders: Reminders) {
  const t = useStrings(routineStrings);
  const { clock } = useServices();
  const toast = useToast();
  const wording = useReminderWording();
  const reminder = useAppSelector((state) => state.routine.reminder);
  const { practisedToday } = useStreak();
  // Moves on each return to the app, which tops up the days ahead and follows a new time zone.
  const lastSeen = useNow();
  const mayBePending = useRef(false);

  const update = useEffectEvent(() => {
    const change = reminder.on
      ? reminders.schedule(reminderTimes(reminder, practisedToday, clock.now()), wording)
      : reminders.cancelAll();
    change.catch(() => toast.show(t.reminderFailed));
  });

  useEffect(() => {
    if (reminder.on) mayBePending.current = true;
    if (!mayBePending.current) return;
    const timer = setTimeout(() => update(), reminder.on ? SETTLE_MS : 0);
    return () => clearTimeout(timer);
  }, [reminder, practisedToday, lastSeen, wording.body]);
}

function useReminderTaps(reminders: Reminders) {
  const isOn = useAppSelector((state) => state.routine.reminder.on);
  useEffect(() => {
    if (!isOn) return;
    let listening: Promise<() => void> | undefined;
    const timer = setTimeout(() => (listening = reminders.onTap(() => router.navigate("/today"))), SETTLE_MS);
    return () => {
      clearTimeout(timer);
      void listening?.then((stop) => stop());
    };
  }, [reminders, isOn]);
}

function OnPhone({ reminders }: { reminders: Reminders }) {
  useReminderSchedule(reminders);
  useReminderTaps(reminders);
  return null;
}

/** Keeps the phone's pending reminders in step with the store, and opens today's practice on a tap. */
export function ReminderKeeper() {
  const { reminders } = useServices();
  return reminders && <OnPhone reminders={reminders} />;
}
