import type { StorageDevices } from "@/services/storage";
import type { ChosenFile } from "@/services/storage/backupFiles";
import type { KeyValueStore } from "@/services/storage/keyValueStore";
import { type GivenTables, storedEntriesFor } from "@/test/support/storedData";

const ANDROID_ROW_BYTES = 2 * 2 ** 20;
const ANDROID_TOTAL_BYTES = 64 * 2 ** 20;

type Operation = keyof KeyValueStore;

/** A key-value store with Android's limits. Tests make it fail by throwing from `before`. */
export function createMemoryStore(entries: Iterable<[string, string]> = []) {
  const values = new Map(entries);
  const sizes = new Map(Array.from(values, ([key, value]) => [key, Buffer.byteLength(value)]));
  const bytesBeside = (key: string) =>
    Array.from(values.keys()).reduce((sum, other) => sum + (other === key ? 0 : (sizes.get(other) ?? 0)), 0);

  const store = {
    values,
    capacity: ANDROID_TOTAL_BYTES,
    before: undefined as ((operation: Operation, key: string) => void) | undefined,
    async get(key: string): Promise<string | null> {
      store.before?.("get", key);
      if ((sizes.get(key) ?? 0) > ANDROID_ROW_BYTES) throw new Error("Row too big to fit into CursorWindow");
      return values.get(key) ?? null;
    },
    async set(key: string, value: string): Promise<void> {
      store.before?.("set", key);
      const bytes = Buffer.byteLength(value);
      if (bytesBeside(key) + bytes > store.capacity) throw new Error("database or disk is full");
      values.set(key, value);
      sizes.set(key, bytes);
    },
    // Key by key, as on iOS, so that it can stop half-way.
    async remove(keys: string[]): Promise<void> {
      for (const key of keys) {
        store.before?.("remove", key);
        values.delete(key);
        sizes.delete(key);
      }
    },
    async keys(): Promise<string[]> {
      store.before?.("keys", "");
      return Array.from(values.keys());
    },
  };
  return store;
}

export const fileHolding = (text: string): ChosenFile => ({
  bytes: Buffer.byteLength(text),
  text: async () => text,
});

/** A phone's storage in memory, holding the given tables. Hand the same one in again for a relaunch. */
export function createStandInStorage(given: GivenTables = {}) {
  const backupFiles = {
    handedOver: [] as { name: string; text: string }[],
    /** What the learner picks in the file chooser. */
    chosen: null as ChosenFile | null,
    async handOver(name: string, text: string): Promise<void> {
      backupFiles.handedOver.push({ name, text });
    },
    choose: async (): Promise<ChosenFile | null> => backupFiles.chosen,
    clear: async () => {},
  };
  return {
    keyValues: createMemoryStore(storedEntriesFor(given)),
    snapshots: createMemoryStore(),
    backupFiles,
    claim: async (_onWait: () => void) => {},
  } satisfies StorageDevices;
}

export type StandInStorage = ReturnType<typeof createStandInStorage>;

/** For a store's `before`: fails one kind of operation, on the keys that hold `keyPart`. */
export const failing =
  (kind: Operation, keyPart = "") =>
  (operation: Operation, key: string) => {
    if (operation === kind && key.includes(keyPart)) throw new Error(`Could not ${kind} ${key}`);
  };
