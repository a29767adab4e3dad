import type { Session } from "@/types/learner";
import type { SessionPlan, SessionResult } from "@/types/practice";
import { MINUTE_MS } from "@/utils/localDate";
import { toAyahIndex } from "@/utils/quran/places";

import { elapsedMs, shareDone, type Run } from "./run";
import { sourceRef } from "./sourceText";
import { trackOf } from "./track";

export const SHORTEST_SESSION_MS = 5000;

export function resultOf(run: Run, plan: SessionPlan, startAt: string, now: number): SessionResult {
  const { tally, settings } = run;
  const elapsed = elapsedMs(run, now);
  return {
    plan,
    startAt,
    recorded: elapsed >= SHORTEST_SESSION_MS,
    finished: run.ending === "source",
    share: run.ending === "source" ? 1 : shareDone(run, now),
    // When time ends, the last word has had its whole turn.
    place: run.ending === "time" ? run.track.at(run.index + 1) : run.place,
    shown: tally.shown,
    wordsShown: tally.words,
    elapsedMs: Math.round(elapsed),
    wpm: tally.words > 0 ? Math.round(tally.paceSum / tally.words) : settings.wpm,
    last: { wpm: settings.wpm, tashkeel: settings.tashkeel, listen: settings.listen },
    audioLed: tally.ledWords * 2 >= tally.words,
  };
}

/** The part of a Session row that a result decides. */
export function sessionFigures(result: SessionResult): Omit<Session, "id" | "endAt" | "localDate"> {
  const { plan, startAt, last, wordsShown, elapsedMs: activeMs, audioLed } = result;
  return {
    mode: plan.mode,
    startAt,
    wpm: audioLed ? Math.round((wordsShown * MINUTE_MS) / activeMs) : result.wpm,
    tashkeel: last.tashkeel,
    wordsShown,
    sourceType: plan.source.type,
    sourceRef: sourceRef(plan.source),
    activeMs,
    audioLed,
  };
}

/** How many ayahs had a word shown. */
export function ayahsCovered({ plan, shown }: SessionResult): number {
  const track = trackOf(plan);
  const ayahs = new Set<number>();
  for (const { start, end } of shown) {
    for (let index = start; index < end; index++) ayahs.add(toAyahIndex(track.at(index)));
  }
  return ayahs.size;
}
