import { freeze, original } from "@reduxjs/toolkit";

import type { LocalDate } from "@/utils/localDate";

/** Sums for each day. What each position in the list counts is up to the table. */
export type DayTallies = Record<LocalDate, number[]>;

/** A table that grows without end: its newest rows, and a summary of those sealed into pages. */
export interface PagedTable<Row> {
  rows: Row[];
  sealed: { pages: number; days: DayTallies };
}

export const emptyPagedTable = <Row>(): PagedTable<Row> => ({ rows: [], sealed: { pages: 0, days: {} } });

/** For a reducer: the table with other rows. Frozen, so that Immer walks neither them nor years of sums. */
export function withRows<Row>(draft: PagedTable<Row>, change: (rows: Row[]) => Row[]): PagedTable<Row> {
  const { rows, sealed } = original<object>(draft) as PagedTable<Row>;
  return freeze({ rows: change(rows), sealed });
}

export function addToTallies<Row extends { localDate: LocalDate }>(
  tallies: DayTallies,
  rows: readonly Row[],
  tallyOf: (row: Row) => number[],
): DayTallies {
  const days = { ...tallies };
  for (const row of rows) {
    const before = days[row.localDate];
    days[row.localDate] = tallyOf(row).map((amount, index) => amount + (before?.[index] ?? 0));
  }
  return days;
}
