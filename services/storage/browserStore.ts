import { createStore, delMany, get, keys, promisifyRequest } from "idb-keyval";

import type { KeyValueStore } from "./keyValueStore";

type Entry = [key: string, value: string];

/** On IndexedDB, because localStorage holds about 5 MB and ten years come to 27. */
export function createBrowserStore(): KeyValueStore {
  const database = createStore("keyval-store", "keyval");
  let persistence: Promise<boolean> | undefined;
  let batch: { entries: Entry[]; written: Promise<unknown> } | undefined;

  const write = (entries: Entry[]) =>
    database("readwrite", (store) => {
      for (const [key, value] of entries) store.put(value, key);
      // Left to commit by itself, a write made as the tab closes would be dropped.
      store.transaction.commit();
      return promisifyRequest(store.transaction);
    });

  /** Writes made together share one transaction, since a closing tab drops any that waits behind another. */
  function openBatch() {
    const entries: Entry[] = [];
    const written = Promise.resolve().then(() => {
      batch = undefined;
      return write(entries);
    });
    return { entries, written };
  }

  return {
    get: async (key) => (await get<string>(key, database)) ?? null,
    async set(key, value) {
      batch ??= openBatch();
      batch.entries.push([key, value]);
      // A value for which there is no room must not hold back the others.
      await batch.written.catch(() => write([[key, value]]));
      // Asked once there is something to lose, since Firefox puts the question to the learner.
      persistence ??= navigator.storage?.persist().catch(() => false);
    },
    remove: (names) => delMany(names, database),
    keys: () => keys<string>(database),
  };
}
