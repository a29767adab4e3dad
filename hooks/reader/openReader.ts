import { router } from "expo-router";

import type { AyahPlace } from "@/types/quran";

export const openReader = ({ surah, ayah }: AyahPlace) => router.push(`/reader/${surah}?ayah=${ayah}`);

/** Opens a surah at its top, and leaves a place kept in it alone until the learner reads on. */
export const openSurah = (surah: number) => router.push(`/reader/${surah}`);
