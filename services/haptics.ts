import { NotificationFeedbackType, notificationAsync, selectionAsync } from "expo-haptics";
import { Platform } from "react-native";

/** A phone without a motor rejects, and the action it accompanies has still happened. */
function feel(vibrate: () => Promise<void>) {
  if (Platform.OS !== "web") vibrate().catch(() => {});
}

export const haptics = {
  select: () => feel(() => selectionAsync()),
  confirm: () => feel(() => notificationAsync(NotificationFeedbackType.Success)),
};
