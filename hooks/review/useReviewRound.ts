import { useEffect, useEffectEvent, useRef, useState } from "react";

import { DOUBLE_TAP_MS } from "@/constants/touch";
import { useServices } from "@/contexts/ServicesContext";
import { useSavedWords } from "@/hooks/review/useSavedWords";
import { useAppDispatch } from "@/hooks/useStore";
import { haptics } from "@/services/haptics";
import { type RatingChange, ratingUndone, wordRated } from "@/store/reviewEvents";
import type { Rating } from "@/utils/schedule";

export interface RoundOptions {
  /** The most ratings that the round asks for. */
  limit?: number;
  /** Called in place of the closing screen, also when nothing was due. */
  onFinish?: () => void;
}

/** A round holds no list of its own: it asks for the longest overdue word, so words join as they fall due. */
export function useReviewRound({ limit = Infinity, onFinish }: RoundOptions) {
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const { dueCount, longestOverdue, nextDueAt } = useSavedWords();
  const [rated, setRated] = useState<RatingChange[]>([]);
  const [undoable, setUndoable] = useState<RatingChange>();
  const lastRatedAt = useRef(-Infinity);

  const total = Math.min(limit, rated.length + dueCount);
  const isOver = rated.length >= total;
  const dueWord = isOver ? undefined : longestOverdue;

  function rate(rating: Rating) {
    if (!dueWord || clock.monotonic() - lastRatedAt.current < DOUBLE_TAP_MS) return;
    lastRatedAt.current = clock.monotonic();
    haptics.select();
    const { payload } = dispatch(wordRated(dueWord, rating, clock.now()));
    setRated([...rated, payload]);
    setUndoable(payload);
  }

  function undo(change: RatingChange) {
    lastRatedAt.current = -Infinity;
    dispatch(ratingUndone(change));
    setRated(rated.slice(0, -1));
    setUndoable(undefined);
  }

  const finish = useEffectEvent(() => onFinish?.());
  useEffect(() => {
    if (!isOver) return;
    const timer = setTimeout(() => finish(), undoable ? DOUBLE_TAP_MS : 0);
    return () => clearTimeout(timer);
  }, [isOver, undoable]);

  return {
    // Before a handover the last word stays up, where it takes no second rating.
    word: dueWord ?? (onFinish && undoable?.before),
    position: Math.min(total, rated.length + 1),
    total,
    events: rated.map(({ event }) => event),
    nextDueAt: isOver ? nextDueAt : undefined,
    rate,
    undo: undoable && (() => undo(undoable)),
  };
}
