import * as z from "zod/mini";

import type { PagedTable } from "@/store/pagedTable";
import { type RootState, type TableName, tableNames, tables } from "@/store/tables";

/** A table's rules as storage sees them, with the type of its rows forgotten. */
interface AnyRules {
  kind: "single" | "list" | "paged";
  slice: { getInitialState(): object };
  deviceOnly?: true;
  limit?: number;
  schema(): z.ZodMiniType<object>;
  keyOf(row: object): string | number;
  isInQuran?(row: object): boolean;
  arrange?(rows: object[]): object[];
}

export const rulesOf = (table: TableName): AnyRules => tables[table];

/** The tables that move with the learner to another phone. */
export const learnerTables = tableNames.filter((table) => !rulesOf(table).deviceOnly);

export type RowOf<Table extends TableName> = z.infer<ReturnType<(typeof tables)[Table]["schema"]>>;

/** Whole tables as plain lists, sealed pages included. */
export type TableRows = { [Table in TableName]?: RowOf<Table>[] };

export interface TableContent {
  rows: object[];
  sealed?: PagedTable<object>["sealed"];
}

export function toContent(table: TableName, state: RootState[TableName]): TableContent {
  const { kind } = rulesOf(table);
  if (kind === "paged") return state as PagedTable<object>;
  return { rows: kind === "list" ? (state as object[]) : [state] };
}

/** Undefined for a table of one row that has none. */
export function toState(table: TableName, content: TableContent): object | undefined {
  const { kind } = rulesOf(table);
  if (kind === "paged") return content;
  return kind === "list" ? content.rows : content.rows[0];
}

/** Compiled, a schema checks the 15,000 rows of a ten-year launch in well under half the time. */
const compiledSchemas: Partial<Record<TableName, z.ZodMiniType<object>>> = {};

/** The row without unknown fields, or undefined when it breaks its table's rules. */
export function checkRow(table: TableName, candidate: unknown): object | undefined {
  const rules = rulesOf(table);
  const schema = (compiledSchemas[table] ??= z.compile(rules.schema()));
  const row = z.safeParse(schema, candidate).data;
  return row && (rules.isInQuran?.(row) ?? true) ? row : undefined;
}

/** Of rows found twice, the first is kept. */
export function uniqueRows(table: TableName, rows: object[]): object[] {
  const rules = rulesOf(table);
  const seen = new Set<string | number>();
  return rows.filter((row) => {
    const key = rules.keyOf(row);
    return !seen.has(key) && seen.add(key);
  });
}
