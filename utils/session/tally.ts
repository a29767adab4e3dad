import type { Stretch } from "@/types/practice";

/** The words shown so far, each counted once. Kept as stretches, so a long session stays small. */
export interface Tally {
  shown: readonly Stretch[];
  words: number;
  /** The sum of the pace at which each word was first shown. */
  paceSum: number;
  /** Words that the recitation lit. */
  ledWords: number;
}

export const EMPTY_TALLY: Tally = { shown: [], words: 0, paceSum: 0, ledWords: 0 };

export function tallyWord(tally: Tally, index: number, wpm: number, led: boolean): Tally {
  const { shown } = tally;
  if (shown.some(({ start, end }) => start <= index && index < end)) return tally;

  const before = shown.find(({ end }) => end === index);
  const after = shown.find(({ start }) => start === index + 1);
  const joined = { start: before?.start ?? index, end: after?.end ?? index + 1 };
  return {
    shown: [...shown.filter((stretch) => stretch !== before && stretch !== after), joined],
    words: tally.words + 1,
    paceSum: tally.paceSum + wpm,
    ledWords: tally.ledWords + Number(led),
  };
}
