import { useEffect, useState } from "react";

const DRAW_AHEAD = 400;
/** About a row at a time, so that neither a tap nor a word's turn waits for them all. */
const WIDENING = { by: 100, everyMs: 120 };
/** One ayah may well fill the screen. */
const ROW_BY_ROW = { initialDrawBatchSize: 1 };

/** Props for a FlashList of ayahs that opens at a row, and draws no more than it shows until that is painted. */
export function useListOpening(findFirstRow: () => number) {
  const [firstRow] = useState(findFirstRow);
  const [drawDistance, setDrawDistance] = useState(0);
  useEffect(() => {
    if (drawDistance >= DRAW_AHEAD) return undefined;
    const timer = setTimeout(() => setDrawDistance(drawDistance + WIDENING.by), WIDENING.everyMs);
    return () => clearTimeout(timer);
  }, [drawDistance]);

  return {
    initialScrollIndex: firstRow || undefined,
    drawDistance,
    overrideProps: ROW_BY_ROW,
    // The list guesses heights by type. With a single type, measuring the first row would change the guess
    // for all those above it, and the list would draw several wrong screens in search of that row.
    getItemType: (_: unknown, row: number) => (row < firstRow ? "above" : "onward"),
  };
}
