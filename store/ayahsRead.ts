import { createSlice, freeze, type PayloadAction } from "@reduxjs/toolkit";

import { newKhatamBegun } from "@/store/khatams";
import { plainRows } from "@/store/rows";
import type { AyahRead } from "@/types/learner";
import type { AyahPlace } from "@/types/quran";
import { toInstant } from "@/utils/localDate";
import { toAyahIndex } from "@/utils/quran/places";

export const ayahsReadSlice = createSlice({
  name: "ayahsRead",
  initialState: [] as AyahRead[],
  reducers: {
    ayahsMarkedRead: {
      prepare: (places: readonly AyahPlace[], now: number) => ({
        payload: places.map(({ surah, ayah }) => ({ surah, ayah, firstReadAt: toInstant(now) })),
      }),
      reducer(draft, { payload }: PayloadAction<AyahRead[]>) {
        const rows = plainRows(draft);
        const unread = new Map(payload.map((row) => [toAyahIndex(row), row]));
        rows.forEach((row) => unread.delete(toAyahIndex(row)));
        return unread.size > 0 ? freeze([...rows, ...unread.values()]) : rows;
      },
    },
    surahMarkedUnread: (rows, { payload }: PayloadAction<number>) =>
      plainRows(rows).filter(({ surah }) => surah !== payload),
  },
  extraReducers: (builder) => builder.addCase(newKhatamBegun, () => []),
  selectors: { selectAyahsRead: (rows) => rows },
});

export const { ayahsMarkedRead, surahMarkedUnread } = ayahsReadSlice.actions;
export const { selectAyahsRead } = ayahsReadSlice.selectors;
