import { useState } from "react";

import { REREAD_ROUNDS } from "@/constants/routine";
import { DOUBLE_TAP_MS } from "@/constants/touch";
import { useServices } from "@/contexts/ServicesContext";
import { useAppDispatch } from "@/hooks/useStore";
import { firstReadingTimed } from "@/store/readingWeeks";
import { routineChanged } from "@/store/routine";
import type { WordPlace } from "@/types/quran";
import { toLocalDate } from "@/utils/localDate";
import { toWordOffset, wordCountIn } from "@/utils/quran/words";
import { ayahAfter } from "@/utils/routine/passages";
import type { TimeDoubt, TimedPassage } from "@/utils/routine/selfTimed";

import { useKeepReading } from "./useKeepReading";

/** Three readings of one passage, the first already under way. Each is stored as it ends. */
export function useRereading() {
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const keep = useKeepReading();
  const [isReading, setIsReading] = useState(true);
  const [times, setTimes] = useState<number[]>([]);
  const [doubt, setDoubt] = useState<TimeDoubt>();
  const [tapped, setTapped] = useState<WordPlace[]>([]);
  const [finishedAt, setFinishedAt] = useState(-Infinity);

  function finish(reading: TimedPassage) {
    const { passage, startedAt, ms } = reading;
    const refusal = keep(reading);
    setIsReading(false);
    setFinishedAt(clock.monotonic());
    setDoubt(refusal);
    if (refusal) return;
    setTimes([...times, ms]);
    if (times.length > 0) return;
    dispatch(firstReadingTimed({ date: toLocalDate(startedAt), words: wordCountIn(passage), ms }));
    dispatch(routineChanged({ rereadPlace: ayahAfter(passage.last) }));
  }

  function toggleWord(place: WordPlace) {
    setTapped((words) => {
      const others = words.filter((word) => toWordOffset(word) !== toWordOffset(place));
      return others.length < words.length ? others : [...words, place];
    });
  }

  return {
    isReading,
    setIsReading,
    isOver: times.length >= REREAD_ROUNDS,
    times,
    doubt,
    tapped,
    toggleWord,
    finish,
    /** The next button takes the place of the one that ends a reading, so a double tap would press both. */
    isDoubleTap: () => clock.monotonic() - finishedAt < DOUBLE_TAP_MS,
  };
}
