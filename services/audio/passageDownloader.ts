import { AUDIO_CACHE_CAP_BYTES } from "@/constants/audioLimits";
import type { ReciterId } from "@/constants/reciters";
import type { AyahSpan } from "@/types/quran";
import { createListeners } from "@/utils/listeners";
import { ayahsIn } from "@/utils/quran/places";
import { clipOf, clipPath, type Clip } from "@/utils/recitation/clips";
import { offlineShare } from "@/utils/recitation/offlineShare";
import { withBasmala } from "@/utils/recitation/playOrder";

import type { AudioCache, CacheTable } from "./audioCache";
import type { AudioFiles } from "./audioFiles";

const FILES_AT_ONCE = 3;

type DownloadFault = "overCap" | "diskFull" | "unreachable";

interface PassageDownload {
  span: AyahSpan;
  reciter: ReciterId;
  status: "running" | DownloadFault;
}

interface DownloaderParts {
  cache: AudioCache;
  table: CacheTable;
  files: AudioFiles;
}

/** Fills the cache with one passage at a time. It outlives the sheet that starts it. */
export function createPassageDownloader({ cache, table, files }: DownloaderParts) {
  const { notify, subscribe } = createListeners();
  let latest: PassageDownload | null = null;
  let controller: AbortController | undefined;

  function publish(download: PassageDownload | null) {
    latest = download;
    notify();
  }

  async function fill(
    span: AyahSpan,
    reciter: ReciterId,
    signal: AbortSignal,
  ): Promise<DownloadFault | null> {
    const storeWithRetry = async (clip: Clip) =>
      (await cache.store(clip, { signal })) || cache.store(clip, { signal });

    async function lackOfRoom(): Promise<DownloadFault | null> {
      const { cachedBytes, missingBytes } = offlineShare(table.entries(), span, reciter);
      if (cachedBytes + missingBytes > AUDIO_CACHE_CAP_BYTES) return "overCap";
      return missingBytes > (await files.freeBytes().catch(() => Infinity)) ? "diskFull" : null;
    }

    await cache.reconcile();
    const clips = withBasmala(ayahsIn(span)).map((place) => clipOf(place, reciter));
    // What is here already becomes the most recently used, so that the rest does not push it out.
    cache.touch(clips);
    const cached = new Set(table.entries().map((entry) => entry.filePath));
    const missing = clips.filter((clip) => !cached.has(clipPath(clip)));

    let fault = await lackOfRoom();
    while (!fault && missing.length > 0) {
      const stored = await Promise.all(missing.splice(0, FILES_AT_ONCE).map(storeWithRetry));
      fault = (await lackOfRoom()) ?? (stored.includes(false) ? "unreachable" : null);
    }
    return fault;
  }

  return {
    async start(span: AyahSpan, reciter: ReciterId) {
      controller?.abort();
      controller = new AbortController();
      const { signal } = controller;
      publish({ span, reciter, status: "running" });
      const fault = await fill(span, reciter, signal);
      if (!signal.aborted) publish(fault && { span, reciter, status: fault });
    },

    cancel() {
      controller?.abort();
      publish(null);
    },

    /** The download that is running or that stopped short, if any. */
    latest: () => latest,

    subscribe,
  };
}
