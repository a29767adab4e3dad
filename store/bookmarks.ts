import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { MAX_BOOKMARKS, MAX_NOTE_LENGTH } from "@/constants/limits";
import { newRowId, plainRows } from "@/store/rows";
import type { Bookmark } from "@/types/learner";
import type { AyahPlace } from "@/types/quran";
import { toInstant } from "@/utils/localDate";
import { sameAyah } from "@/utils/quran/places";

const withBookmark = (bookmarks: Bookmark[], added: Bookmark) =>
  bookmarks.length >= MAX_BOOKMARKS || bookmarks.some((bookmark) => sameAyah(bookmark, added))
    ? bookmarks
    : [...bookmarks, added];

export const bookmarksSlice = createSlice({
  name: "bookmarks",
  initialState: [] as Bookmark[],
  reducers: {
    bookmarkAdded: {
      prepare: ({ surah, ayah }: AyahPlace, now: number) => ({
        payload: { id: newRowId(), surah, ayah, note: "", createdAt: toInstant(now) },
      }),
      reducer: (bookmarks, { payload }: PayloadAction<Bookmark>) =>
        withBookmark(plainRows(bookmarks), payload),
    },
    bookmarkRemoved: (bookmarks, { payload }: PayloadAction<AyahPlace>) =>
      plainRows(bookmarks).filter((bookmark) => !sameAyah(bookmark, payload)),
    bookmarkPutBack: (bookmarks, { payload }: PayloadAction<Bookmark>) =>
      withBookmark(plainRows(bookmarks), payload),
    bookmarkNoted(bookmarks, { payload }: PayloadAction<AyahPlace & { note: string }>) {
      const note = Array.from(payload.note).slice(0, MAX_NOTE_LENGTH).join("");
      return plainRows(bookmarks).map((bookmark) =>
        sameAyah(bookmark, payload) ? { ...bookmark, note } : bookmark,
      );
    },
  },
  selectors: {
    selectBookmarks: (bookmarks) => bookmarks,
    selectBookmarkAt: (bookmarks, place: AyahPlace) =>
      bookmarks.find((bookmark) => sameAyah(bookmark, place)),
    selectBookmarksFull: (bookmarks) => bookmarks.length >= MAX_BOOKMARKS,
  },
});

export const { bookmarkAdded, bookmarkRemoved, bookmarkPutBack, bookmarkNoted } = bookmarksSlice.actions;
export const { selectBookmarks, selectBookmarkAt, selectBookmarksFull } = bookmarksSlice.selectors;
