import BottomSheet, { BottomSheetView } from "@gorhom/bottom-sheet";
import {
  createContext,
  use,
  useDeferredValue,
  type PropsWithChildren,
  type ReactNode,
  type Ref,
} from "react";
import { Platform, StyleSheet, useWindowDimensions, View, type ScrollView } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { column, GUTTER, radius, space } from "@/constants/layout";
import { commonStrings } from "@/constants/strings/common";
import { usePalette } from "@/hooks/usePalette";
import { useStrings } from "@/hooks/useStrings";
import { clamp } from "@/utils/clamp";

import { Copy } from "./Copy";
import { Overlay, Scrim } from "./Overlay";
import { PinnedFooter } from "./PinnedFooter";
import { RoundButton } from "./RoundButton";
import { ScrollColumn } from "./ScrollColumn";

interface Props {
  title: string;
  onClose: () => void;
  footer?: ReactNode;
  /** Off for a list that scrolls itself: the sheet is then as tall as it can be, with no gutters. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** Room for the heading, and for a strip of the screen above it. */
const HEADROOM = 96;
const HEADING_SCALE = { min: 1, max: 1.5 };
const SLIDE = { duration: 220 };

// The library mounts its handle itself and hands it no props of ours.
const HeadingContext = createContext({ title: "", onClose: () => {} });

function SheetHeading() {
  const { title, onClose } = use(HeadingContext);
  const t = useStrings(commonStrings);
  return (
    <View>
      <View style={[styles.grip, { backgroundColor: usePalette().selected }]} />
      <View style={styles.heading}>
        <Copy kind="section" role="heading" style={styles.fill}>
          {title}
        </Copy>
        <RoundButton icon="x" label={t.close} onPress={onClose} />
      </View>
    </View>
  );
}

/** A bottom sheet, open for as long as it is mounted. Dragging its heading down closes it. */
export function Sheet({
  title,
  onClose,
  footer,
  scroll = true,
  scrollRef,
  children,
}: PropsWithChildren<Props>) {
  const palette = usePalette();
  const { height, fontScale } = useWindowDimensions();
  const tallest = height - useSafeAreaInsets().top - HEADROOM * clamp(fontScale, HEADING_SCALE);
  // The scrim answers the tap while the sheet is still being rendered.
  const isDimmed = useDeferredValue(true, false);
  return (
    <Overlay label={title} onClose={onClose}>
      <GestureHandlerRootView style={styles.fill}>
        <Scrim onPress={onClose} />
        <View tabIndex={Platform.OS === "web" ? -1 : undefined} style={styles.place}>
          {isDimmed && (
            <HeadingContext value={{ title, onClose }}>
              <BottomSheet
                accessible={false}
                accessibilityRole={null}
                accessibilityLabel={null}
                // Unclipped, or a browser scrolls the container to the control that takes the focus as it slides in.
                detached
                enablePanDownToClose
                enableContentPanningGesture={false}
                enableOverDrag={false}
                animationConfigs={SLIDE}
                handleComponent={SheetHeading}
                backgroundComponent={null}
                onClose={onClose}
                style={[styles.sheet, { backgroundColor: palette.page }]}
              >
                <BottomSheetView>
                  <View style={scroll ? { maxHeight: tallest } : { height: tallest }}>
                    {scroll ? (
                      <ScrollColumn ref={scrollRef}>{children}</ScrollColumn>
                    ) : (
                      <View style={styles.fill}>{children}</View>
                    )}
                    <PinnedFooter>{footer}</PinnedFooter>
                  </View>
                </BottomSheetView>
              </BottomSheet>
            </HeadingContext>
          )}
        </View>
      </GestureHandlerRootView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  // It holds the focus until the learner moves it, and is no control to outline.
  place: { ...column, flex: 1, pointerEvents: "box-none", outlineStyle: "solid", outlineWidth: 0 },
  sheet: { borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  grip: { alignSelf: "center", width: 40, height: 4, marginTop: space.sm, borderRadius: radius.pill },
  heading: { flexDirection: "row", alignItems: "center", paddingLeft: GUTTER, paddingRight: space.xs },
});
