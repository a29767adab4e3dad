import { createStore, delMany, get, keys, promisifyRequest } from "idb-keyval";

import type { KeyValueStore } from "./keyValueStore";

/** On IndexedDB, because localStorage holds about 5 MB and ten years come to 27. */
export function createBrowserStore(): KeyValueStore {
  const database = createStore("keyval-store", "keyval");
  let persistence: Promise<boolean> | undefined;
  return {
    get: async (key) => (await get<string>(key, database)) ?? null,
    async set(key, value) {
      await database("readwrite", (store) => {
        store.put(value, key);
        // Left to commit by itself, a write made as the tab closes would be dropped.
        store.transaction.commit();
        return promisifyRequest(store.transaction);
      });
      // Asked once there is something to lose, since Firefox puts the question to the learner.
      persistence ??= navigator.storage?.persist().catch(() => false);
    },
    remove: (names) => delMany(names, database),
    keys: () => keys<string>(database),
  };
}
