import {
  combineReducers,
  configureStore,
  createAction,
  type Reducer,
  type ReducersMapObject,
} from "@reduxjs/toolkit";

import { type RootState, tableNames, tables } from "@/store/tables";
import type { Language } from "@/types/quran";

/** Loading, restoring and Reset are all this action. It is applied above the slices, so none can miss it. */
export const tablesReplaced = createAction<Partial<RootState>>("tables/replaced");

const reduceTables = combineReducers(
  Object.fromEntries(
    tableNames.map((name) => [name, tables[name].slice.reducer]),
  ) as ReducersMapObject<RootState>,
);

const reducer: Reducer<RootState> = (state, action) =>
  reduceTables(tablesReplaced.match(action) ? { ...state, ...action.payload } : state, action);

/** A new install's state. The phone's language picks both the app's and the translation's. */
export function freshState(language: Language): RootState {
  const preferences = { ...tables.preferences.slice.getInitialState(), language, transLang: language };
  return reducer(undefined, tablesReplaced({ preferences }));
}

export const createAppStore = (language: Language) =>
  configureStore({
    reducer,
    preloadedState: freshState(language),
    // These development checks walk the whole state on every action, which would stall a drill.
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
  });

export type AppStore = ReturnType<typeof createAppStore>;
export type { RootState };
