import { useRef } from "react";

import { useQuranText } from "@/hooks/quran/useQuranText";
import { useAyahSound, type SoundCue } from "@/hooks/recitation/useAyahSound";
import { useRun } from "@/hooks/session/useSession";
import { usePreference } from "@/hooks/useStore";
import type { SessionRunner } from "@/services/sessionRunner";
import type { AyahPlace } from "@/types/quran";
import { partAt, startOffsets } from "@/utils/quran/offsets";
import { followsBasmala } from "@/utils/recitation/playOrder";
import { wordTimer } from "@/utils/timing/wordShares";

export type ListenAlong = ReturnType<typeof useListenAlong>;

/** Plays each of the reciter's passes, and moves the session's highlight with the player's real position. */
export function useListenAlong(runner: SessionRunner, last: AyahPlace) {
  const [timing] = usePreference("highlightTiming");
  const [reciter] = usePreference("reciter");
  const [speed] = usePreference("recitationSpeed");
  const [, remember] = usePreference("listenAlong");
  const pass = useRun(runner, (run) => run.pass);
  const isOn = useRun(runner, (run) => run.settings.listen);
  const isRunning = useRun(runner, (run) => run.status === "running");
  const sharesIn = wordTimer(useQuranText().ayah(pass.from).words, timing, reciter);
  const ayahMs = useRef(0);

  const { wordIndex } = pass.from;
  const opensSurah = followsBasmala(pass.from) && wordIndex === 0 && pass.round === 1;
  const cue: SoundCue = {
    id: pass.id,
    place: pass.from,
    from: { part: opensSurah ? "basmala" : "ayah", share: startOffsets(sharesIn(0))[wordIndex] },
    last,
  };

  const sound = useAyahSound(isOn ? cue : null, isRunning && pass.voice === "reciter", {
    onProgress({ part, share }, durationMs) {
      if (part === "basmala") return;
      ayahMs.current = durationMs;
      runner.send({ type: "follow", wordIndex: partAt(startOffsets(sharesIn(durationMs)), share) });
    },
    onOver(outcome) {
      const durationMs = ayahMs.current;
      ayahMs.current = 0;
      // "Your turn" gives each word the time that the reciter gave it.
      const turnsMs =
        durationMs > 0 ? sharesIn(durationMs).map((share) => (share * durationMs) / speed) : undefined;
      if (outcome === "ended") runner.send({ type: "finishPass", turnsMs });
      else runner.send({ type: outcome === "unavailable" ? "fallSilent" : "pause" });
    },
  });

  const turn = (listen: boolean) => runner.send({ type: "configure", settings: { listen } });

  function retry() {
    sound.allowRetry();
    // Turning it on again opens a new pass at the lit word.
    turn(false);
    turn(true);
    runner.send({ type: "resume" });
  }

  function setOn(listen: boolean) {
    turn(listen);
    remember(listen);
  }

  return { isOn, setOn, retry, waiting: sound.waiting, unavailable: sound.unavailable };
}
