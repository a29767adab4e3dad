import Feather from "@expo/vector-icons/Feather";
import { loadAsync } from "expo-font";

import { fonts } from "@/constants/type";

export function loadFonts() {
  return loadAsync({
    [fonts.regular]: require("@/assets/fonts/Inter-Regular.ttf"),
    [fonts.medium]: require("@/assets/fonts/Inter-Medium.ttf"),
    [fonts.semibold]: require("@/assets/fonts/Inter-SemiBold.ttf"),
    [fonts.bold]: require("@/assets/fonts/Inter-Bold.ttf"),
    [fonts.arabic]: require("@/assets/fonts/AmiriQuran.ttf"),
    ...Feather.font,
  });
}
