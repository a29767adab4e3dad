import type { AyahPlace, AyahSpan, WordPlace } from "@/types/quran";
import { isWholeBetween, partAt, startOffsets } from "./offsets";
import { isSurahNumber, surahAt, SURAHS } from "./surahs";

const surahOffsets = startOffsets(SURAHS.map((surah) => surah.ayahCount));

export const AYAH_COUNT = surahOffsets[SURAHS.length];

export const isAyahPlace = ({ surah, ayah }: AyahPlace) =>
  isSurahNumber(surah) && isWholeBetween(ayah, 1, surahAt(surah).ayahCount);

/** An ayah's rank in the whole Quran, from 0. */
export const toAyahIndex = ({ surah, ayah }: AyahPlace) => surahOffsets[surah - 1] + ayah - 1;

export function fromAyahIndex(index: number): AyahPlace {
  const part = partAt(surahOffsets, index);
  return { surah: part + 1, ayah: index - surahOffsets[part] + 1 };
}

function stepAyah(place: AyahPlace, step: number): AyahPlace | undefined {
  const index = toAyahIndex(place) + step;
  return index >= 0 && index < AYAH_COUNT ? fromAyahIndex(index) : undefined;
}

/** Crosses into the next surah; undefined after the Quran's last ayah. */
export const nextAyah = (place: AyahPlace) => stepAyah(place, 1);

/** Crosses into the surah before; undefined before the Quran's first ayah. */
export const previousAyah = (place: AyahPlace) => stepAyah(place, -1);

export const sameAyah = (a: AyahPlace, b: AyahPlace) => a.surah === b.surah && a.ayah === b.ayah;

export const sameWord = (a: WordPlace, b: WordPlace) => sameAyah(a, b) && a.wordIndex === b.wordIndex;

export const ayahCountIn = ({ first, last }: AyahSpan) => toAyahIndex(last) - toAyahIndex(first) + 1;

export function ayahsIn(span: AyahSpan): AyahPlace[] {
  const start = toAyahIndex(span.first);
  return Array.from({ length: ayahCountIn(span) }, (_, step) => fromAyahIndex(start + step));
}

/** "2:255" */
export const formatPlace = ({ surah, ayah }: AyahPlace) => `${surah}:${ayah}`;

/** "Al-Baqarah 2:255" */
export const formatNamedPlace = (place: AyahPlace) =>
  `${surahAt(place.surah).nameTranslit} ${formatPlace(place)}`;

export const spanHolds = ({ first, last }: AyahSpan, place: AyahPlace) =>
  toAyahIndex(first) <= toAyahIndex(place) && toAyahIndex(place) <= toAyahIndex(last);

/** "Al-Baqarah 2:1–20", or both names where the passage crosses surahs. */
export function namePassage({ first, last }: AyahSpan): string {
  if (sameAyah(first, last)) return formatNamedPlace(first);
  return first.surah === last.surah && first.ayah < last.ayah
    ? `${formatNamedPlace(first)}–${last.ayah}`
    : `${formatNamedPlace(first)} – ${formatNamedPlace(last)}`;
}
