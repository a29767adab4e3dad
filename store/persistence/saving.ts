import { type AppStore, tablesReplaced } from "@/store";
import { type RootState, type TableName, tableNames } from "@/store/tables";
import { shelfFor } from "./damage";
import { afterSealing, fullPage, isPaged, type PagedTableName, pageKey } from "./pages";
import type { Shelves } from "./shelves";
import { toContent } from "./tableRows";
import { encodeTable } from "./tableText";

/** From about this size, writing a table takes a slow phone a noticeable part of a frame. */
const LARGE_TABLE_ROWS = 500;

/** Knows what storage holds, and writes the tables that differ from it. */
export function createSaver(store: AppStore) {
  const stored: RootState = { ...store.getState() };
  const changedTables = () => tableNames.filter((table) => store.getState()[table] !== stored[table]);

  /** A page is written before its rows leave the table, so a crash between the two loses nothing. */
  async function sealPages(shelves: Shelves, table: PagedTableName) {
    const latest = () => store.getState()[table];
    for (let rows = fullPage(latest()); rows; rows = fullPage(latest())) {
      await shelves.current.set(pageKey(table, latest().sealed.pages), encodeTable({ rows }));
      store.dispatch(tablesReplaced({ [table]: afterSealing(table, latest(), rows) }));
    }
  }

  async function saveTable(shelves: Shelves, table: TableName) {
    // With nothing to seal there is no wait, so the tables of one change go to storage together.
    if (isPaged(table) && fullPage(store.getState()[table])) await sealPages(shelves, table);
    const state = store.getState()[table];
    await shelfFor(shelves, table).set(table, encodeTable(toContent(table, state)));
    Object.assign(stored, { [table]: state });
  }

  return {
    hasChanges: () => changedTables().length > 0,
    hasLargeChanges: () =>
      changedTables().some(
        (table) => toContent(table, store.getState()[table]).rows.length >= LARGE_TABLE_ROWS,
      ),

    /** Puts tables that were just read into the store, without writing them back. */
    adopt(loaded: Partial<RootState>) {
      Object.assign(stored, loaded);
      store.dispatch(tablesReplaced(loaded));
    },

    /** Whether all was written. A table that fails stays changed, and holds up no other. */
    async save(shelves: Shelves) {
      const results = await Promise.allSettled(changedTables().map((table) => saveTable(shelves, table)));
      return results.every(({ status }) => status === "fulfilled");
    },
  };
}
