import { addToTallies, type PagedTable } from "@/store/pagedTable";
import { type RootState, type TableName, tables } from "@/store/tables";
import type { TableContent, TableRows } from "./tableRows";
import { encodeTable } from "./tableText";

// Android cannot read back a value over 2 MB, so a table that grows without end is cut into pages.
const PAGE_ROWS = 1_000;
const SEAL_AT_ROWS = 1_100;

export interface PagedRow {
  id: string;
  localDate: string;
}

export type PagedTableName = {
  [Table in TableName]: RootState[Table] extends PagedTable<PagedRow> ? Table : never;
}[TableName];

export const isPaged = (table: TableName): table is PagedTableName => tables[table].kind === "paged";

export const pageKey = (table: TableName, page: number) => `${table}.${page}`;
export const tableOfKey = (key: string) => key.split(".")[0] as TableName;

export const pageKeys = (table: TableName, count: number) =>
  Array.from({ length: count }, (_, page) => pageKey(table, page));

/** Counts up to the last page among these keys, so that a lost page hides none after it. */
export function countPages(table: TableName, keys: readonly string[]) {
  const pages = keys.filter((key) => key.startsWith(`${table}.`)).map((key) => Number(key.split(".")[1]));
  return Math.max(-1, ...pages) + 1;
}

/** The rows of the next page, once there are enough. */
export const fullPage = ({ rows }: PagedTable<PagedRow>) =>
  rows.length >= SEAL_AT_ROWS ? rows.slice(0, PAGE_ROWS) : undefined;

/** The table once its next page is safely stored. */
export function afterSealing(
  table: PagedTableName,
  { rows, sealed }: PagedTable<PagedRow>,
  page: PagedRow[],
) {
  const rules: { tallyOf(row: PagedRow): number[] } = tables[table];
  const sealedIds = new Set(page.map(({ id }) => id));
  return {
    rows: rows.filter(({ id }) => !sealedIds.has(id)),
    sealed: { pages: sealed.pages + 1, days: addToTallies(sealed.days, page, rules.tallyOf) },
  };
}

function cutIntoPages(table: PagedTableName, rows: PagedRow[]): [string, TableContent][] {
  const rules: { tallyOf(row: PagedRow): number[] } = tables[table];
  const pages = Math.max(0, Math.floor((rows.length - SEAL_AT_ROWS) / PAGE_ROWS) + 1);
  const days = addToTallies({}, rows.slice(0, pages * PAGE_ROWS), rules.tallyOf);
  return [
    ...pageKeys(table, pages).map((key, page): [string, TableContent] => [
      key,
      { rows: rows.slice(page * PAGE_ROWS, (page + 1) * PAGE_ROWS) },
    ]),
    [table, { rows: rows.slice(pages * PAGE_ROWS), sealed: { pages, days } }],
  ];
}

/** The keys and texts that hold these tables, made one at a time to spare memory. */
export function* storedEntries(whole: TableRows): Generator<[key: string, text: string]> {
  for (const [table, rows] of Object.entries(whole) as [TableName, object[]][]) {
    if (!isPaged(table)) yield [table, encodeTable({ rows })];
    else
      for (const [key, content] of cutIntoPages(table, rows as PagedRow[])) yield [key, encodeTable(content)];
  }
}
