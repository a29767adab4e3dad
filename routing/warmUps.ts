import BottomSheet from "@gorhom/bottom-sheet";
import { FlashList } from "@shopify/flash-list";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import Animated from "react-native-reanimated";
import Svg from "react-native-svg";

import { readingWarmUps } from "./readingWarmUps";

/** A module runs at its first use. Each of these uses a large one, so that idle time pays for it and no tap does. */
export const warmUps = [
  () => FlashList,
  () => Svg,
  () => Animated.View,
  () => GestureHandlerRootView,
  () => BottomSheet,
  ...readingWarmUps,
];
