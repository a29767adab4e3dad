import { delMany, get, keys, set } from "idb-keyval";

import type { KeyValueStore } from "./keyValueStore";

/** On IndexedDB, because localStorage holds about 5 MB and ten years come to 27. */
export function createBrowserStore(): KeyValueStore {
  let persistence: Promise<boolean> | undefined;
  return {
    get: async (key) => (await get<string>(key)) ?? null,
    async set(key, value) {
      await set(key, value);
      // Asked once there is something to lose, since Firefox puts the question to the learner.
      persistence ??= navigator.storage?.persist().catch(() => false);
    },
    remove: (names) => delMany(names),
    keys: () => keys<string>(),
  };
}
