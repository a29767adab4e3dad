import { useNow } from "@/hooks/useNow";
import { useAppSelector } from "@/hooks/useStore";
import { selectSavedWords } from "@/store/savedWords";
import { nextDueTime } from "@/utils/due";

/** The saved words, with a time that moves on whenever one of them falls due. */
export function useSavedWords() {
  const words = useAppSelector(selectSavedWords);
  const now = useNow((time) => nextDueTime(words, time));
  return { words, now };
}
