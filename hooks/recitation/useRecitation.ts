import { useIsFocused } from "expo-router";
import { useState } from "react";

import { useOnLeaveApp } from "@/hooks/useOnLeaveApp";
import { useStayAwake } from "@/hooks/useStayAwake";
import type { AyahPlace } from "@/types/quran";
import { nextAyah, sameAyah } from "@/utils/quran/places";
import { followsBasmala } from "@/utils/recitation/playOrder";

import { useAyahSound, type SoundCue } from "./useAyahSound";

export type Recitation = ReturnType<typeof useRecitation>;

/** Plays an ayah or a passage. It pauses when the screen or the app is left, and stops on unmount. */
export function useRecitation() {
  const [{ cue, playing }, setState] = useState({ cue: null as SoundCue | null, playing: false, cues: 0 });

  const pause = () => setState((state) => (state.playing ? { ...state, playing: false } : state));
  const resume = () => setState((state) => ({ ...state, playing: state.cue !== null }));
  const stop = () => setState((state) => ({ ...state, cue: null, playing: false }));

  /** With `last` it is a passage, in which a surah opens with its basmala. Without, it is that ayah alone. */
  function play(place: AyahPlace, last?: AyahPlace) {
    const part = last && followsBasmala(place) ? "basmala" : "ayah";
    setState(({ cues }) => ({
      cue: { id: cues, place, last: last ?? place, from: { part, share: 0 } },
      playing: true,
      cues: cues + 1,
    }));
  }

  const { waiting, unavailable, allowRetry } = useAyahSound(cue, playing, {
    onOver(outcome) {
      const next = cue && !sameAyah(cue.place, cue.last) && nextAyah(cue.place);
      if (outcome !== "ended") pause();
      else if (next) play(next, cue.last);
      else stop();
    },
  });

  function retry() {
    allowRetry();
    resume();
  }

  if (!useIsFocused() && playing) pause();
  useOnLeaveApp(pause);
  useStayAwake(playing);

  return { place: cue?.place, playing, waiting, unavailable, play, pause, resume, stop, retry };
}
