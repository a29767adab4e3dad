import { router } from "expo-router";

import type { AyahPlace } from "@/types/quran";
import type { Finding } from "@/types/search";

export const openReader = ({ surah, ayah }: AyahPlace) => router.push(`/reader/${surah}?ayah=${ayah}`);

/** Opens a surah at its top, and leaves a place kept in it alone until the learner reads on. */
const openSurah = (surah: number) => router.push(`/reader/${surah}`);

export const openFinding = ({ kind, place }: Finding) =>
  kind === "surah" ? openSurah(place.surah) : openReader(place);
