import { emptyPagedTable, type PagedTable } from "@/store/pagedTable";
import type { RootState, TableName } from "@/store/tables";
import { readMending } from "./damage";
import { afterSealing, countPages, isPaged, type PagedRow, type PagedTableName, pageKeys } from "./pages";
import type { Shelves } from "./shelves";
import { learnerTables, type TableContent, type TableRows, toContent, toState } from "./tableRows";
import { encodeTable } from "./tableText";

/**
 * Normally reads nothing. A page that the table does not count was written just before a crash, or
 * outlived a damaged table: it is counted now, and its rows leave the table.
 */
async function withItsPages(shelves: Shelves, table: PagedTableName, content: TableContent, known: string[]) {
  let state: PagedTable<PagedRow> = {
    rows: content.rows as PagedRow[],
    sealed: content.sealed ?? emptyPagedTable().sealed,
  };
  const keys = pageKeys(table, Math.max(state.sealed.pages, countPages(table, known)));
  for (const [page, key] of keys.entries()) {
    const isCounted = page < state.sealed.pages;
    if (isCounted && shelves.currentKeys.includes(key)) continue;
    const { rows } = await readMending(shelves, key, true);
    if (!isCounted) state = afterSealing(table, state, rows as PagedRow[]);
  }
  // Only spares the next launch the same reading, so a failure here is no fault.
  if (state.rows !== content.rows) await shelves.current.set(table, encodeTable(state)).catch(() => {});
  return state;
}

/** Leaves out a table of one row that was never written. The snapshot's keys reveal any that has vanished. */
export async function loadTables(shelves: Shelves, names: TableName[], snapshotKeys: readonly string[]) {
  const known = [...shelves.currentKeys, ...snapshotKeys];
  const loads = names.map(async (table) => {
    const content = await readMending(shelves, table, known.includes(table));
    const state = toState(
      table,
      isPaged(table) ? await withItsPages(shelves, table, content, known) : content,
    );
    return state ? [[table, state] as const] : [];
  });
  // A repair still under way must not run into the next attempt.
  await Promise.allSettled(loads);
  return Object.fromEntries((await Promise.all(loads)).flat()) as Partial<RootState>;
}

/** Sealed pages come from storage and the rest from memory, so changes not yet saved are included. */
export async function readWholeTables(shelves: Shelves, state: RootState): Promise<TableRows> {
  const whole: Record<string, object[]> = {};
  for (const table of learnerTables) {
    const { rows, sealed } = toContent(table, state[table]);
    const parts: object[][] = [];
    for (const key of pageKeys(table, sealed?.pages ?? 0))
      parts.push((await readMending(shelves, key, true)).rows);
    whole[table] = [...parts, rows].flat();
  }
  return whole;
}
