import { useEffect } from "react";

import { usePreference } from "@/hooks/useStore";
import type { SessionRunner } from "@/services/sessionRunner";

/** A session with no time limit is planned as one reading of its passage, and could never stop repeating. */
export const allowsRepeats = (runner: SessionRunner) => Number.isFinite(runner.getRun().limitMs);

/** How many times the learner prefers each ayah read. */
export function useRepeatCount() {
  const [chosen] = usePreference("ayahRepeats");
  return chosen === "untilTimeUp" ? Infinity : chosen;
}

/** Hands the preferred repeats and "Your turn" to a running session. */
export function useRepeatPreferences(runner: SessionRunner) {
  const repeats = useRepeatCount();
  const [yourTurn] = usePreference("yourTurn");

  useEffect(() => {
    runner.send({ type: "configure", settings: { repeats: allowsRepeats(runner) ? repeats : 1, yourTurn } });
  }, [runner, repeats, yourTurn]);
}
