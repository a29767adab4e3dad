import { Platform } from "react-native";

import { createReminders } from "@/services/reminders";

const WORDING = { title: "Title", body: "Body", channelName: "Channel" };

const mockPhone = {
  loads: 0,
  pending: [] as number[],
  calls: [] as string[],
  lastTap: null as object | null,
};

jest.mock("expo-notifications", () => {
  mockPhone.loads++;
  return {
    AndroidImportance: { DEFAULT: 5 },
    SchedulableTriggerInputTypes: { DATE: "date" },
    setNotificationChannelAsync: async () => mockPhone.calls.push("channel"),
    requestPermissionsAsync: async () => ({ granted: mockPhone.calls.push("ask") > 0 }),
    scheduleNotificationAsync: async ({ trigger }) => mockPhone.pending.push(trigger.date),
    cancelAllScheduledNotificationsAsync: async () => (mockPhone.pending = []),
    dismissAllNotificationsAsync: async () => {},
    getLastNotificationResponse: () => mockPhone.lastTap,
    clearLastNotificationResponse: () => (mockPhone.lastTap = null),
    addNotificationResponseReceivedListener: () => ({ remove() {} }),
  };
});

test("the library loads at first use, and Android has its channel before it is asked", async () => {
  const reminders = createReminders()!;
  expect(mockPhone.loads).toBe(0);
  expect(await reminders.askPermission(WORDING)).toBe(true);
  expect(mockPhone.calls).toEqual(Platform.OS === "android" ? ["channel", "ask"] : ["ask"]);
});

test("a change made while another is under way leaves only its own times pending", async () => {
  const reminders = createReminders()!;
  const first = reminders.schedule([1, 2, 3, 4, 5, 6, 7, 8], WORDING);
  while (mockPhone.pending.length === 0) await Promise.resolve();
  await Promise.all([first, reminders.schedule([10], WORDING), reminders.schedule([20, 21], WORDING)]);
  expect(mockPhone.pending).toEqual([20, 21]);
});

test("the tap that launched the app is reported once", async () => {
  mockPhone.lastTap = {};
  const listener = jest.fn();
  await createReminders()!.onTap(listener);
  await createReminders()!.onTap(listener);
  expect(listener).toHaveBeenCalledTimes(1);
});
