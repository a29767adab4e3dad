import { useTextLoad } from "@/hooks/quran/useQuranText";
import { usePreference } from "@/hooks/useStore";
import { searchQuran } from "@/utils/search/searchQuran";

/** Searches the Quran and the learner's translation. */
export function useSearch() {
  const [language] = usePreference("transLang");
  const { text } = useTextLoad();
  return (typed: string) => searchQuran(typed, text, language);
}
