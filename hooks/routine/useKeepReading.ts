import { useServices } from "@/contexts/ServicesContext";
import { useAppDispatch } from "@/hooks/useStore";
import { newRowId } from "@/store/rows";
import { sessionRecorded } from "@/store/sessions";
import { toInstant, toLocalDate } from "@/utils/localDate";
import { wordCountIn } from "@/utils/quran/words";
import { doubtAboutTime, readingRate, type TimedPassage } from "@/utils/routine/selfTimed";
import { sourceRef } from "@/utils/session/sourceText";

/** Stores a self-timed reading as a Session, or answers why its time cannot be true. */
export function useKeepReading() {
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  return ({ passage, startedAt, ms }: TimedPassage) => {
    const words = wordCountIn(passage);
    const doubt = doubtAboutTime(words, ms);
    if (doubt) return doubt;
    dispatch(
      sessionRecorded({
        id: newRowId(),
        mode: "selfTimed",
        startAt: toInstant(startedAt),
        endAt: toInstant(clock.now()),
        localDate: toLocalDate(startedAt),
        wpm: readingRate(words, ms),
        tashkeel: 1,
        wordsShown: words,
        sourceType: "passage",
        sourceRef: sourceRef({ type: "passage", span: passage }),
        activeMs: ms,
        audioLed: false,
      }),
    );
    return undefined;
  };
}
