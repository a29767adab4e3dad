import type { Reducer } from "@reduxjs/toolkit";
import type { ZodMiniType } from "zod/mini";

import type { PagedTable } from "@/store/pagedTable";

interface CommonRules<State, Row> {
  slice: { reducer: Reducer<State>; getInitialState(): State };
  /** A function, so that a launch with nothing stored never loads zod. */
  schema(): ZodMiniType<Row>;
  /** What a schema cannot know: whether the row's place exists. */
  isInQuran?(row: NoInfer<Row>): boolean;
  /** The table describes this device, so backups and snapshots leave it alone. */
  deviceOnly?: true;
}

interface ListRules<Row> extends CommonRules<Row[], Row> {
  /** Rows with the same key are the same row. */
  keyOf(row: NoInfer<Row>): string | number;
  /** The most rows that a backup or a recovery may bring. */
  limit?: number;
  /** Puts recovered rows in order, for a table whose order has a meaning. */
  arrange?(rows: NoInfer<Row>[]): NoInfer<Row>[];
}

interface PagedRules<Row> extends CommonRules<PagedTable<Row>, Row> {
  /** What a row adds to its day's sums. */
  tallyOf(row: Row): number[];
}

/** A table of one row, which is its state. */
export const singleRow = <Row>(rules: CommonRules<Row, Row>) => ({
  kind: "single" as const,
  keyOf: () => "only",
  ...rules,
});

export const listOfRows = <Row>(rules: ListRules<Row>) => ({ kind: "list" as const, ...rules });

export const pagedRows = <Row extends { id: string; localDate: string }>(rules: PagedRules<Row>) => ({
  kind: "paged" as const,
  keyOf: (row: Row) => row.id,
  ...rules,
});
