import { createContext, use, type PropsWithChildren, type ReactNode } from "react";
import { Modal, Platform, StyleSheet, View, type ModalProps } from "react-native";

import { usePalette } from "@/hooks/usePalette";

import { FULL_TEXT_SCALE, LargestTextScale } from "./BarText";
import { unlessStray } from "./strayTap";
import { ToastHost } from "./ToastHost";

const WHOLE_WINDOW = {
  transparent: true,
  statusBarTranslucent: true,
  navigationBarTranslucent: true,
  // A browser's modal takes the focus only once its animation has ended.
  animationType: Platform.OS === "web" ? "none" : "fade",
  supportedOrientations: ["portrait", "portrait-upside-down", "landscape"],
} satisfies ModalProps;

const SharesModalContext = createContext(false);
const IsCoveredContext = createContext(false);

/**
 * A sheet, and the dialog that may be open over it. On iOS they share one Modal,
 * because the app freezes there when two are dismissed at once.
 */
export function OverlayStack({ dialog, children }: PropsWithChildren<{ dialog: ReactNode }>) {
  const sharesModal = Platform.OS === "ios";
  const layers = (
    <SharesModalContext value={sharesModal}>
      <IsCoveredContext value={Boolean(dialog)}>{children}</IsCoveredContext>
      {dialog}
    </SharesModalContext>
  );
  return sharesModal ? <Modal {...WHOLE_WINDOW}>{layers}</Modal> : layers;
}

/** A layer over the whole app that holds the focus, and closes on Android's Back and on any kind of Escape. */
export function Overlay({
  label,
  onClose,
  children,
}: PropsWithChildren<{ label: string; onClose: () => void }>) {
  const isCovered = use(IsCoveredContext);
  const close = () => onClose();
  const layer = (
    <View
      aria-hidden={isCovered}
      collapsable={false}
      onAccessibilityEscape={close}
      style={StyleSheet.absoluteFill}
    >
      {/* A sheet that opens from a bar is no bar itself. */}
      <LargestTextScale value={FULL_TEXT_SCALE}>{children}</LargestTextScale>
      <ToastHost edge="top" />
    </View>
  );
  if (use(SharesModalContext)) return layer;
  return (
    <Modal {...WHOLE_WINDOW} aria-label={label} aria-hidden={isCovered} onRequestClose={close}>
      {layer}
    </Modal>
  );
}

/** Dims the app under an overlay. It is no Pressable, which would take the overlay's first focus. */
export function Scrim({ onPress }: { onPress?: () => void }) {
  const press = unlessStray(() => onPress?.());
  return (
    <View
      {...(Platform.OS === "web"
        ? { onClick: press }
        : { onStartShouldSetResponder: () => true, onResponderRelease: press })}
      style={[StyleSheet.absoluteFill, { backgroundColor: usePalette().scrim }]}
    />
  );
}
