import { removeKeys } from "@/services/storage/keyValueStore";
import { toLocalDate } from "@/utils/localDate";
import { clearDamageMarks, readMending } from "./damage";
import { createKeeper, type KeeperOptions } from "./keeper";
import { readWholeTables } from "./loading";
import { type PagedTableName, pageKey } from "./pages";
import type { Shelves } from "./shelves";
import { findDamage, mendFromSnapshot, snapshotTime, writeSnapshot } from "./snapshot";
import { learnerTables, type RowOf, type TableRows } from "./tableRows";

export type LearnerData = ReturnType<typeof createLearnerData>;

/** The store, and all that can be done to the data behind it. An operation that fails rejects. */
export function createLearnerData(options: KeeperOptions) {
  const { snapshots } = options.storage;
  const { withShelves, hasChanges, ...keeper } = createKeeper(options);
  const { store, status } = keeper;

  const dropSnapshot = async () => snapshots && removeKeys(snapshots);

  /** For work that reads sealed pages, and so may be the first to find one damaged. */
  const reading = <Result>(work: (shelves: Shelves) => Promise<Result>) =>
    withShelves(async (shelves) => {
      const result = await work(shelves);
      const damage = await findDamage(shelves, snapshots);
      if (damage) status.update({ damage });
      return result;
    });

  /** For work that changes what is stored. Whatever comes of it, the store then shows what storage holds. */
  function rewriting(work: (shelves: Shelves) => Promise<void>) {
    status.update({ isRewriting: true });
    return withShelves(async (shelves, reload) => {
      if (status.get().unsaved) throw new Error("Changes that are not saved would be lost.");
      try {
        await work(shelves);
      } finally {
        await reload(learnerTables);
      }
    }).finally(() => status.update({ isRewriting: false }));
  }

  return {
    ...keeper,

    readPage: <Table extends PagedTableName>(table: Table, page: number) =>
      reading(
        async (shelves) => (await readMending(shelves, pageKey(table, page), true)).rows as RowOf<Table>[],
      ),

    readAll: () => reading((shelves) => readWholeTables(shelves, store.getState())),

    restore: (whole: TableRows) =>
      rewriting(async (shelves) => {
        await shelves.fillSpare(whole);
        await dropSnapshot();
        await shelves.switchToSpare("restore");
      }),

    /** Undoes the last restore, or the undoing of it. What it leaves is kept in turn. */
    switchToKept: () =>
      rewriting(async (shelves) => {
        const { keptBy } = status.get();
        if (!keptBy) throw new Error("No data is kept.");
        await dropSnapshot();
        await shelves.switchToSpare(keptBy === "restore" ? "undo" : "restore");
      }),

    deleteKept: () =>
      withShelves(async (shelves) => {
        status.update({ keptBy: null });
        await shelves.emptySpare();
      }),

    /** Once the marker is written the reset is certain: loading finishes it, now or at a later launch. */
    reset: () =>
      withShelves(async (shelves, reload) => {
        await shelves.markForReset();
        await reload();
      }),

    /** Takes today's snapshot if it is missing, for as long as `isIdle` holds and nothing waits to be saved. */
    async snapshot(isIdle: () => boolean) {
      if (!snapshots) return;
      const now = options.clock.now();
      const last = await snapshotTime(snapshots);
      if (last && toLocalDate(last) === toLocalDate(now)) return;
      await reading(async (shelves) => {
        if (status.get().unsaved) return;
        await writeSnapshot(snapshots, shelves, store.getState(), {
          now,
          isIdle: () => isIdle() && !hasChanges(),
        });
      });
    },

    mendDamage: () =>
      rewriting(async (shelves) => {
        if (snapshots) await mendFromSnapshot(snapshots, shelves);
        await clearDamageMarks(shelves.current);
      }),

    acceptDamage() {
      status.update({ damage: null });
      // If the marks cannot be cleared, the next launch merely asks again.
      withShelves((shelves) => clearDamageMarks(shelves.current)).catch(() => {});
    },
  };
}
