import type { PropsWithChildren } from "react";
import { Platform } from "react-native";

// A browser makes room for its keyboard itself, so the web export leaves the library out.
const keyboard: typeof import("react-native-keyboard-controller") | null =
  Platform.OS === "web" ? null : require("react-native-keyboard-controller");

export function KeyboardTracking({ children }: PropsWithChildren) {
  if (!keyboard) return children;
  return <keyboard.KeyboardProvider preload={false}>{children}</keyboard.KeyboardProvider>;
}

export function AboveKeyboard({ children }: PropsWithChildren) {
  if (!keyboard) return children;
  return (
    <keyboard.KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
    </keyboard.KeyboardAvoidingView>
  );
}
