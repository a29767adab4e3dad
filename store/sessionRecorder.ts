import type { Clock } from "@/services/clock";
import type { AppStore } from "@/store";
import { ayahsMarkedRead } from "@/store/ayahsRead";
import { positionStored } from "@/store/positions";
import { newRowId } from "@/store/rows";
import { sessionRecorded } from "@/store/sessions";
import type { SessionPlan, SessionResult } from "@/types/practice";
import { toInstant, toLocalDate } from "@/utils/localDate";
import { formatWordPlace } from "@/utils/quran/words";
import { checkpointsPassed } from "@/utils/session/checkpoints";
import { startAfterResult } from "@/utils/session/position";
import { resultOf, sessionFigures } from "@/utils/session/result";
import type { Run } from "@/utils/session/run";
import { formatSource } from "@/utils/session/sourceText";

/** Gives the function that stores one session's progress. Each call writes only the tables that changed. */
export function createSessionRecorder(plan: SessionPlan, clock: Clock, dispatch: AppStore["dispatch"]) {
  const id = newRowId();
  const startAt = toInstant(clock.now());
  const localDate = toLocalDate(clock.now());
  const stored = { figures: "", place: "", ayahsRead: 0, checkpoints: 0 };

  function storeSession(result: SessionResult, running: boolean) {
    const checkpoints = checkpointsPassed(result.elapsedMs);
    if (!result.recorded || (running && checkpoints === stored.checkpoints)) return;
    const figures = sessionFigures(result);
    if (JSON.stringify(figures) === stored.figures) return;
    Object.assign(stored, { checkpoints, figures: JSON.stringify(figures) });
    dispatch(sessionRecorded({ id, ...figures, endAt: toInstant(clock.now()), localDate }));
  }

  function storePosition(result: SessionResult) {
    const next = startAfterResult(result);
    if (!next || formatWordPlace(next.from) === stored.place) return;
    stored.place = formatWordPlace(next.from);
    const mode = plan.isDaily ? "daily" : plan.mode;
    dispatch(positionStored({ mode, ...next.from, source: formatSource(next.source) }, clock.now()));
  }

  function storeAyahsRead({ ayahsRead }: Run) {
    if (ayahsRead.length === stored.ayahsRead) return;
    dispatch(ayahsMarkedRead(ayahsRead.slice(stored.ayahsRead), clock.now()));
    stored.ayahsRead = ayahsRead.length;
  }

  return (run: Run): SessionResult => {
    const result = resultOf(run, plan, startAt, clock.monotonic());
    storeSession(result, run.status === "running");
    storePosition(result);
    storeAyahsRead(run);
    return result;
  };
}
