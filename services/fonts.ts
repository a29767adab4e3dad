import Feather from "@expo/vector-icons/Feather";
import { loadAsync } from "expo-font";

import { fonts } from "@/constants/type";

let loading: Promise<void> | undefined;

/** Loads the fonts once. It resolves also when one is slow or missing, so that the app still opens. */
export function loadFonts() {
  return (loading ??= loadAsync({
    [fonts.regular]: require("@/assets/fonts/Inter-Regular.ttf"),
    [fonts.medium]: require("@/assets/fonts/Inter-Medium.ttf"),
    [fonts.semibold]: require("@/assets/fonts/Inter-SemiBold.ttf"),
    [fonts.bold]: require("@/assets/fonts/Inter-Bold.ttf"),
    [fonts.arabic]: require("@/assets/fonts/AmiriQuran.ttf"),
    ...Feather.font,
  }).catch(() => {}));
}
