import { useEffect, useState } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { watchReturning } from "@/services/appPresence";

/** Timers stand still while a phone sleeps and miss a change of its clock, so no wait is longer than this. */
const LONGEST_WAIT_MS = 30_000;

/**
 * The time as of the last moment that mattered. It moves on when the local day changes, on return to the app,
 * and when the time that `nextChangeAfter` names has come.
 */
export function useNow(nextChangeAfter?: (now: number) => number | null | undefined) {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.now());
  const changeAt = nextChangeAfter?.(now) ?? Infinity;

  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function check() {
      const time = clock.now();
      const isAnotherDay = new Date(time).toDateString() !== new Date(now).toDateString();
      if (time >= changeAt || time < now || isAnotherDay) return setNow(time);
      const midnight = new Date(time).setHours(24, 0, 0, 0);
      timer = setTimeout(check, Math.min(changeAt - time, midnight - time, LONGEST_WAIT_MS));
    }
    check();
    return () => clearTimeout(timer);
  }, [clock, now, changeAt]);

  useEffect(() => watchReturning(() => setNow(clock.now())), [clock]);

  return now;
}
