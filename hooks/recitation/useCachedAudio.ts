import { useEffect } from "react";

import { useRecitationSystem } from "@/contexts/RecitationProvider";
import { useAppSelector } from "@/hooks/useStore";
import { selectAudioEntries } from "@/store/audioCache";

/** The cache's entries, checked against its files on mount, since the phone may have removed some. */
export function useCachedAudio() {
  const { cache } = useRecitationSystem();
  useEffect(() => void cache.reconcile(), [cache]);
  return useAppSelector(selectAudioEntries);
}
