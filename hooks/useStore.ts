import { useDispatch, useSelector, useStore } from "react-redux";

import type { AppStore, RootState } from "@/store";
import { preferencesChanged } from "@/store/preferences";
import type { Preferences } from "@/types/preferences";

export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppDispatch = useDispatch.withTypes<AppStore["dispatch"]>();
export const useAppStore = useStore.withTypes<AppStore>();

/** One preference and its setter, like `useState`. */
export function usePreference<Key extends keyof Preferences>(key: Key) {
  const value = useAppSelector((state) => state.preferences[key]);
  const dispatch = useAppDispatch();
  const setValue = (next: Preferences[Key]) => void dispatch(preferencesChanged({ [key]: next }));
  return [value, setValue] as const;
}
