import { useServices } from "@/contexts/ServicesContext";
import { useLoad } from "@/hooks/useLoad";
import type { QuranText } from "@/types/quran";

/** Asks for the text, for a screen that has something to show without it. */
export function useTextLoad() {
  const { quranText } = useServices();
  const { value: text, failed } = useLoad(quranText);
  return { text, failed, retry: quranText.load };
}

/** The text, for a component under a TextGate. */
export function useQuranText(): QuranText {
  const text = useServices().quranText.getState().value;
  if (!text) throw new Error("useQuranText needs a TextGate above it.");
  return text;
}
