import { useEffect } from "react";

import { holdWakeLock } from "@/services/wakeLock";

export function useStayAwake(isActive: boolean) {
  useEffect(() => (isActive ? holdWakeLock() : undefined), [isActive]);
}
