import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { plainRows, toInstant } from "@/store/rows";
import type { Position } from "@/types/learner";

const READER_PLACES_KEPT = 3;

/** Each practice mode has one position; the Reader has one for each surah. */
export const positionKey = ({ mode, surah }: Position) => (mode === "reader" ? `${mode}:${surah}` : mode);

const inReader = (positions: Position[]) => positions.filter(({ mode }) => mode === "reader");

/** The latest comes first. The order, unlike `updatedAt`, holds when the phone's clock is set back. */
export const positionsSlice = createSlice({
  name: "positions",
  initialState: [] as Position[],
  reducers: {
    positionStored: {
      prepare: ({ mode, surah, ayah, wordIndex, source }: Omit<Position, "updatedAt">, now: number) => ({
        payload: { mode, surah, ayah, wordIndex, source, updatedAt: toInstant(now) },
      }),
      reducer(draft, { payload }: PayloadAction<Position>) {
        const others = plainRows(draft).filter((position) => positionKey(position) !== positionKey(payload));
        const positions = [payload, ...others];
        const forgotten = inReader(positions).slice(READER_PLACES_KEPT);
        return positions.filter((position) => !forgotten.includes(position));
      },
    },
  },
  selectors: {
    selectPosition: (positions, mode: Position["mode"]) =>
      positions.find((position) => position.mode === mode),
    selectLatestPosition: (positions): Position | undefined => positions[0],
    selectReaderPositions: createSelector([(positions: Position[]) => positions], inReader),
  },
});

export const { positionStored } = positionsSlice.actions;
export const { selectPosition, selectLatestPosition, selectReaderPositions } = positionsSlice.selectors;
