import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useState, useSyncExternalStore } from "react";

import { useServices } from "@/contexts/ServicesContext";
import { useOnLeaveApp } from "@/hooks/useOnLeaveApp";
import { useStayAwake } from "@/hooks/useStayAwake";
import { useAppDispatch } from "@/hooks/useStore";
import { isAway, watchBlur } from "@/services/appPresence";
import { createSessionRunner, type SessionRunner } from "@/services/sessionRunner";
import { createSessionRecorder } from "@/store/sessionRecorder";
import type { SessionPlan, SessionResult } from "@/types/practice";
import type { Run } from "@/utils/session/run";

export interface SessionProps {
  /** Read once. Give the component a new key to start another session. */
  plan: SessionPlan;
  /** Shown in place of the mode's name. */
  title?: string;
  /** The time or the source ran out, or the learner pressed End. */
  onEnd: (result: SessionResult) => void;
  /** An unfinished session was stored: every 5 s, on a pause and on leaving. */
  onCheckpoint?: (result: SessionResult) => void;
}

/** One part of a run. `select` must return a primitive or one of the run's own objects. */
export const useRun = <Part>(runner: SessionRunner, select: (run: Run) => Part): Part =>
  useSyncExternalStore(runner.subscribe, () => select(runner.getRun()));

/** Runs a session of either mode for as long as the caller is mounted, and stores it however it ends. */
export function useSession({ plan, onEnd, onCheckpoint }: SessionProps): SessionRunner {
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const [runner] = useState(() => createSessionRunner(plan, clock));
  const [record] = useState(() => createSessionRecorder(plan, clock, dispatch));

  const keep = useEffectEvent((run: Run) => {
    const result = record(run);
    if (run.status === "ended") onEnd(result);
    else onCheckpoint?.(result);
  });
  useEffect(() => runner.start((run) => keep(run)), [runner]);

  // The learner may also have left while the text was loading, before anything listened.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused || isAway()) runner.send({ type: "pause" });
  }, [runner, isFocused]);
  useOnLeaveApp(() => runner.send({ type: "pause" }));
  useEffect(() => watchBlur(() => runner.send({ type: "pause" })), [runner]);
  useStayAwake(useRun(runner, ({ status }) => status === "ready" || status === "running"));

  return runner;
}
