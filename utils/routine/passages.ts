import type { AyahPlace, AyahSpan } from "@/types/quran";
import type { Routine } from "@/types/routine";
import {
  fromAyahIndex,
  isAyahPlace,
  nextAyah,
  previousAyah,
  sameAyah,
  spanHolds,
} from "@/utils/quran/places";
import { fromWordOffset, isWordPlace, toWordOffset, WORD_COUNT, wordCountIn } from "@/utils/quran/words";

export const ayahOf = ({ surah, ayah }: AyahPlace): AyahPlace => ({ surah, ayah });

/** After the Quran's last ayah comes its first. */
export const ayahAfter = (place: AyahPlace): AyahPlace => nextAyah(place) ?? fromAyahIndex(0);

/** From `first`, across surahs, to the end of the ayah that holds that many words, or of the Quran. */
export function passageReaching(first: AyahPlace, words: number): AyahSpan {
  const lastWord = toWordOffset({ ...first, wordIndex: 0 }) + Math.max(1, Math.round(words)) - 1;
  return { first, last: ayahOf(fromWordOffset(Math.min(lastWord, WORD_COUNT - 1))) };
}

/** Whole ayahs from `first`, at least one, as near to that many words as can be. */
export function passageNear(first: AyahPlace, words: number): AyahSpan {
  const longer = passageReaching(first, words);
  const beforeLast = previousAyah(longer.last);
  if (!beforeLast || sameAyah(first, longer.last)) return longer;
  const shorter = { first, last: beforeLast };
  return words - wordCountIn(shorter) < wordCountIn(longer) - words ? shorter : longer;
}

/** Whether every place in a stored routine exists, and its practice resumes inside its passage. */
export function isRoutineInQuran({ nextPlace, rereadPlace, practice }: Routine): boolean {
  if (!isAyahPlace(nextPlace) || (rereadPlace && !isAyahPlace(rereadPlace))) return false;
  if (!practice) return true;
  const { passage, place } = practice;
  return (
    isAyahPlace(passage.first) && isAyahPlace(passage.last) && isWordPlace(place) && spanHolds(passage, place)
  );
}
