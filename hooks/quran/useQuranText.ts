import { useEffect, useSyncExternalStore } from "react";

import { useServices } from "@/contexts/ServicesContext";
import type { QuranText } from "@/types/quran";

/** Asks for the text, for a screen that has something to show without it. */
export function useTextLoad() {
  const { quranText } = useServices();
  const { text, failed } = useSyncExternalStore(quranText.subscribe, quranText.getState, quranText.getState);
  useEffect(() => void quranText.load(), [quranText]);
  return { text, failed, retry: quranText.load };
}

/** The text, for a component under a TextGate. */
export function useQuranText(): QuranText {
  const { text } = useServices().quranText.getState();
  if (!text) throw new Error("useQuranText needs a TextGate above it.");
  return text;
}
