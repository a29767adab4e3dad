/** A test holds each share to the bundled text. */
export const COMMON_WORD_SETS = [
  { size: 100, percentOfText: 30 },
  { size: 300, percentOfText: 43 },
  { size: 1000, percentOfText: 58 },
];

export const WARM_UP_SIZE = 20;
