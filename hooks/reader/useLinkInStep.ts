import { router, useIsFocused } from "expo-router";
import { useEffect, useRef } from "react";

import { useAppStore } from "@/hooks/useStore";

import type { ListKeeper } from "./usePlaceKeeper";

/** A change of link redraws the navigator, so it waits for a pause in the scrolling. */
const PAUSE_MS = 700;

/** Follows a link to another ayah of this surah, and keeps the link at the place, so that a reload finds it. */
export function useLinkInStep(keeper: ListKeeper, linkedAyah: number) {
  const store = useAppStore();
  const isFocused = useIsFocused();
  const agreed = useRef(linkedAyah);

  useEffect(() => {
    if (linkedAyah !== agreed.current) keeper.jumpTo(linkedAyah);
    agreed.current = linkedAyah;
  }, [keeper, linkedAyah]);

  useEffect(() => {
    if (!isFocused) return undefined;
    let timer: ReturnType<typeof setTimeout>;
    function updateLink() {
      if (keeper.currentAyah() === agreed.current) return;
      agreed.current = keeper.currentAyah();
      router.setParams({ ayah: String(agreed.current) });
    }
    const unsubscribe = store.subscribe(() => {
      clearTimeout(timer);
      timer = setTimeout(updateLink, PAUSE_MS);
    });
    return () => {
      unsubscribe();
      clearTimeout(timer);
    };
  }, [isFocused, keeper, store]);
}
