import { createSlice, type PayloadAction } from "@reduxjs/toolkit";

import { defaultReciter } from "@/constants/reciters";
import type { Preferences } from "@/types/preferences";

const initialState: Preferences = {
  transLang: "en",
  showTranslation: true,
  showTranslit: false,
  tashkeel: 1,
  defaultWpm: 120,
  defaultDurationMin: 5,
  theme: "system",
  language: "en",
  arabicSize: 28,
  reviewTashkeel: 1,
  reciter: defaultReciter,
  listenAlong: false,
  recitationSpeed: 1,
  ayahRepeats: 1,
  yourTurn: false,
  highlightTiming: "even",
};

export const preferencesSlice = createSlice({
  name: "preferences",
  initialState,
  reducers: {
    preferencesChanged(preferences, { payload }: PayloadAction<Partial<Preferences>>) {
      Object.assign(preferences, payload);
    },
  },
});

export const { preferencesChanged } = preferencesSlice.actions;
