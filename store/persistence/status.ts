import type { TableName } from "@/store/tables";
import { createListeners } from "@/utils/listeners";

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
  /** Stored tables are being replaced, so a change made now would be lost. */
  isRewriting: boolean;
  damage: Damage | null;
  /** What last replaced the data, if what it replaced is still kept. */
  keptBy: "restore" | "undo" | null;
}

/** Kept apart from the tables, which hold only what is stored. */
export function createStatus() {
  let status: StorageStatus = {
    phase: "loading",
    unsaved: false,
    isRewriting: false,
    damage: null,
    keptBy: null,
  };
  const { notify, subscribe } = createListeners();
  return {
    get: () => status,
    update(change: Partial<StorageStatus>) {
      status = { ...status, ...change };
      notify();
    },
    subscribe,
  };
}
