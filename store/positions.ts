import { createSelector, createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { plainRows } from "@/store/rows";
import type { Position } from "@/types/learner";
import { toInstant } from "@/utils/localDate";

const READER_PLACES_KEPT = 3;

/** The Reader has one position for each surah; every other mode has one in all. */
export const positionKey = ({ mode, surah }: Position) => (mode === "reader" ? `${mode}:${surah}` : mode);

const inReader = (positions: Position[]) => positions.filter(({ mode }) => mode === "reader");

/** Drops the Reader's oldest places, and a glance that Home's Continue no longer shows. */
function withoutStale(positions: Position[]) {
  const forgotten = inReader(positions).slice(READER_PLACES_KEPT);
  return positions.filter((position, rank) =>
    position.mode === "glance" ? rank === 0 : !forgotten.includes(position),
  );
}

/** For positions gathered from two lists, where only their times can tell the order. */
export const arrangePositions = (positions: Position[]) =>
  withoutStale([...positions].sort((a, b) => Date.parse(b.updatedAt) - Date.parse(a.updatedAt)));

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
        return withoutStale([payload, ...others]);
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
