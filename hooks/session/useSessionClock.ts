import { useEffect, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import type { SessionRunner } from "@/services/sessionRunner";
import { turnMs } from "@/utils/session/pace";
import { elapsedMs, msToNextWord, shareDone, timeLeftMs, type Run } from "@/utils/session/run";

import { useRun } from "./useSession";

const SECOND_MS = 1000;
const CLEARANCE_MS = 50;

/** To the next whole second, or a little later where that would hold up the drawing of a word. */
function msToReading(run: Run, now: number) {
  const toSecond = Math.ceil(SECOND_MS - (elapsedMs(run, now) % SECOND_MS));
  const phase = (toSecond - msToNextWord(run, now) + CLEARANCE_MS) % turnMs(run.settings.wpm);
  return phase >= 0 && phase < 2 * CLEARANCE_MS ? toSecond + 2 * CLEARANCE_MS - phase : toSecond;
}

const readingOf = (run: Run, now: number) => ({ leftMs: timeLeftMs(run, now), share: shareDone(run, now) });

/** The time left and the share done. They follow the seconds and not the words, so a turn redraws neither. */
export function useSessionClock(runner: SessionRunner) {
  const { clock } = useServices();
  const stillRun = useRun(runner, (run) => (run.status === "running" ? null : run));
  const [reading, setReading] = useState(() => readingOf(runner.getRun(), clock.monotonic()));

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function read() {
      const [run, now] = [runner.getRun(), clock.monotonic()];
      setReading(readingOf(run, now));
      if (!stillRun) timer = setTimeout(read, msToReading(run, now));
    }
    read();
    return () => clearTimeout(timer);
  }, [runner, clock, stillRun]);

  return reading;
}
