import { useEffect, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { usePendingReminders } from "@/hooks/routine/usePendingReminders";
import { useAppSelector } from "@/hooks/useStore";
import type { Reminders } from "@/services/reminders";

/** Lets Home be drawn before the notification library loads. */
const WAKE_MS = 300;

function Awake({ reminders }: { reminders: Reminders }) {
  usePendingReminders(reminders);
  return null;
}

/** Touches no notification until a reminder is on. It then stays awake, to clear them when it is turned off. */
export function ReminderKeeper() {
  const { reminders } = useServices();
  const isOn = useAppSelector((state) => state.routine.reminder.on);
  const [isAwake, setIsAwake] = useState(false);
  useEffect(() => {
    if (!isOn) return;
    const timer = setTimeout(() => setIsAwake(true), WAKE_MS);
    return () => clearTimeout(timer);
  }, [isOn]);
  return isAwake && reminders && <Awake reminders={reminders} />;
}
