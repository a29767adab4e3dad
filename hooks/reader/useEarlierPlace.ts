import { useEffect, useEffectEvent, useState } from "react";

import { useAppStore } from "@/hooks/useStore";
import { selectReaderPositions } from "@/store/positions";
import type { AyahPlace } from "@/types/quran";

import { useReadingRecord } from "./useReadingRecord";

/**
 * Stores the place that the Reader opens at. A glance at the top of a surah that is partly read keeps
 * the place reached before, which is returned.
 */
export function useEarlierPlace(opening: AyahPlace, isGlance: boolean): AyahPlace | undefined {
  const store = useAppStore();
  const { keepPlace } = useReadingRecord(opening.surah);
  const [earlier] = useState(() =>
    selectReaderPositions(store.getState()).find(
      ({ surah, ayah }) => isGlance && surah === opening.surah && ayah > 1,
    ),
  );
  const onOpened = useEffectEvent(() => keepPlace(earlier?.ayah ?? opening.ayah));
  useEffect(() => onOpened(), []);
  return earlier;
}
