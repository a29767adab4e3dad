import type { FlashListRef } from "@shopify/flash-list";
import { useState } from "react";
import { Platform } from "react-native";

import type { AyahPlace } from "@/types/quran";
import { surahAt } from "@/utils/quran/surahs";
import { createPlaceKeeper } from "@/utils/reader/placeKeeper";
import type { Viewport } from "@/utils/reader/viewport";

import { useReadingRecord } from "./useReadingRecord";

type AyahList = FlashListRef<AyahPlace>;

function viewportOf(list: AyahList | null, ayahCount: number): Viewport | undefined {
  const firstRow = list?.getLayout(0);
  // A browser gives a screen under another no height.
  if (!list || !firstRow || list.getWindowSize().height === 0) return undefined;
  return {
    offset: list.getAbsoluteLastScrollOffset(),
    height: list.getWindowSize().height,
    ayahCount,
    rowOf: (ayah) => list.getLayout(ayah - 1) ?? firstRow,
  };
}

function keeperOfList(opening: AyahPlace, record: ReturnType<typeof useReadingRecord>) {
  let list: AyahList | null = null;
  const keeper = createPlaceKeeper(
    {
      ...record,
      view: () => viewportOf(list, surahAt(opening.surah).ayahCount),
      scrollTo: (offset, animated) => list?.scrollToOffset({ offset, animated }),
      // A phone does this natively. In a browser the list does it before it has grown, so near its end too little.
      makeUpForShift(offset) {
        if (Platform.OS === "web") list?.scrollToOffset({ offset, animated: false });
      },
      after(ms, then) {
        const timer = setTimeout(then, ms);
        return () => clearTimeout(timer);
      },
    },
    opening.ayah,
  );
  return { ...keeper, attach: (mounted: AyahList | null) => void (list = mounted) };
}

export type ListKeeper = ReturnType<typeof keeperOfList>;

/** Keeps the learner's place in the list given to `attach`, for one opening of one surah. */
export function usePlaceKeeper(opening: AyahPlace): ListKeeper {
  const record = useReadingRecord(opening.surah);
  const [keeper] = useState(() => keeperOfList(opening, record));
  return keeper;
}
