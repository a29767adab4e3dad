import { createSelector } from "@reduxjs/toolkit";

import { useAppSelector } from "@/hooks/useStore";
import { selectBookmarks } from "@/store/bookmarks";
import type { AyahPlace } from "@/types/quran";
import { toAyahIndex } from "@/utils/quran/places";

// Every row asks at every change of the store, and there may be a thousand bookmarks.
const selectBookmarkedAyahs = createSelector(
  [selectBookmarks],
  (bookmarks) => new Set(bookmarks.map(toAyahIndex)),
);

export const useIsBookmarked = (place: AyahPlace) =>
  useAppSelector((state) => selectBookmarkedAyahs(state).has(toAyahIndex(place)));
