import { useEffect, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import type { SessionRunner } from "@/services/sessionRunner";
import { elapsedMs, shareDone, timeLeftMs, type Run } from "@/utils/session/run";

import { useRun } from "./useSession";

const SECOND_MS = 1000;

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
      if (!stillRun) timer = setTimeout(read, Math.ceil(SECOND_MS - (elapsedMs(run, now) % SECOND_MS)));
    }
    read();
    return () => clearTimeout(timer);
  }, [runner, clock, stillRun]);

  return reading;
}
