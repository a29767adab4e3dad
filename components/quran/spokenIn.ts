import { Platform } from "react-native";

import type { Language } from "@/types/quran";

/** Tells a screen reader which voice to use. */
export const spokenIn = (language: Language | "ar"): object =>
  Platform.OS === "web" ? { lang: language } : { accessibilityLanguage: language };
