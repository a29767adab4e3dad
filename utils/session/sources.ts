import type { PracticeSource, TextSource } from "@/types/practice";
import type { AyahSpan, WordPlace } from "@/types/quran";
import { JUZ_COUNT, juzSpan } from "@/utils/quran/juz";
import { SURAH_COUNT, surahSpan } from "@/utils/quran/surahs";

export const isTextSource = (source: PracticeSource): source is TextSource =>
  source.type !== "saved" && source.type !== "common" && source.type !== "warmup";

export function sourceSpan(source: TextSource): AyahSpan {
  switch (source.type) {
    case "surah":
      return surahSpan(source.surah);
    case "juz":
      return juzSpan(source.juz);
    case "bookmark":
      return { first: source.place, last: surahSpan(source.place.surah).last };
    case "passage":
      return source.span;
  }
}

export function firstWordOf(source: TextSource): WordPlace {
  const { surah, ayah } = sourceSpan(source).first;
  return { surah, ayah, wordIndex: 0 };
}

/** A place to start at, with the source that says where to stop. */
export interface StartingPoint {
  source: TextSource;
  from: WordPlace;
}

export const startOf = (source: TextSource): StartingPoint => ({ source, from: firstWordOf(source) });

export const startInSurah = (from: WordPlace): StartingPoint => ({
  source: { type: "surah", surah: from.surah },
  from,
});

/** Where reading goes on once a source is finished. After the Quran's end it begins again. */
export function startAfter(source: TextSource): StartingPoint {
  if (source.type === "juz") return startOf({ type: "juz", juz: (source.juz % JUZ_COUNT) + 1 });
  const { surah, ayah } = sourceSpan(source).last;
  return ayah < surahSpan(surah).last.ayah
    ? startInSurah({ surah, ayah: ayah + 1, wordIndex: 0 })
    : startOf({ type: "surah", surah: (surah % SURAH_COUNT) + 1 });
}
