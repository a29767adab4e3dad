import { useSyncExternalStore } from "react";

import { useLearnerData } from "@/contexts/LearnerDataProvider";

export function useStorageStatus() {
  const { status } = useLearnerData();
  return useSyncExternalStore(status.subscribe, status.get);
}
