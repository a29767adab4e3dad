import { usePathname } from "expo-router";
import { useEffect } from "react";

import { useLearnerData } from "@/contexts/LearnerDataProvider";
import { watchLeaving, watchReturning } from "@/services/appPresence";

const IDLE_MS = 10_000;

/** Takes the day's snapshot when it can delay nothing: while Home stands still, or as the learner leaves. */
export function useDailySnapshot() {
  const { snapshot } = useLearnerData();
  const isHome = usePathname() === "/";
  useEffect(() => {
    let isIdle = false;
    const take = () => {
      isIdle = true;
      // The data itself is safe, and the next idle moment tries again.
      snapshot(() => isIdle).catch(() => {});
    };
    const timer = isHome ? setTimeout(take, IDLE_MS) : undefined;
    const stops = [watchLeaving(take), watchReturning(() => (isIdle = false))];
    return () => {
      isIdle = false;
      clearTimeout(timer);
      stops.forEach((stop) => stop());
    };
  }, [isHome, snapshot]);
}
