import type { Position } from "@/types/learner";
import type { SessionResult } from "@/types/practice";
import { spanHolds } from "@/utils/quran/places";
import { isWordPlace } from "@/utils/quran/words";

import { isTextSource, sourceSpan, startAfter, startInSurah, startOf, type StartingPoint } from "./sources";
import { isLinkProblem, parseSource } from "./sourceText";

/** Where a mode resumes: at its stored Position, or at the Quran's first word. */
export function startFromPosition(position: Position | undefined): StartingPoint {
  if (!position || !isWordPlace(position)) return startOf({ type: "surah", surah: 1 });

  const { surah, ayah, wordIndex } = position;
  const from = { surah, ayah, wordIndex };
  const source = parseSource(position.source);
  const fits = !isLinkProblem(source) && isTextSource(source) && spanHolds(sourceSpan(source), from);
  return fits ? { source, from } : startInSurah(from);
}

/** Where the session after this one picks up. A word set leaves no place behind. */
export function startAfterResult({
  plan: { source },
  finished,
  place,
}: SessionResult): StartingPoint | undefined {
  if (!isTextSource(source)) return undefined;
  if (finished) return startAfter(source);
  // A passage is cut for one sitting, so its end should not stop a later one.
  return source.type === "passage" ? startInSurah(place) : { source, from: place };
}
