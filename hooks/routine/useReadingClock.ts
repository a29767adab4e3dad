import { useFocusEffect } from "expo-router";
import { useCallback, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { useOnLeaveApp } from "@/hooks/useOnLeaveApp";
import { useStayAwake } from "@/hooks/useStayAwake";
import { IDLE_STOPWATCH, readStopwatch, startStopwatch, stopStopwatch } from "@/utils/session/stopwatch";

/** Active time since mounting. It stops when the screen or the app is left, and never resumes by itself. */
export function useReadingClock() {
  const { clock } = useServices();
  const [startedAt] = useState(() => clock.now());
  const [watch, setWatch] = useState(() => startStopwatch(IDLE_STOPWATCH, clock.monotonic()));
  const isRunning = watch.runningSince !== null;

  const pause = useCallback(() => {
    const now = clock.monotonic();
    setWatch((running) => stopStopwatch(running, now));
  }, [clock]);

  useOnLeaveApp(pause);
  useFocusEffect(useCallback(() => pause, [pause]));
  useStayAwake(isRunning);

  return {
    isRunning,
    pause,
    resume: () => setWatch(startStopwatch(watch, clock.monotonic())),
    read: () => ({ startedAt, ms: Math.round(readStopwatch(watch, clock.monotonic())) }),
  };
}
