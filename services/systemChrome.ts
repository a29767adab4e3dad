import { setBackgroundColorAsync } from "expo-system-ui";
import { Appearance, Platform } from "react-native";

import { palettes } from "@/constants/colors";
import type { Language } from "@/types/quran";

type Scheme = keyof typeof palettes;

/** Brings what the system draws (keyboard, scroll bars, the window behind the app) in line with the app. */
export function matchSystemChrome(theme: Scheme | "system", scheme: Scheme, language: Language) {
  void setBackgroundColorAsync(palettes[scheme].page);
  if (Platform.OS === "web") {
    document.documentElement.lang = language;
    document.documentElement.style.colorScheme = scheme;
    // Otherwise a sideways swipe on a row goes back in history.
    for (const { style } of [document.documentElement, document.body]) style.overscrollBehavior = "none";
  } else {
    Appearance.setColorScheme(theme === "system" ? "unspecified" : theme);
  }
}
