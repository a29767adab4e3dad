import openings from "@/assets/quran/juz-openings.json";
import type { AyahPlace, AyahSpan } from "@/types/quran";
import { isWholeBetween, partAt } from "./offsets";
import { AYAH_COUNT, fromAyahIndex, toAyahIndex } from "./places";

const juzOffsets = [...openings.map(toAyahIndex), AYAH_COUNT];

export const JUZ_COUNT = openings.length;
export const JUZ_NUMBERS: readonly number[] = openings.map((_, index) => index + 1);

export const isJuzNumber = (juz: number) => isWholeBetween(juz, 1, JUZ_COUNT);

export const juzSpan = (juz: number): AyahSpan => ({
  first: openings[juz - 1],
  last: fromAyahIndex(juzOffsets[juz] - 1),
});

export const juzOf = (place: AyahPlace) => partAt(juzOffsets, toAyahIndex(place)) + 1;
