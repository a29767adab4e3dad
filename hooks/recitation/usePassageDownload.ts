import { useSyncExternalStore } from "react";

import { useRecitationSystem } from "@/contexts/RecitationProvider";
import { useStayAwake } from "@/hooks/useStayAwake";
import { usePreference } from "@/hooks/useStore";
import type { AyahSpan } from "@/types/quran";
import { sameAyah } from "@/utils/quran/places";
import { offlineShare } from "@/utils/recitation/offlineShare";

import { useCachedAudio } from "./useCachedAudio";

/** How much of a passage is offline in the preferred reciter's voice, and the download of the rest. */
export function usePassageDownload(span: AyahSpan) {
  const { downloader } = useRecitationSystem();
  const [reciter] = usePreference("reciter");
  const share = offlineShare(useCachedAudio(), span, reciter);
  const latest = useSyncExternalStore(downloader.subscribe, downloader.latest);
  const isThisOne =
    latest?.reciter === reciter &&
    sameAyah(latest.span.first, span.first) &&
    sameAyah(latest.span.last, span.last);
  const status = isThisOne ? latest.status : undefined;

  // A phone that falls asleep suspends the download.
  useStayAwake(status === "running");

  return { share, status, start: () => void downloader.start(span, reciter), cancel: downloader.cancel };
}
