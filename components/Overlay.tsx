import type { PropsWithChildren } from "react";
import { Modal, Platform, StyleSheet, View } from "react-native";

import { usePalette } from "@/hooks/usePalette";

import { ToastHost } from "./ToastHost";

/** A layer over the whole app that holds the focus, and closes on Android's Back and on Escape. */
export function Overlay({
  label,
  onClose,
  children,
}: PropsWithChildren<{ label: string; onClose: () => void }>) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // A browser's modal takes the focus only once its animation has ended.
      animationType={Platform.OS === "web" ? "none" : "fade"}
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      aria-label={label}
      onRequestClose={() => onClose()}
    >
      {children}
      <ToastHost />
    </Modal>
  );
}

/** Dims the app under an overlay. It is no Pressable, which would take the overlay's first focus. */
export function Scrim({ onPress }: { onPress?: () => void }) {
  const press = () => onPress?.();
  return (
    <View
      {...(Platform.OS === "web"
        ? { onClick: press }
        : { onStartShouldSetResponder: () => true, onResponderRelease: press })}
      style={[StyleSheet.absoluteFill, { backgroundColor: usePalette().scrim }]}
    />
  );
}
