import { getLocales } from "expo-localization";
import { Platform } from "react-native";

import type { Language } from "@/types/quran";

/** The first of the phone's languages that the app speaks. */
export function deviceLanguage(): Language {
  // In a browser, getLocales would set up Intl, which is slow and which launch does not otherwise need.
  const tags =
    Platform.OS === "web" ? navigator.languages : getLocales().map(({ languageTag }) => languageTag);
  return tags.map((tag) => tag.split("-")[0]).find((code) => code === "en" || code === "fr") ?? "en";
}
