import { useEffect } from "react";
import { AccessibilityInfo, Platform } from "react-native";

/** Has a phone's screen reader say a message as it appears. A browser's goes by the role "alert" or "status". */
export function useAnnouncement(message: string | undefined) {
  useEffect(() => {
    if (!message || Platform.OS === "web") return;
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  }, [message]);
}
