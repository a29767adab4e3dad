import { createSelector, createSlice, freeze, type PayloadAction } from "@reduxjs/toolkit";

import { MAX_SAVED_WORDS } from "@/constants/limits";
import { ratingUndone, wordRated } from "@/store/reviewEvents";
import { newRowId, plainRows } from "@/store/rows";
import type { SavedWord } from "@/types/learner";
import type { AyahPlace, WordPlace } from "@/types/quran";
import { toInstant } from "@/utils/localDate";
import { sameWord } from "@/utils/quran/places";
import { firstSchedule } from "@/utils/schedule";

const withWord = (words: SavedWord[], added: SavedWord) =>
  words.length >= MAX_SAVED_WORDS || words.some((word) => sameWord(word, added))
    ? words
    : freeze([...words, added]);

const replacing = (words: SavedWord[], changed: SavedWord) =>
  freeze(words.map((word) => (word.id === changed.id ? changed : word)));

export const savedWordsSlice = createSlice({
  name: "savedWords",
  initialState: [] as SavedWord[],
  reducers: {
    wordSaved: {
      prepare: ({ surah, ayah, wordIndex }: WordPlace, wordText: string, now: number) => ({
        payload: {
          id: newRowId(),
          surah,
          ayah,
          wordIndex,
          wordText,
          createdAt: toInstant(now),
          ...firstSchedule(now),
        },
      }),
      reducer: (words, { payload }: PayloadAction<SavedWord>) => withWord(plainRows(words), payload),
    },
    wordRemoved: (words, { payload }: PayloadAction<WordPlace>) =>
      freeze(plainRows(words).filter((word) => !sameWord(word, payload))),
    wordPutBack: (words, { payload }: PayloadAction<SavedWord>) => withWord(plainRows(words), payload),
  },
  extraReducers: (builder) =>
    builder
      .addCase(wordRated, (words, { payload }) => replacing(plainRows(words), payload.after))
      .addCase(ratingUndone, (words, { payload }) => replacing(plainRows(words), payload.before)),
  selectors: {
    selectSavedWords: (words) => words,
    selectSavedWordAt: (words, place: WordPlace) => words.find((word) => sameWord(word, place)),
    selectSavedWordsFull: (words) => words.length >= MAX_SAVED_WORDS,
  },
});

export const { wordSaved, wordRemoved, wordPutBack } = savedWordsSlice.actions;
export const { selectSavedWords, selectSavedWordAt, selectSavedWordsFull } = savedWordsSlice.selectors;

const selectSavedInSurah = createSelector(
  [selectSavedWords, (_: unknown, surah: number) => surah],
  (words, surah) => words.filter((word) => word.surah === surah),
);

/** The saved words of one ayah. With `shallowEqual`, saving a word elsewhere redraws nothing. */
export const selectSavedIndexes = (state: { savedWords: SavedWord[] }, { surah, ayah }: AyahPlace) =>
  selectSavedInSurah(state, surah)
    .filter((word) => word.ayah === ayah)
    .map(({ wordIndex }) => wordIndex);
