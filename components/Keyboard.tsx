// A browser makes room for its keyboard itself, so only phones run the keyboard library.
import type { PropsWithChildren } from "react";
import { Platform } from "react-native";
import { KeyboardAvoidingView, KeyboardProvider } from "react-native-keyboard-controller";

export function KeyboardTracking({ children }: PropsWithChildren) {
  if (Platform.OS === "web") return children;
  return <KeyboardProvider preload={false}>{children}</KeyboardProvider>;
}

export function AboveKeyboard({ children }: PropsWithChildren) {
  if (Platform.OS === "web") return children;
  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      {children}
    </KeyboardAvoidingView>
  );
}
