import * as z from "zod/mini";

import { MAX_BACKUP_MEGABYTES } from "@/constants/limits";
import type { ChosenFile } from "@/services/storage/backupFiles";
import type { TableName } from "@/store/tables";
import type { QuranText } from "@/types/quran";
import { backupBodySchema, backupHeaderSchema } from "@/types/stored";
import { toInstant } from "@/utils/localDate";
import { FORMAT_VERSION, migrateRows } from "./migrations";
import { parseJson } from "./salvage";
import { checkRow, learnerTables, rulesOf, type TableRows, uniqueRows } from "./tableRows";

export interface Backup {
  savedAt: string;
  tables: TableRows;
}

export type Refusal =
  | { cause: "oversized" | "empty" | "cutOff" | "foreign" | "newer" | "incomplete" }
  | { cause: "badRow"; table: TableName; row: number }
  | { cause: "tooMany"; table: TableName; limit: number };

export const encodeBackup = (tables: TableRows, now: number) =>
  JSON.stringify({ app: "mahir", version: FORMAT_VERSION, savedAt: toInstant(now), tables });

/** Unlike stored data, a file is taken whole or refused: the learner may have a better copy of it. */
export async function readBackup(file: ChosenFile): Promise<Backup | Refusal> {
  if (file.bytes > MAX_BACKUP_MEGABYTES * 2 ** 20) return { cause: "oversized" };
  // Trimming also drops a byte-order mark.
  const text = (await file.text()).trim();
  if (!text) return { cause: "empty" };

  const json = parseJson(text);
  if (json === undefined) return { cause: /"app"\s*:\s*"mahir"/.test(text) ? "cutOff" : "foreign" };
  const header = z.safeParse(backupHeaderSchema, json).data;
  if (!header) return { cause: "foreign" };
  if (header.version > FORMAT_VERSION) return { cause: "newer" };
  const body = z.safeParse(backupBodySchema, json).data;
  if (!body) return { cause: "incomplete" };

  const tables: Record<string, object[]> = {};
  for (const table of learnerTables) {
    // Only an older file may lack a table.
    if (!body.tables[table] && header.version === FORMAT_VERSION) return { cause: "incomplete" };
    const rows = migrateRows(table, body.tables[table] ?? [], header.version).map((row) =>
      checkRow(table, row),
    );
    if (!rows.every((row) => row !== undefined))
      return { cause: "badRow", table, row: rows.indexOf(undefined) + 1 };
    tables[table] = uniqueRows(table, rows);
    const { limit } = rulesOf(table);
    if (limit && tables[table].length > limit) return { cause: "tooMany", table, limit };
  }
  return { savedAt: body.savedAt, tables };
}

/** An editor can reorder marks or garble Arabic, so a saved word's text comes from the Quran, not the file. */
export function withTrueWords(tables: TableRows, text: QuranText): TableRows {
  const savedWords = tables.savedWords?.map((word) => ({ ...word, wordText: text.word(word) }));
  const textOf = new Map(savedWords?.map(({ id, wordText }) => [id, wordText]));
  const reviewEvents = tables.reviewEvents?.map((event) => ({
    ...event,
    wordText: textOf.get(event.savedWordId) ?? event.wordText,
  }));
  return { ...tables, savedWords, reviewEvents };
}
