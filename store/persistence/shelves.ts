import { keysUnder, type KeyValueStore, removeKeys, within } from "@/services/storage/keyValueStore";
import { storedEntries } from "./pages";
import type { StorageStatus } from "./status";
import type { TableRows } from "./tableRows";

/**
 * The learner's tables stand on one of two shelves. A restore fills the other and then switches with a
 * single write, which makes it all or nothing and leaves the old data in place for an undo.
 */
export const PREFIXES = { a: "mahir:a:", b: "mahir:b:", device: "mahir:device:", aside: "mahir:aside:" };

// Markers count by being there, whatever they hold, so that damage to their text cannot mislead.
export const SHELF_B_MARKER = "mahir:use-b";
export const RESET_MARKER = "mahir:resetting";
const KEPT_MARKER = "kept";

export type Shelves = ReturnType<typeof findShelves>;

export function findShelves(keyValues: KeyValueStore, allKeys: readonly string[]) {
  const usesB = allKeys.includes(SHELF_B_MARKER);
  const [currentPrefix, sparePrefix] = usesB ? [PREFIXES.b, PREFIXES.a] : [PREFIXES.a, PREFIXES.b];
  const current = within(keyValues, currentPrefix);
  const spare = within(keyValues, sparePrefix);

  /** iOS applies a failed write in memory and stores it with the next one, so a failure is taken back. */
  async function setMarker(key: string, isSet: boolean) {
    const write = (on: boolean) => (on ? keyValues.set(key, "1") : keyValues.remove([key]));
    try {
      await write(isSet);
    } catch (error) {
      await write(!isSet);
      throw error;
    }
  }

  async function emptySpare() {
    // The marker goes first, so that a half-emptied shelf is never offered.
    await spare.remove([KEPT_MARKER]);
    await removeKeys(spare);
  }

  return {
    current,
    currentKeys: keysUnder(allKeys, currentPrefix),
    device: within(keyValues, PREFIXES.device),
    aside: within(keyValues, PREFIXES.aside),
    emptySpare,
    markForReset: () => setMarker(RESET_MARKER, true),

    async keptBy(): Promise<StorageStatus["keptBy"]> {
      if (!allKeys.includes(sparePrefix + KEPT_MARKER)) return null;
      return (await spare.get(KEPT_MARKER)) === "undo" ? "undo" : "restore";
    },

    async fillSpare(whole: TableRows) {
      await emptySpare();
      try {
        for (const [key, text] of storedEntries(whole)) await spare.set(key, text);
      } catch (error) {
        // The disk is most likely full, and the learner's own writes need the room.
        await emptySpare();
        throw error;
      }
    },

    async switchToSpare(reason: NonNullable<StorageStatus["keptBy"]>) {
      await current.set(KEPT_MARKER, reason);
      await setMarker(SHELF_B_MARKER, !usesB);
    },
  };
}
