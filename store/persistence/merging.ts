import type { TableName } from "@/store/tables";
import { rulesOf } from "./tableRows";

/** Mending gave each ruined field its default, so only a field at its default may need the snapshot's. */
function mergeFields(table: TableName, earlier: object, survivor: object) {
  const defaults = new Map(Object.entries(rulesOf(table).slice.getInitialState()));
  const chosen = Object.entries(survivor).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(defaults.get(field)),
  );
  return { ...earlier, ...Object.fromEntries(chosen) };
}

/** Joins a snapshot's rows to those that survived damage, which are newer and win. */
export function mergeRows(table: TableName, earlier: object[], survivors: object[]): object[] {
  const { kind, keyOf, limit = Infinity, arrange } = rulesOf(table);
  if (kind === "single" && earlier[0] && survivors[0]) return [mergeFields(table, earlier[0], survivors[0])];

  const surviving = new Set(survivors.map(keyOf));
  const lost = earlier.map(keyOf).filter((key) => !surviving.has(key));
  const merged = new Map([...earlier, ...survivors].map((row) => [keyOf(row), row]));
  // A table over its limit would make backups that are refused.
  for (const key of lost.slice(limit - survivors.length)) merged.delete(key);
  const rows = Array.from(merged.values());
  return arrange?.(rows) ?? rows;
}
