import { routineStrings } from "@/constants/strings/routine";
import { todayStrings } from "@/constants/strings/today";
import { useStrings } from "@/hooks/useStrings";
import type { ReminderWording } from "@/services/reminders";

export function useReminderWording(): ReminderWording {
  const { title } = useStrings(todayStrings);
  const { reminder, reminderBody } = useStrings(routineStrings);
  return { title, body: reminderBody, channelName: reminder };
}
