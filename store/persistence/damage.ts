import { keysUnder, type KeyValueStore, removeKeys, within } from "@/services/storage/keyValueStore";
import { newRowId } from "@/store/rows";
import { tableOfKey } from "./pages";
import type { Shelves } from "./shelves";
import { StorageFault } from "./status";
import { rulesOf, type TableContent } from "./tableRows";
import { decodeTable, encodeTable } from "./tableText";

/** A mark stays until the learner has answered it, so that a relaunch hides no damage. */
const MARK_PREFIX = "damaged:";

export const damagedAmong = (shelfKeys: readonly string[]) => keysUnder(shelfKeys, MARK_PREFIX);

export const clearDamageMarks = (shelf: KeyValueStore) => removeKeys(within(shelf, MARK_PREFIX));

export const shelfFor = (shelves: Shelves, key: string) =>
  rulesOf(tableOfKey(key)).deviceOnly ? shelves.device : shelves.current;

/**
 * Reads a table or a page. Damaged text is copied aside and marked before its sound rows replace it.
 * A key that is known to have been written, and is gone, counts as damaged too.
 */
export async function readMending(shelves: Shelves, key: string, wasWritten: boolean): Promise<TableContent> {
  const shelf = shelfFor(shelves, key);
  const text = await shelf.get(key);
  const { damaged, ...content } =
    text === null ? { rows: [], damaged: wasWritten } : decodeTable(tableOfKey(key), text);
  if (!damaged) return content;
  try {
    if (text) await shelves.aside.set(`${key}:${newRowId()}`, text);
    await shelf.set(MARK_PREFIX + key, "1");
    await shelf.set(key, encodeTable(content));
  } catch {
    throw new StorageFault("noRoomToRepair");
  }
  return content;
}
