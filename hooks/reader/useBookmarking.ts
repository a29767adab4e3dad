import { useRef } from "react";

import { MAX_BOOKMARKS } from "@/constants/limits";
import { bookmarkStrings } from "@/constants/strings/bookmarks";
import { useServices } from "@/contexts/ServicesContext";
import { useFormat } from "@/hooks/useFormat";
import { useAppStore } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { useToast } from "@/hooks/useToast";
import { haptics } from "@/services/haptics";
import {
  bookmarkAdded,
  bookmarkPutBack,
  bookmarkRemoved,
  selectBookmarkAt,
  selectBookmarksFull,
} from "@/store/bookmarks";
import type { Bookmark } from "@/types/learner";
import type { AyahPlace } from "@/types/quran";
import { formatPlace, sameAyah } from "@/utils/quran/places";

/** Adds and removes bookmarks, and tells the learner what happened. */
export function useBookmarking() {
  const t = useStrings(bookmarkStrings);
  const format = useFormat();
  const toast = useToast();
  const store = useAppStore();
  const { clock } = useServices();
  // Added again, as by a double tap, it keeps its note.
  const lastRemoved = useRef<Bookmark>(undefined);

  function add(place: AyahPlace) {
    if (selectBookmarksFull(store.getState())) return toast.show(t.full(format.number(MAX_BOOKMARKS)));
    const removed = lastRemoved.current;
    store.dispatch(
      removed && sameAyah(removed, place) ? bookmarkPutBack(removed) : bookmarkAdded(place, clock.now()),
    );
    haptics.confirm();
    toast.show(t.added(formatPlace(place)));
  }

  function remove(bookmark: Bookmark) {
    lastRemoved.current = bookmark;
    store.dispatch(bookmarkRemoved(bookmark));
    haptics.select();
    toast.showUndo(t.removed, () => store.dispatch(bookmarkPutBack(bookmark)));
  }

  function toggle(place: AyahPlace) {
    const bookmark = selectBookmarkAt(store.getState(), place);
    if (bookmark) remove(bookmark);
    else add(place);
  }

  return { add, remove, toggle };
}
