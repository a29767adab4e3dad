import type { BundledAyah } from "@/types/quran";

/** In a browser each juz is a script, and so a short task, of its own. Metro needs each path written out. */
const JUZ_FILES: (() => Promise<{ default: BundledAyah[] }>)[] = [
  () => import("@/assets/quran/juz-01.json"),
  () => import("@/assets/quran/juz-02.json"),
  () => import("@/assets/quran/juz-03.json"),
  () => import("@/assets/quran/juz-04.json"),
  () => import("@/assets/quran/juz-05.json"),
  () => import("@/assets/quran/juz-06.json"),
  () => import("@/assets/quran/juz-07.json"),
  () => import("@/assets/quran/juz-08.json"),
  () => import("@/assets/quran/juz-09.json"),
  () => import("@/assets/quran/juz-10.json"),
  () => import("@/assets/quran/juz-11.json"),
  () => import("@/assets/quran/juz-12.json"),
  () => import("@/assets/quran/juz-13.json"),
  () => import("@/assets/quran/juz-14.json"),
  () => import("@/assets/quran/juz-15.json"),
  () => import("@/assets/quran/juz-16.json"),
  () => import("@/assets/quran/juz-17.json"),
  () => import("@/assets/quran/juz-18.json"),
  () => import("@/assets/quran/juz-19.json"),
  () => import("@/assets/quran/juz-20.json"),
  () => import("@/assets/quran/juz-21.json"),
  () => import("@/assets/quran/juz-22.json"),
  () => import("@/assets/quran/juz-23.json"),
  () => import("@/assets/quran/juz-24.json"),
  () => import("@/assets/quran/juz-25.json"),
  () => import("@/assets/quran/juz-26.json"),
  () => import("@/assets/quran/juz-27.json"),
  () => import("@/assets/quran/juz-28.json"),
  () => import("@/assets/quran/juz-29.json"),
  () => import("@/assets/quran/juz-30.json"),
];

/** Asking for all thirty at once would itself hold up a tap. */
const AT_A_TIME = 10;

export async function importAyahs(): Promise<BundledAyah[]> {
  const files = [];
  for (let first = 0; first < JUZ_FILES.length; first += AT_A_TIME) {
    files.push(...(await Promise.all(JUZ_FILES.slice(first, first + AT_A_TIME).map((load) => load()))));
  }
  return files.flatMap((file) => file.default);
}
