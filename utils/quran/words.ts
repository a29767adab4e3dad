import wordCounts from "@/assets/quran/word-counts.json";
import type { AyahPlace, AyahSpan, WordPlace } from "@/types/quran";
import { isWholeBetween, partAt, startOffsets } from "./offsets";
import { AYAH_COUNT, formatPlace, fromAyahIndex, isAyahPlace, toAyahIndex } from "./places";

const ayahOffsets = startOffsets(wordCounts.flat());

export const WORD_COUNT = ayahOffsets[AYAH_COUNT];

export const wordCountOf = ({ surah, ayah }: AyahPlace) => wordCounts[surah - 1][ayah - 1];

export const wordCountIn = ({ first, last }: AyahSpan) =>
  ayahOffsets[toAyahIndex(last) + 1] - ayahOffsets[toAyahIndex(first)];

export const isWordPlace = (place: WordPlace) =>
  isAyahPlace(place) && isWholeBetween(place.wordIndex, 0, wordCountOf(place) - 1);

/** A word's rank in the whole Quran, from 0. */
export const toWordOffset = (place: WordPlace) => ayahOffsets[toAyahIndex(place)] + place.wordIndex;

export function fromWordOffset(offset: number): WordPlace {
  const index = partAt(ayahOffsets, offset);
  return { ...fromAyahIndex(index), wordIndex: offset - ayahOffsets[index] };
}

/** "2:255:0" */
export const formatWordPlace = (place: WordPlace) => `${formatPlace(place)}:${place.wordIndex}`;

/** For previews: "Ar-Rahman", which everyone knows and which looks different at each tashkeel level. */
export const SAMPLE_WORD: WordPlace = { surah: 1, ayah: 1, wordIndex: 2 };
