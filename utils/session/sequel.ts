import type { SessionPlan, SessionResult } from "@/types/practice";

import { startAfterResult } from "./position";

/** The same words once more, with the settings as the learner left them. */
export const planAgain = ({ plan: { mode, source, from, minutes }, last }: SessionResult): SessionPlan => ({
  mode,
  source,
  from,
  minutes,
  ...last,
});

/** The rest of the source, the next source, or the passage that a warm-up was for. */
export function planOnward(result: SessionResult): SessionPlan | undefined {
  const { mode, source, minutes } = result.plan;
  const next =
    source.type === "warmup"
      ? { source: { type: "passage", span: source.span } as const }
      : startAfterResult(result);
  return next && { mode, minutes, ...result.last, ...next };
}
