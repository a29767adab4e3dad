import { Linking, Platform } from "react-native";

export interface ReminderWording {
  title: string;
  body: string;
  /** What Android lists in the app's notification settings. */
  channelName: string;
}

/** Local notifications only: no push token is ever asked for. */
export interface Reminders {
  isPermitted(): Promise<boolean>;
  askPermission(wording: ReminderWording): Promise<boolean>;
  openPhoneSettings(): Promise<void>;
  /** Makes these times the only pending reminders. */
  schedule(times: number[], wording: ReminderWording): Promise<void>;
  cancelAll(): Promise<void>;
  /** Also reports the tap that launched the app. Resolves to a function that stops listening. */
  onTap(listener: () => void): Promise<() => void>;
}

const CHANNEL_ID = "daily-practice";

// The library does work on import, so a launch without a reminder never loads it.
const library = () => import("expo-notifications");

async function nameChannel(name: string) {
  if (Platform.OS !== "android") return;
  const { setNotificationChannelAsync, AndroidImportance } = await library();
  await setNotificationChannelAsync(CHANNEL_ID, { name, importance: AndroidImportance.DEFAULT });
}

async function removeAll() {
  const { cancelAllScheduledNotificationsAsync, dismissAllNotificationsAsync } = await library();
  await cancelAllScheduledNotificationsAsync();
  await dismissAllNotificationsAsync();
}

async function replaceAll(times: number[], { title, body, channelName }: ReminderWording) {
  const { scheduleNotificationAsync, SchedulableTriggerInputTypes } = await library();
  await removeAll();
  await nameChannel(channelName);
  for (const date of times) {
    await scheduleNotificationAsync({
      content: { title, body, sound: true },
      trigger: { type: SchedulableTriggerInputTypes.DATE, date, channelId: CHANNEL_ID },
    });
  }
}

/** Null in a browser, which cannot remind once its tab is closed. */
export function createReminders(): Reminders | null {
  if (Platform.OS === "web") return null;

  let queue = Promise.resolve();
  let changesAsked = 0;
  /** Two changes that overlapped would leave both sets pending. Of those waiting, only the last one runs. */
  function inTurn(change: () => Promise<void>) {
    const turn = ++changesAsked;
    const run = () => (turn === changesAsked ? change() : undefined);
    return (queue = queue.then(run, run));
  }

  return {
    isPermitted: async () => (await (await library()).getPermissionsAsync()).granted,
    async askPermission({ channelName }) {
      // Android 13 shows its prompt only once a channel exists.
      await nameChannel(channelName);
      const { requestPermissionsAsync } = await library();
      return (await requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).granted;
    },
    openPhoneSettings: () => Linking.openSettings(),
    schedule: (times, wording) => inTurn(() => replaceAll(times, wording)),
    cancelAll: () => inTurn(removeAll),
    async onTap(listener) {
      const notifications = await library();
      const report = () => {
        notifications.clearLastNotificationResponse();
        listener();
      };
      if (notifications.getLastNotificationResponse()) report();
      const subscription = notifications.addNotificationResponseReceivedListener(report);
      return () => subscription.remove();
    },
  };
}
