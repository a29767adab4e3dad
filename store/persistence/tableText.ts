import { weakMapMemoize } from "@reduxjs/toolkit";
import * as z from "zod/mini";

import type { TableName } from "@/store/tables";
import { sealedSchema, storedTableSchema } from "@/types/stored";
import { FORMAT_VERSION, migrateRows } from "./migrations";
import { parseJson, salvageFields, salvageObjects } from "./salvage";
import { StorageFault } from "./status";
import { checkRow, rulesOf, type TableContent, uniqueRows } from "./tableRows";

/** Years of daily sums take longer to write out than the rows, and change only when a page is sealed. */
const sealedField = weakMapMemoize((sealed: object) => `,"sealed":${JSON.stringify(sealed)}`);

/** The store's lists are frozen, and a plain copy of one is written out in half the time. */
export const encodeTable = ({ rows, sealed }: TableContent) =>
  `{"version":${FORMAT_VERSION},"rows":${JSON.stringify([...rows])}${sealed ? sealedField(sealed) : ""}}`;

/** For text that does not parse. */
const versionIn = (text: string) => Number(/^\{"version":(\d+)[,}]/.exec(text)?.[1] ?? FORMAT_VERSION);

/** Gives every row that is sound, and whether anything was not. */
export function decodeTable(table: TableName, text: string): TableContent & { damaged: boolean } {
  const stored = z.safeParse(storedTableSchema, parseJson(text)).data;
  const version = stored?.version ?? versionIn(text);
  if (version > FORMAT_VERSION) throw new StorageFault("newer");

  const listed = Array.isArray(stored?.rows) ? stored.rows : undefined;
  const candidates = migrateRows(table, listed ?? salvageObjects(text), version);
  const rows = candidates.map((row) => checkRow(table, row)).filter((row) => row !== undefined);
  const damaged = !listed || rows.length < candidates.length;
  if (rulesOf(table).kind === "single" && rows.length === 0 && candidates.length > 0) {
    rows.push(salvageFields(table, candidates[0]));
  }
  // A ruined summary is no loss: loading builds it again from the pages.
  const sealed = stored?.sealed && z.validate(sealedSchema, stored.sealed) ? stored.sealed : undefined;
  return { rows: uniqueRows(table, rows), sealed, damaged };
}
