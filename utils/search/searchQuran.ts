import type { Language, QuranText } from "@/types/quran";
import type { Findings } from "@/types/search";
import { findPassages } from "./passages";
import { findPlaces } from "./places";

/** Places first, then ayahs that hold the words. Places need no text, so they are found before it has loaded. */
export function searchQuran(typed: string, text: QuranText | undefined, language: Language): Findings {
  const passages = text ? findPassages(typed, text, language) : [];
  // "fire" is a word of the translation, and not a slip for Al-Fil.
  const places = findPlaces(typed, { guess: passages.length === 0 });
  return { ...places, found: [...places.found, ...passages] };
}
