import { getLocales } from "expo-localization";

import type { Language } from "@/types/quran";

/** The first of the phone's languages that the app speaks. */
export function deviceLanguage(): Language {
  const codes = getLocales().map(({ languageCode }) => languageCode);
  return codes.find((code) => code === "en" || code === "fr") ?? "en";
}
