import { useState } from "react";

import { Button } from "@/components/Button";
import { MAX_SAVED_WORDS } from "@/constants/limits";
import { lensStrings } from "@/constants/strings/lens";
import { useServices } from "@/contexts/ServicesContext";
import { useTextLoad } from "@/hooks/quran/useQuranText";
import { useUnsave } from "@/hooks/review/useUnsave";
import { useFormat } from "@/hooks/useFormat";
import { useAppDispatch, useAppSelector } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { useToast } from "@/hooks/useToast";
import { haptics } from "@/services/haptics";
import { selectSavedWordAt, selectSavedWordsFull, wordPutBack, wordSaved } from "@/store/savedWords";
import type { SavedWord } from "@/types/learner";
import type { WordPlace } from "@/types/quran";
import { sameWord } from "@/utils/quran/places";

export function SaveToggle({ place, compact }: { place: WordPlace; compact?: boolean }) {
  const t = useStrings(lensStrings);
  const format = useFormat();
  const toast = useToast();
  const { clock } = useServices();
  const { text } = useTextLoad();
  const dispatch = useAppDispatch();
  const unsave = useUnsave();
  const saved = useAppSelector((state) => selectSavedWordAt(state, place));
  const isFull = useAppSelector(selectSavedWordsFull);
  // Saved again, as by a double tap, it keeps its schedule.
  const [removed, setRemoved] = useState<SavedWord>();

  function save(wordText: string) {
    if (isFull) return toast.show(t.full(format.number(MAX_SAVED_WORDS)));
    toast.hide();
    haptics.confirm();
    dispatch(
      removed && sameWord(removed, place) ? wordPutBack(removed) : wordSaved(place, wordText, clock.now()),
    );
  }

  function remove(word: SavedWord) {
    setRemoved(word);
    unsave(word);
  }

  return saved ? (
    <Button compact={compact} kind="sand" icon="check" label={t.unsave} onPress={() => remove(saved)} />
  ) : (
    <Button
      compact={compact}
      kind={compact ? "sand" : "ink"}
      icon="star"
      label={t.save}
      disabled={!text}
      onPress={() => text && save(text.word(place))}
    />
  );
}
