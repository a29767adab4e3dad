import type { TableName } from "@/store/tables";
import { checkRow, rulesOf } from "./tableRows";

export function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

const LONGEST_ROW = 2_000;

/**
 * The objects that are still whole in damaged JSON. Each is tried on its own, not by counting quotes
 * and braces, so that one ruined character costs one row and not all those after it.
 */
export function salvageObjects(text: string): unknown[] {
  const found: unknown[] = [];
  for (let start = text.indexOf('{"', 1); start >= 0; start = text.indexOf('{"', start + 1)) {
    const stretch = text.slice(start, start + LONGEST_ROW);
    let object: unknown;
    for (let end = stretch.indexOf("}"); end >= 0 && !object; end = stretch.indexOf("}", end + 1)) {
      object = parseJson(stretch.slice(0, end + 1));
    }
    if (object) found.push(object);
  }
  return found;
}

/** For a table of one row: its sound fields over the defaults, so that one bad setting spares the rest. */
export const salvageFields = (table: TableName, row: unknown): object =>
  Object.entries(Object(row)).reduce(
    (kept, [field, value]) => checkRow(table, { ...kept, [field]: value }) ?? kept,
    rulesOf(table).slice.getInitialState(),
  );
