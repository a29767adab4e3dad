import { useSavedWords } from "@/hooks/review/useSavedWords";
import { countDue } from "@/utils/due";

export function useDueCount() {
  const { words, now } = useSavedWords();
  return countDue(words, now);
}
