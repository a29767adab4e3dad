import type { KeyValueStore } from "@/services/storage/keyValueStore";
import type { RootState } from "@/store/tables";
import { damagedAmong, readMending } from "./damage";
import { mergeRows } from "./merging";
import { pageKeys, tableOfKey } from "./pages";
import type { Shelves } from "./shelves";
import type { Damage } from "./status";
import { learnerTables, toContent } from "./tableRows";
import { decodeTable, encodeTable } from "./tableText";

const TAKEN_AT = "takenAt";

export const snapshotTime = async (snapshots: KeyValueStore) => Number(await snapshots.get(TAKEN_AT)) || null;

const damagedKeys = async (shelves: Shelves) => damagedAmong(await shelves.current.keys());

/**
 * Copies the tables, and the pages not copied before, which never change. Each file stands on its own,
 * so stopping at any point, as it does on finding damage, leaves a snapshot that can be used.
 */
export async function writeSnapshot(
  snapshots: KeyValueStore,
  shelves: Shelves,
  state: RootState,
  { now, isIdle }: { now: number; isIdle: () => boolean },
) {
  const copied = await snapshots.keys();
  const written = await shelves.current.keys();
  if (written.length === 0 || damagedAmong(written).length > 0) return;
  for (const table of learnerTables.filter((name) => written.includes(name))) {
    const content = toContent(table, state[table]);
    for (const key of pageKeys(table, content.sealed?.pages ?? 0).filter((page) => !copied.includes(page))) {
      const page = await readMending(shelves, key, true);
      if (!isIdle() || (await damagedKeys(shelves)).length > 0) return;
      await snapshots.set(key, encodeTable(page));
    }
    if (!isIdle()) return;
    await snapshots.set(table, encodeTable({ rows: content.rows }));
  }
  await snapshots.set(TAKEN_AT, String(now));
}

export async function findDamage(shelves: Shelves, snapshots: KeyValueStore | null): Promise<Damage | null> {
  const keys = await damagedKeys(shelves);
  if (keys.length === 0) return null;
  const canMend = snapshots && (await snapshots.keys()).some((key) => keys.includes(key));
  return {
    tables: learnerTables.filter((table) => keys.some((key) => tableOfKey(key) === table)),
    snapshotAt: canMend ? await snapshotTime(snapshots) : null,
  };
}

/** Adds what the snapshot has and a damaged key lacks. */
export async function mendFromSnapshot(snapshots: KeyValueStore, shelves: Shelves) {
  const rowsUnder = async (key: string) => (await readMending(shelves, key, false)).rows;
  for (const key of await damagedKeys(shelves)) {
    const table = tableOfKey(key);
    const text = await snapshots.get(key);
    if (text === null) continue;
    const rows = mergeRows(table, decodeTable(table, text).rows, await rowsUnder(key));
    await shelves.current.set(key, encodeTable({ rows }));
    // Without its summary, a table counts its pages afresh when it is next loaded.
    if (key !== table) await shelves.current.set(table, encodeTable({ rows: await rowsUnder(table) }));
  }
}
