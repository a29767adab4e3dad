import { useEffect, useState } from "react";

/** Rows off the screen come about one at a time, so that neither a tap nor a word's turn waits for them all. */
const DRAW_DISTANCES = [120, 260, 400];
const STEP_MS = 120;
/** One ayah may well fill the screen. */
const ROW_BY_ROW = { initialDrawBatchSize: 1 };

/** Props for a FlashList of ayahs that opens at a row, and draws no more than it shows until that is painted. */
export function useListOpening(findFirstRow: () => number) {
  const [firstRow] = useState(findFirstRow);
  const [drawDistance, setDrawDistance] = useState(0);
  useEffect(() => {
    const timers = DRAW_DISTANCES.map((distance, step) =>
      setTimeout(() => setDrawDistance(distance), (step + 1) * STEP_MS),
    );
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, []);

  return {
    initialScrollIndex: firstRow || undefined,
    drawDistance,
    overrideProps: ROW_BY_ROW,
    // The list guesses heights by type. With a single type, measuring the first row would change the guess
    // for all those above it, and the list would draw several wrong screens in search of that row.
    getItemType: (_: unknown, row: number) => (row < firstRow ? "above" : "onward"),
  };
}
