import type { Ayah, AyahPlace, BundledAyah, Language, QuranText } from "@/types/quran";
import { toAyahIndex } from "./places";

export function indexText(ayahs: readonly BundledAyah[]): QuranText {
  const bundledAt = (place: AyahPlace) => ayahs[toAyahIndex(place)];
  // Joined on first use, which halves the Arabic that ships, and kept so that React sees the same object.
  const joined = new Map<BundledAyah, Ayah>();
  const lines: Partial<Record<Language | "ar", string[]>> = {};

  return {
    ayahs,
    ayah(place) {
      const bundled = bundledAt(place);
      const ayah = joined.get(bundled) ?? { ...bundled, textFull: bundled.words.join(" ") };
      joined.set(bundled, ayah);
      return ayah;
    },
    lines: (language) =>
      (lines[language] ??= ayahs.map(({ words, translation }) =>
        language === "ar" ? words.join(" ") : translation[language],
      )),
    word: (place) => bundledAt(place).words[place.wordIndex],
    translation: (place, language) => bundledAt(place).translation[language],
    transliteration: (place) => bundledAt(place).transliteration,
  };
}
