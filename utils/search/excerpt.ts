import type { PassageFinding } from "@/types/search";

type WordRange = [from: number, to: number];

/** In words: enough to recognise the ayah, in a line or three of a phone. */
const ARABIC_CONTEXT = { before: 2, length: 6 };
const LATIN_CONTEXT = { before: 6, length: 18 };

/** Which words of a line hold the match, and which to show around them. Each range ends before its `to`. */
export function excerptOf({ source, line, start, end }: PassageFinding): {
  marked: WordRange;
  shown: WordRange;
} {
  const { before, length } = source === "ar" ? ARABIC_CONTEXT : LATIN_CONTEXT;
  const wordsUpTo = (position: number) => line.slice(0, position).split(" ").length;
  const marked: WordRange = [wordsUpTo(start) - 1, wordsUpTo(end)];
  const from = Math.max(0, Math.min(marked[0] - before, wordsUpTo(line.length) - length));
  return { marked, shown: [from, Math.max(from + length, marked[1])] };
}
