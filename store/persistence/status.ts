import type { TableName } from "@/store/tables";

/** What keeps the app from opening. Nothing is written while one lasts. */
export type BlockingFault = "otherTab" | "unreadable" | "newer" | "noRoomToRepair" | "resetUnfinished";

export class StorageFault extends Error {
  constructor(readonly fault: BlockingFault) {
    super(fault);
  }
}

export interface Damage {
  tables: TableName[];
  /** When the snapshot that could mend them was taken, if there is one. */
  snapshotAt: number | null;
}

export interface StorageStatus {
  phase: "loading" | "ready" | BlockingFault;
  /** A write has failed, and waits to be tried again. */
  unsaved: boolean;
  damage: Damage | null;
  /** What last replaced the data, if what it replaced is still kept. */
  keptBy: "restore" | "undo" | null;
}

/** Kept apart from the tables, which hold only what is stored. */
export function createStatus() {
  let status: StorageStatus = { phase: "loading", unsaved: false, damage: null, keptBy: null };
  const listeners = new Set<() => void>();
  return {
    get: () => status,
    update(change: Partial<StorageStatus>) {
      status = { ...status, ...change };
      listeners.forEach((listener) => listener());
    },
    subscribe(listener: () => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
