import type { CacheTable } from "@/services/audio/audioCache";
import type { AppStore } from "@/store";
import { audioEntriesRemoved, audioEntriesStored, selectAudioEntries } from "@/store/audioCache";

/** The AudioCacheEntry table, as the audio cache reads and writes it. */
export const cacheTableOf = (store: AppStore): CacheTable => ({
  entries: () => selectAudioEntries(store.getState()),
  put: (entries) => store.dispatch(audioEntriesStored(entries)),
  remove: (paths) => store.dispatch(audioEntriesRemoved(paths)),
});
