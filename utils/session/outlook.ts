import type { TextSource } from "@/types/practice";
import type { AyahSpan, WordPlace } from "@/types/quran";
import { clamp } from "@/utils/clamp";

import { trackOf } from "./track";

/** What lies ahead in a source: its remaining words, and the ayahs that a session will get to. */
export function outlookOf(source: TextSource, from: WordPlace | undefined, wpm: number, minutes: number) {
  const track = trackOf({ source, from });
  const words = track.length - track.start;
  const reached = clamp(Math.ceil(wpm * minutes), { min: 1, max: words });
  const span: AyahSpan = { first: track.at(track.start), last: track.at(track.start + reached - 1) };
  return { words, span, endsEarly: reached === words };
}
