import { useEffect } from "react";

import { usePreference } from "@/hooks/useStore";
import type { SessionRunner } from "@/services/sessionRunner";

/** A session with no time limit is planned as one reading of its passage, and could never stop repeating. */
export const allowsRepeats = (runner: SessionRunner) => Number.isFinite(runner.getRun().limitMs);

/** Hands the preferred repeats and "Your turn" to a running session. */
export function useRepeatPreferences(runner: SessionRunner) {
  const [chosen] = usePreference("ayahRepeats");
  const [yourTurn] = usePreference("yourTurn");

  useEffect(() => {
    const repeats = chosen === "untilTimeUp" ? Infinity : chosen;
    runner.send({ type: "configure", settings: { repeats: allowsRepeats(runner) ? repeats : 1, yourTurn } });
  }, [runner, chosen, yourTurn]);
}
