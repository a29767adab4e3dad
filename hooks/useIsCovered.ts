import { useIsFocused } from "expo-router";
import { Platform } from "react-native";

/** A browser gives a covered screen's rows no height, and a list there would draw them all to fill itself. */
export function useIsCovered() {
  return !useIsFocused() && Platform.OS === "web";
}
