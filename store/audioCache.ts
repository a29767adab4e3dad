import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { plainRows } from "@/store/rows";
import type { AudioCacheEntry } from "@/types/learner";

function without(entries: AudioCacheEntry[], filePaths: string[]) {
  const dropped = new Set(filePaths);
  const kept = entries.filter(({ filePath }) => !dropped.has(filePath));
  return kept.length < entries.length ? kept : entries;
}

export const audioCacheSlice = createSlice({
  name: "audioCache",
  initialState: [] as AudioCacheEntry[],
  reducers: {
    audioEntriesStored(entries, { payload }: PayloadAction<AudioCacheEntry[]>) {
      if (payload.length === 0) return;
      const filePaths = payload.map(({ filePath }) => filePath);
      return [...without(plainRows(entries), filePaths), ...payload];
    },
    audioEntriesRemoved: (entries, { payload: filePaths }: PayloadAction<string[]>) =>
      without(plainRows(entries), filePaths),
  },
  selectors: { selectAudioEntries: (entries) => entries },
});

export const { audioEntriesStored, audioEntriesRemoved } = audioCacheSlice.actions;
export const { selectAudioEntries } = audioCacheSlice.selectors;
