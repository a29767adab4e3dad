import { lensStrings } from "@/constants/strings/lens";
import { useAppDispatch } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { useToast } from "@/hooks/useToast";
import { wordPutBack, wordRemoved } from "@/store/savedWords";
import type { SavedWord } from "@/types/learner";

/** Removes a saved word, and offers to put it back with its schedule. */
export function useUnsave() {
  const t = useStrings(lensStrings);
  const dispatch = useAppDispatch();
  const toast = useToast();
  return (word: SavedWord) => {
    dispatch(wordRemoved(word));
    toast.showUndo(t.removed, () => dispatch(wordPutBack(word)));
  };
}
