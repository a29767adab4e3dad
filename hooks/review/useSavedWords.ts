import { lruMemoize } from "@reduxjs/toolkit";

import { useNow } from "@/hooks/useNow";
import { useAppSelector } from "@/hooks/useStore";
import { selectSavedWords } from "@/store/savedWords";
import { surveyDue } from "@/utils/due";

const sharedSurvey = lruMemoize(surveyDue);

/** The saved words and what is due of them, at a time that moves on whenever another falls due. */
export function useSavedWords() {
  const words = useAppSelector(selectSavedWords);
  const now = useNow((time) => sharedSurvey(words, time).nextDueAt);
  return { words, now, ...sharedSurvey(words, now) };
}
