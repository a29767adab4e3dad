/** Every method rejects when the device fails: `get` answers null only for a key that is not there. */
export interface KeyValueStore {
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(keys: string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
}

/** The keys under a prefix, as a store of their own. */
export const within = (store: KeyValueStore, prefix: string): KeyValueStore => ({
  get: (key) => store.get(prefix + key),
  set: (key, value) => store.set(prefix + key, value),
  remove: (keys) => store.remove(keys.map((key) => prefix + key)),
  keys: async () => keysUnder(await store.keys(), prefix),
});

export const keysUnder = (keys: readonly string[], prefix: string) =>
  keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));

export async function removeKeys(store: KeyValueStore, which: (key: string) => boolean = () => true) {
  const keys = (await store.keys()).filter(which);
  // AsyncStorage rejects an empty list.
  if (keys.length > 0) await store.remove(keys);
}
