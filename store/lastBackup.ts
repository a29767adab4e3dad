import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import type { LastBackup } from "@/types/learner";
import { toInstant } from "@/utils/localDate";

export const lastBackupSlice = createSlice({
  name: "lastBackup",
  initialState: { savedAt: null } as LastBackup,
  reducers: {
    backupSaved: (_, { payload: now }: PayloadAction<number>) => ({ savedAt: toInstant(now) }),
  },
  selectors: { selectLastBackupTime: ({ savedAt }) => savedAt },
});

export const { backupSaved } = lastBackupSlice.actions;
export const { selectLastBackupTime } = lastBackupSlice.selectors;
