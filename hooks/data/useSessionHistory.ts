import { useState } from "react";

import { useLearnerData } from "@/contexts/LearnerDataProvider";
import { useAppSelector } from "@/hooks/useStore";
import type { Session } from "@/types/learner";

/** Every session, the newest first. Sealed pages are read one at a time, as the list asks for more. */
export function useSessionHistory() {
  const { readPage } = useLearnerData();
  const { rows, sealed } = useAppSelector((state) => state.sessions);
  const nothingRead = { sealed, pagesLeft: sealed.pages, sessions: [] as Session[], failed: false };
  const [lastRead, setLastRead] = useState(nothingRead);
  // Sealing, a restore or Reset changes the pages, and what was read of them no longer holds.
  const older = lastRead.sealed === sealed ? lastRead : nothingRead;

  function loadMore() {
    const page = older.pagesLeft - 1;
    if (page < 0) return;
    readPage("sessions", page).then(
      (read) =>
        setLastRead({ sealed, pagesLeft: page, sessions: [...read, ...older.sessions], failed: false }),
      () => setLastRead({ ...older, failed: true }),
    );
  }

  return {
    sessions: [...older.sessions, ...rows].reverse(),
    hasMore: older.pagesLeft > 0,
    failed: older.failed,
    loadMore,
  };
}
