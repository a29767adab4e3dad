import { AYAHS_FETCHED_AHEAD } from "@/constants/audioLimits";
import type { AyahPlace } from "@/types/quran";
import { fromAyahIndex, sameAyah, toAyahIndex } from "@/utils/quran/places";
import { BASMALA, hasBasmalaHeading } from "@/utils/quran/surahs";

export const followsBasmala = ({ surah, ayah }: AyahPlace) => ayah === 1 && hasBasmalaHeading(surah);

/** Every file that these ayahs need. The basmala above a surah is played from Al-Fatihah's first. */
export function withBasmala(places: AyahPlace[]): AyahPlace[] {
  const needed = places.some(followsBasmala) && !sameAyah(places[0], BASMALA);
  return needed ? [BASMALA, ...places] : places;
}

/** The ayahs to fetch while `place` plays, none of them past `last`. */
export function ayahsAhead(place: AyahPlace, last: AyahPlace): AyahPlace[] {
  const index = toAyahIndex(place);
  const length = Math.min(AYAHS_FETCHED_AHEAD, toAyahIndex(last) - index);
  return Array.from({ length }, (_, step) => fromAyahIndex(index + step + 1));
}
