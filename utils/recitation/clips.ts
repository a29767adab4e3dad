import type { ReciterId } from "@/constants/reciters";
import type { AudioCacheEntry } from "@/types/learner";
import type { AyahPlace } from "@/types/quran";

/** One reciter's recording of one ayah. */
export interface Clip extends AyahPlace {
  reciter: ReciterId;
}

const threeDigits = (value: number) => String(value).padStart(3, "0");

export const ayahFileName = ({ surah, ayah }: AyahPlace) => `${threeDigits(surah)}${threeDigits(ayah)}.mp3`;

/** Relative to the cache folder, because iOS moves that folder when the app is updated. */
export const clipPath = (clip: Clip) => `${clip.reciter}-${ayahFileName(clip)}`;

export const clipOf = ({ surah, ayah }: AyahPlace, reciter: ReciterId): Clip => ({ reciter, surah, ayah });

export function isListed(entries: readonly AudioCacheEntry[], clip: Clip): boolean {
  const path = clipPath(clip);
  return entries.some((entry) => entry.filePath === path);
}
