import { useEffect, useEffectEvent } from "react";

import { watchLeaving } from "@/services/appPresence";

export function useOnLeaveApp(onLeave: () => void) {
  const leave = useEffectEvent(onLeave);
  useEffect(() => watchLeaving(() => leave()), []);
}
