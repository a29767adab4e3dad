import type { Language, QuranText } from "@/types/quran";
import type { Findings } from "@/types/search";
import { findPassages } from "./passages";
import { findPlaces } from "./places";

/** Places first, then ayahs that hold the words. Places need no text, so they are found before it has loaded. */
export function searchQuran(typed: string, text: QuranText | undefined, language: Language): Findings {
  const passages = text ? findPassages(typed, text, language) : [];
  // A word of the text is taken at its word: "fire" is no slip for Al-Fil, nor "Allah" the start of Al-Lahab.
  const leniency = passages.length === 0 ? "guess" : passages[0].isExact ? "whole" : "start";
  const places = findPlaces(typed, leniency);
  return { ...places, found: [...places.found, ...passages] };
}
