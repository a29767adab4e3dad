import type { SessionPlan } from "@/types/practice";
import type { WordPlace } from "@/types/quran";
import { fromWordOffset, toWordOffset, wordCountIn } from "@/utils/quran/words";

import { firstWordOf, isTextSource, sourceSpan } from "./sources";

/** A source's words by index. A juz is never spelled out as a list, so any session starts at once. */
export interface Track {
  length: number;
  /** The index at which the session begins. */
  start: number;
  at(index: number): WordPlace;
}

export function trackOf({
  source,
  from,
  wordSet = [],
}: Pick<SessionPlan, "source" | "from" | "wordSet">): Track {
  if (!isTextSource(source)) return { length: wordSet.length, start: 0, at: (index) => wordSet[index] };

  const origin = toWordOffset(firstWordOf(source));
  return {
    length: wordCountIn(sourceSpan(source)),
    start: from ? toWordOffset(from) - origin : 0,
    at: (index) => fromWordOffset(origin + index),
  };
}
