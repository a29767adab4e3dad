import type { Clock } from "@/services/clock";

import { createAudioCache, type CacheTable } from "./audioCache";
import type { AudioDevices } from "./devices";
import { createPassageDownloader } from "./passageDownloader";
import { createRecitationPlayer } from "./recitationPlayer";
import type { RecitationSource } from "./recitationSource";

interface SystemParts extends AudioDevices {
  source: RecitationSource;
  table: CacheTable;
  clock: Clock;
}

export type RecitationSystem = ReturnType<typeof createRecitationSystem>;

export function createRecitationSystem(parts: SystemParts) {
  const cache = createAudioCache(parts);
  const player = createRecitationPlayer({ ...parts, cache });
  const downloader = createPassageDownloader({ ...parts, cache });

  /** Also stops whatever would fill the cache again. */
  function emptyCache() {
    player.interrupt();
    downloader.cancel();
    return cache.clear();
  }

  return { cache, player, downloader, emptyCache };
}
