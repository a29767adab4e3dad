import { Platform } from "react-native";

import { type BackupFiles, browserBackupFiles, phoneBackupFiles } from "./backupFiles";
import { createBrowserStore } from "./browserStore";
import type { KeyValueStore } from "./keyValueStore";
import { phoneStore } from "./phoneStore";
import { snapshotFiles } from "./snapshotFiles";
import { type ClaimData, createTabLock } from "./tabLock";

export interface StorageDevices {
  keyValues: KeyValueStore;
  /** Null in a browser, which has no second place that would outlive the first. */
  snapshots: KeyValueStore | null;
  backupFiles: BackupFiles;
  claim: ClaimData;
}

export const createStorageDevices = (): StorageDevices =>
  Platform.OS === "web"
    ? {
        keyValues: createBrowserStore(),
        snapshots: null,
        backupFiles: browserBackupFiles,
        claim: createTabLock(),
      }
    : {
        keyValues: phoneStore,
        snapshots: snapshotFiles,
        backupFiles: phoneBackupFiles,
        claim: async () => {},
      };
