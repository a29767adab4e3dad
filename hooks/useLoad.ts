import { useEffect, useSyncExternalStore } from "react";

import type { Loader } from "@/utils/loader";

/** Asks a loader for its value, and follows the load. */
export function useLoad<Value>(loader: Loader<Value>) {
  useEffect(() => void loader.load(), [loader]);
  return useSyncExternalStore(loader.subscribe, loader.getState);
}
