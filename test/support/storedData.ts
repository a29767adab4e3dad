import { keysUnder } from "@/services/storage/keyValueStore";
import { countPages, pageKeys, storedEntries, tableOfKey } from "@/store/persistence/pages";
import { PREFIXES, SHELF_B_MARKER } from "@/store/persistence/shelves";
import { checkRow, type RowOf, rulesOf } from "@/store/persistence/tableRows";
import type { TableName, tables } from "@/store/tables";

/** Lists of rows; for a table of one row, such as preferences, the fields that differ from its defaults. */
export type GivenTables = {
  [Table in TableName]?: (typeof tables)[Table]["kind"] extends "single"
    ? Partial<RowOf<Table>> | RowOf<Table>[]
    : RowOf<Table>[];
};

const prefixOf = (table: TableName, shelf: "a" | "b") =>
  PREFIXES[rulesOf(table).deviceOnly ? "device" : shelf];

/** Where a table or a page is stored on a device that was never restored. */
export const storageKey = (key: string) => prefixOf(tableOfKey(key), "a") + key;

function rowsFor(table: TableName, given: object) {
  const rows = Array.isArray(given) ? given : [{ ...rulesOf(table).slice.getInitialState(), ...given }];
  const invalid = rows.find((row) => !checkRow(table, row));
  if (invalid) throw new Error(`Not a valid row of ${table}: ${JSON.stringify(invalid)}`);
  return rows;
}

/** The keys and texts that the app would have stored for these tables. */
export function storedEntriesFor(given: GivenTables): [string, string][] {
  const whole = Object.entries(given).map(([table, rows]) => [table, rowsFor(table as TableName, rows)]);
  return Array.from(storedEntries(Object.fromEntries(whole)), ([key, text]) => [storageKey(key), text]);
}

/** The keys, among these, that hold a table's rows, the oldest page first. */
export function keysOfTable(table: TableName, keys: string[]) {
  const prefix = prefixOf(table, keys.includes(SHELF_B_MARKER) ? "b" : "a");
  const onShelf = keysUnder(keys, prefix);
  return [...pageKeys(table, countPages(table, onShelf)), table]
    .filter((key) => onShelf.includes(key))
    .map((key) => prefix + key);
}

export const rowsInTexts = <Table extends TableName>(texts: string[]): RowOf<Table>[] =>
  texts.flatMap((text) => JSON.parse(text).rows);

interface InMemory {
  keyValues: { values: Map<string, string> };
}

/** A table's rows as a stand-in storage holds them now, sealed pages included. */
export function storedRows<Table extends TableName>({ keyValues: { values } }: InMemory, table: Table) {
  return rowsInTexts<Table>(keysOfTable(table, Array.from(values.keys())).map((key) => values.get(key)!));
}

/** Changes the text of a table or page behind the app's back, and returns the new text. */
export function rewriteStored(
  { keyValues: { values } }: InMemory,
  key: string,
  change: (text: string) => string,
) {
  const text = change(values.get(storageKey(key))!);
  values.set(storageKey(key), text);
  return text;
}
