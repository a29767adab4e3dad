import type { FlashListRef } from "@shopify/flash-list";
import { useEffect, useEffectEvent, useRef } from "react";
import { useReducedMotion } from "react-native-reanimated";

import { useServices } from "@/contexts/ServicesContext";
import type { SessionRunner } from "@/services/sessionRunner";
import type { AyahPlace } from "@/types/quran";
import { followScroll, type Band } from "@/utils/guided/followScroll";
import { toAyahIndex } from "@/utils/quran/places";

/** How long after the learner's last scroll a running session goes back to the lit word. */
const LET_GO_MS = 4000;
/** Stands for the lit word while there is none yet. */
const AYAH_OPENING: Band = { y: 0, height: 160 };

/** Keeps the lit word in view in a list of ayahs that begins at `first`, except while the learner scrolls. */
export function useFollowing(runner: SessionRunner, first: AyahPlace) {
  const { clock } = useServices();
  const reducesMotion = useReducedMotion();
  const listRef = useRef<FlashListRef<AyahPlace>>(null);
  const lit = useRef<{ passId: number; box: Band }>(undefined);
  const scrolledAt = useRef<number>(undefined);

  const isLetGo = () =>
    scrolledAt.current !== undefined &&
    (runner.getRun().status === "paused" || clock.monotonic() - scrolledAt.current < LET_GO_MS);

  function letGo() {
    scrolledAt.current = clock.monotonic();
  }

  function follow() {
    const { place, pass } = runner.getRun();
    const list = listRef.current;
    const ayah = list?.getLayout(toAyahIndex(place) - toAyahIndex(first));
    if (!list || !ayah || isLetGo()) return;
    scrolledAt.current = undefined;
    const box = lit.current?.passId === pass.id ? lit.current.box : AYAH_OPENING;
    const view = { y: list.getAbsoluteLastScrollOffset(), height: list.getWindowSize().height };
    const move = followScroll(view, ayah, { y: ayah.y + box.y, height: box.height });
    if (move) list.scrollToOffset({ offset: move.offset, animated: move.glide && !reducesMotion });
  }

  /** `box` is measured from the top of the ayah's row. */
  function onLit(box: Band) {
    lit.current = { passId: runner.getRun().pass.id, box };
    follow();
  }

  /** A press on a control shows that the learner has finished looking around. */
  function takeHold() {
    scrolledAt.current = undefined;
    follow();
  }

  // An ayah that is far out of view is not drawn, and so reports no lit word until it is scrolled to.
  const onChange = useEffectEvent(() => runner.getRun().status === "running" && follow());
  useEffect(() => runner.subscribe(() => onChange()), [runner]);

  // A fling goes on scrolling long after the finger has left.
  const onScroll = () => isLetGo() && letGo();

  return { listRef, follow, onLit, letGo, takeHold, onScroll };
}
