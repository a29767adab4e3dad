import type { SavedWord } from "@/types/learner";
import { juzOf } from "@/utils/quran/juz";
import { sameAyah } from "@/utils/quran/places";
import { arabicPattern } from "@/utils/search/arabicPattern";
import { findPlaces } from "@/utils/search/places";

/** The words that hold the typed Arabic letters, or lie in the surah, juz or ayah that was typed. */
export function matchSavedWords(words: readonly SavedWord[], typed: string): readonly SavedWord[] {
  if (!typed.trim()) return words;
  const pattern = arabicPattern(typed);
  const { found } = findPlaces(typed, pattern ? "whole" : "guess");
  const isInPlace = (word: SavedWord) =>
    found.some(({ kind, place }) => {
      if (kind === "juz") return juzOf(word) === juzOf(place);
      return kind === "surah" ? word.surah === place.surah : sameAyah(word, place);
    });
  return words.filter((word) => pattern?.test(word.wordText) || isInPlace(word));
}
