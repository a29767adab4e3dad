import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";

import { useTextLoad } from "@/hooks/quran/useQuranText";
import { openFinding } from "@/hooks/reader/openReader";

import { useSearch } from "./useSearch";

/** Gives what Enter does. It waits for the text, without which a word may be taken for a misspelt surah. */
export function useOpenFirst(typed: string) {
  const search = useSearch();
  const navigation = useNavigation();
  const { text, failed } = useTextLoad();
  const isLoading = !text && !failed;
  const waiting = useRef<string>(undefined);

  function openFirst() {
    const [first] = search(typed).found;
    if (first) openFinding(first);
  }

  const onLoaded = useEffectEvent(() => {
    if (waiting.current === typed && navigation.isFocused()) openFirst();
    waiting.current = undefined;
  });
  useEffect(() => {
    if (!isLoading) onLoaded();
  }, [isLoading]);

  return isLoading ? () => void (waiting.current = typed) : openFirst;
}
