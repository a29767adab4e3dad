import type { TableName } from "@/store/tables";

/** How one row of each changed table becomes a row of the next version. */
export type Migration = Partial<Record<TableName, (row: Record<string, unknown>) => object>>;

/** Keyed by the version that a step leads to, so the first will be 2. A released step never changes. */
const migrations: Record<number, Migration> = {};

export const FORMAT_VERSION = 1 + Object.keys(migrations).length;

/** Stored tables, sealed pages, snapshots and backup files all pass through here. */
export function migrateRows(
  table: TableName,
  rows: unknown[],
  version: number,
  steps = migrations,
): unknown[] {
  const next = steps[version + 1];
  if (!next) return rows;
  const change = next[table];
  return migrateRows(table, change ? rows.map((row) => change(Object(row))) : rows, version + 1, steps);
}
