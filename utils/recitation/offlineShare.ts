import { reciters, type ReciterId } from "@/constants/reciters";
import type { AudioCacheEntry } from "@/types/learner";
import type { AyahSpan } from "@/types/quran";
import { toAyahIndex } from "@/utils/quran/places";
import { wordCountIn, wordCountOf } from "@/utils/quran/words";

import { totalBytes } from "./eviction";

/** With this many words cached, their real size is a better guide than the reciter's usual pace. */
const WORDS_TO_MEASURE = 100;

interface OfflineShare {
  ayahs: number;
  cachedAyahs: number;
  cachedBytes: number;
  /** An estimate. */
  missingBytes: number;
}

export function offlineShare(
  entries: readonly AudioCacheEntry[],
  span: AyahSpan,
  reciter: ReciterId,
): OfflineShare {
  const first = toAyahIndex(span.first);
  const last = toAyahIndex(span.last);
  const cached = entries.filter(
    (entry) => entry.reciter === reciter && toAyahIndex(entry) >= first && toAyahIndex(entry) <= last,
  );
  const cachedBytes = totalBytes(cached);
  const cachedWords = cached.reduce((sum, entry) => sum + wordCountOf(entry), 0);
  const { kbps, wordsPerMinute } = reciters[reciter];
  const bytesPerMinute = (kbps * 1000 * 60) / 8;
  const bytesPerWord =
    cachedWords >= WORDS_TO_MEASURE ? cachedBytes / cachedWords : bytesPerMinute / wordsPerMinute;

  return {
    ayahs: last - first + 1,
    cachedAyahs: cached.length,
    cachedBytes,
    missingBytes: Math.round((wordCountIn(span) - cachedWords) * bytesPerWord),
  };
}
