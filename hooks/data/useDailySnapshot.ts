import { usePathname } from "expo-router";
import { useEffect } from "react";

import { useLearnerData } from "@/contexts/LearnerDataProvider";
import { isAway, watchLeaving } from "@/services/appPresence";

const IDLE_MS = 10_000;

/** Takes the day's snapshot when it can delay nothing: while Home stands still, or as the learner leaves. */
export function useDailySnapshot() {
  const { snapshot } = useLearnerData();
  const isHome = usePathname() === "/";
  useEffect(() => {
    let isResting = false;
    // A failure needs no message: the data itself is safe, and the next idle moment tries again.
    const take = () => snapshot(() => isResting || isAway()).catch(() => {});
    const rest = () => {
      isResting = true;
      void take();
    };
    const timer = isHome ? setTimeout(rest, IDLE_MS) : undefined;
    const stopWatching = watchLeaving(take);
    return () => {
      isResting = false;
      clearTimeout(timer);
      stopWatching();
    };
  }, [isHome, snapshot]);
}
