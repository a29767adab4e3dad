import { useState } from "react";

import { useQuranText } from "@/hooks/quran/useQuranText";
import { useAppStore } from "@/hooks/useStore";
import { selectSavedWords } from "@/store/savedWords";
import type { SessionPlan } from "@/types/practice";
import { isTextSource } from "@/utils/session/sources";
import { wordsOfSet } from "@/utils/session/wordSets";

/** Draws a word set's words once, so that unsaving one on the way does not change the drill. */
export function useWithWordSet(plan: SessionPlan): SessionPlan {
  const text = useQuranText();
  const store = useAppStore();
  const [drawn] = useState(() =>
    isTextSource(plan.source)
      ? plan
      : { ...plan, wordSet: wordsOfSet(plan.source, text, selectSavedWords(store.getState()), Math.random) },
  );
  return drawn;
}
