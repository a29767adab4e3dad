import { useEffect, useEffectEvent } from "react";

import { useAppSelector } from "@/hooks/useStore";
import { selectReaderPositions } from "@/store/positions";
import type { AyahPlace } from "@/types/quran";

import type { ListKeeper } from "./usePlaceKeeper";
import { useReadingRecord } from "./useReadingRecord";

/**
 * Stores the place that the Reader opens at. A place reached before in that surah stays stored, and is
 * returned, until the learner moves; an ayah named by the link is then only a glance, for Home's Continue.
 */
export function useEarlierPlace(keeper: ListKeeper, opening: AyahPlace, isAyahNamed: boolean) {
  const { keepPlace, keepGlance } = useReadingRecord(opening.surah);
  // The keeper stores each move, so this is read again whenever its ayah changes.
  const earlier = useAppSelector((state) =>
    selectReaderPositions(state).find(
      ({ surah, ayah }) => surah === opening.surah && ayah > 1 && ayah !== keeper.currentAyah(),
    ),
  );
  const onOpened = useEffectEvent(() => {
    keepPlace((earlier ?? opening).ayah);
    if (earlier && isAyahNamed) keepGlance(opening.ayah);
  });
  useEffect(() => onOpened(), []);
  return earlier;
}
