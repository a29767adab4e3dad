import { useEffect, useEffectEvent, useRef, useState } from "react";

import type { ReciterId } from "@/constants/reciters";
import { recitationStrings } from "@/constants/strings/recitation";
import { useRecitationSystem } from "@/contexts/RecitationProvider";
import { useServices } from "@/contexts/ServicesContext";
import { useAppSelector, usePreference } from "@/hooks/useStore";
import { useStrings } from "@/hooks/useStrings";
import { useToast } from "@/hooks/useToast";
import type { Recital, RecitalPoint } from "@/services/audio/recitationPlayer";
import { selectAudioEntries } from "@/store/audioCache";
import type { AyahPlace } from "@/types/quran";
import { clipOf, isListed } from "@/utils/recitation/clips";
import { ayahsAhead } from "@/utils/recitation/playOrder";

export interface SoundCue {
  /** A new id starts at `from`. The same id goes on from where it was paused. */
  id: number;
  place: AyahPlace;
  from: RecitalPoint;
  /** Nothing past this ayah is fetched ahead. */
  last: AyahPlace;
}

type SoundListeners = Pick<Recital, "onOver"> & Partial<Pick<Recital, "onProgress">>;

/** Sounds the cued ayah while `playing`, with the preferred reciter and speed. */
export function useAyahSound(cue: SoundCue | null, playing: boolean, listeners: SoundListeners) {
  const { player } = useRecitationSystem();
  const { connection } = useServices().audio;
  const t = useStrings(recitationStrings);
  const toast = useToast();
  const [reciter] = usePreference("reciter");
  const [speed] = usePreference("recitationSpeed");
  const [stalled, setStalled] = useState(false);
  const [gaveUp, setGaveUp] = useState(false);
  const reached = useRef<{ id: number; point: RecitalPoint }>(undefined);
  const unavailable = useAppSelector(
    (state) => gaveUp && cue !== null && !isListed(selectAudioEntries(state), clipOf(cue.place, reciter)),
  );

  const onProgress = useEffectEvent((id: number, point: RecitalPoint, durationMs: number) => {
    reached.current = { id, point };
    if (stalled) setStalled(false);
    if (id === cue?.id) listeners.onProgress?.(point, durationMs);
  });

  const onOver = useEffectEvent<Recital["onOver"]>((outcome) => {
    setStalled(false);
    if (outcome === "unavailable") setGaveUp(true);
    listeners.onOver(outcome);
  });

  const start = useEffectEvent((voice: { reciter: ReciterId; speed: number }) => {
    if (!cue) return undefined;
    let retried = false;
    return player.play({
      ...voice,
      place: cue.place,
      from: reached.current?.id === cue.id ? reached.current.point : cue.from,
      ahead: ayahsAhead(cue.place, cue.last),
      cachedOnly: gaveUp,
      onProgress: (point, durationMs) => onProgress(cue.id, point, durationMs),
      onStall: () => setStalled(true),
      onRetry: () => {
        retried = true;
        toast.show(t.retrying);
      },
      onOver: (outcome) => {
        // "Trying again" is no longer true, and would cover the offline message.
        if (retried && outcome === "unavailable") toast.hide();
        onOver(outcome);
      },
    });
  });

  const cueId = cue?.id;
  useEffect(() => (playing ? start({ reciter, speed }) : undefined), [playing, cueId, reciter, speed]);
  useEffect(() => (gaveUp ? connection.onReturn(() => setGaveUp(false)) : undefined), [gaveUp, connection]);

  return {
    /** Sound is due, and has not come. */
    waiting: playing && stalled,
    /** The host could not be reached, and this ayah is not cached. */
    unavailable,
    allowRetry: () => setGaveUp(false),
  };
}
