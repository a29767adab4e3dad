import type { Clock } from "@/services/clock";
import type { StorageDevices } from "@/services/storage";
import { removeKeys } from "@/services/storage/keyValueStore";
import { createAppStore, freshState } from "@/store";
import { tableNames } from "@/store/tables";
import type { Language } from "@/types/quran";
import { loadTables } from "./loading";
import { createSaver } from "./saving";
import { findShelves, RESET_MARKER, type Shelves } from "./shelves";
import { findDamage } from "./snapshot";
import { createStatus, StorageFault } from "./status";

const RETRY_MS = 5_000;

export interface KeeperOptions {
  storage: StorageDevices;
  clock: Clock;
  language: Language;
  /** What Reset deletes outside storage. */
  clearElsewhere: () => (Promise<unknown> | undefined)[];
  /** Puts off a large write until the change is on screen, or the learner leaves. */
  afterFrame: (write: () => void) => void;
}

/** Loads the store, and keeps storage in step with it. All work on storage takes its turn here. */
export function createKeeper({ storage, language, clearElsewhere, afterFrame }: KeeperOptions) {
  const { keyValues, snapshots } = storage;
  const store = createAppStore(language);
  const status = createStatus();
  const saver = createSaver(store);
  /** Undefined until the data is read, so that nothing can be written over what was not. */
  let shelves: Shelves | undefined;
  let lastTurn: Promise<unknown> = Promise.resolve();
  let waitingSave: Promise<void> | undefined;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function inTurn<Result>(work: () => Promise<Result>): Promise<Result> {
    const turn = lastTurn.then(work);
    lastTurn = turn.catch(() => {});
    return turn;
  }

  async function finishReset() {
    try {
      // A cached file that cannot be deleted must not lock the learner out.
      await Promise.allSettled([storage.backupFiles.clear(), ...clearElsewhere()]);
      if (snapshots) await removeKeys(snapshots);
      await removeKeys(keyValues, (key) => key !== RESET_MARKER);
      await keyValues.remove([RESET_MARKER]);
    } catch {
      throw new StorageFault("resetUnfinished");
    }
  }

  async function load(names = tableNames) {
    shelves = undefined;
    try {
      const keys = await keyValues.keys();
      const isResetting = keys.includes(RESET_MARKER);
      if (isResetting) await finishReset();
      const found = findShelves(keyValues, isResetting ? [] : keys);
      const loaded = await loadTables(found, names, (await snapshots?.keys().catch(() => [])) ?? []);
      const [damage, keptBy] = await Promise.all([findDamage(found, snapshots), found.keptBy()]);
      const fresh = freshState(language);
      saver.adopt(Object.fromEntries(names.map((table) => [table, loaded[table] ?? fresh[table]])));
      shelves = found;
      status.update({ phase: "ready", unsaved: false, damage, keptBy });
    } catch (error) {
      status.update({ phase: error instanceof StorageFault ? error.fault : "unreadable" });
    }
  }

  async function saveNow() {
    clearTimeout(retry);
    if (!shelves) return;
    const unsaved = !(await saver.save(shelves));
    if (unsaved) retry = setTimeout(save, RETRY_MS);
    if (unsaved !== status.get().unsaved) status.update({ unsaved });
  }

  /** Changes made while a save waits for its turn go out with it. */
  const save = () =>
    (waitingSave ??= inTurn(() => {
      waitingSave = undefined;
      return saveNow();
    }));

  const open = () =>
    inTurn(async () => {
      await storage.claim(() => status.update({ phase: "otherTab" }));
      if (!shelves) await load();
    });

  return {
    store,
    status,
    open,
    save,
    hasChanges: saver.hasChanges,

    /** Saves every change until the returned function is called. */
    watch() {
      const unsubscribe = store.subscribe(() => (saver.hasLargeChanges() ? afterFrame(save) : save()));
      return () => {
        unsubscribe();
        void inTurn(async () => clearTimeout(retry));
      };
    },

    /** Runs work on the open data with nothing else under way, after trying to save what has changed. */
    withShelves: <Result>(work: (open: Shelves, reload: typeof load) => Promise<Result>) =>
      inTurn(async () => {
        await saveNow();
        if (!shelves) throw new StorageFault("unreadable");
        return work(shelves, load);
      }),
  };
}
