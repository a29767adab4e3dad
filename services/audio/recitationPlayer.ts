import type { ReciterId } from "@/constants/reciters";
import type { AyahPlace } from "@/types/quran";
import { BASMALA } from "@/utils/quran/surahs";
import { clipOf } from "@/utils/recitation/clips";
import { withBasmala } from "@/utils/recitation/playOrder";

import { playAttempt, type AttemptResult, type PlayerParts } from "./playAttempt";

/** A request repeated at once tends to fail the same way, and before the learner has read why. */
const RETRY_PAUSE_MS = 1500;

export interface RecitalPoint {
  part: "basmala" | "ayah";
  /** From 0 to 1 of that part's duration. */
  share: number;
}

export interface Recital {
  place: AyahPlace;
  from: RecitalPoint;
  reciter: ReciterId;
  speed: number;
  /** Fetched quietly once this ayah is heard. */
  ahead: AyahPlace[];
  /** After a failure: what is not cached is unavailable at once, with no wait. */
  cachedOnly: boolean;
  /** The duration is that at normal speed, and 0 while it is unknown. */
  onProgress(point: RecitalPoint, durationMs: number): void;
  onStall(): void;
  onRetry(): void;
  /** "interrupted": by the system or by another recital. Not called once stopped. */
  onOver(outcome: "ended" | "unavailable" | "interrupted"): void;
}

async function playPart(parts: PlayerParts, recital: Recital, signal: AbortSignal): Promise<AttemptResult> {
  const { place, reciter, speed, ahead, cachedOnly, onStall } = recital;
  const { part } = recital.from;
  const clip = clipOf(part === "basmala" ? BASMALA : place, reciter);
  let from = recital.from.share;
  let heard = false;
  let retried = false;

  function onProgress(share: number, durationMs: number) {
    from = share;
    recital.onProgress({ part, share }, durationMs);
    if (heard) return;
    heard = true;
    parts.cache.touch([clip]);
    const upcoming = part === "basmala" ? [place] : withBasmala(ahead);
    upcoming.forEach((next) => void parts.cache.store(clipOf(next, reciter)));
  }

  for (;;) {
    const result = await playAttempt(parts, { clip, speed, from, cachedOnly, signal, onProgress, onStall });
    if (result === "overtaken") continue;
    if (result !== "failed" || retried || cachedOnly) return result;
    if ((await parts.connection.seemsOffline()) || signal.aborted) return result;
    retried = true;
    recital.onRetry();
    await new Promise((resolve) => setTimeout(resolve, RETRY_PAUSE_MS));
  }
}

async function playParts(parts: PlayerParts, recital: Recital, signal: AbortSignal): Promise<AttemptResult> {
  const result = await playPart(parts, recital, signal);
  if (recital.from.part === "ayah" || result === "held" || signal.aborted) return result;
  // A basmala that cannot be had does not silence a cached ayah, and brings no second wait.
  const cachedOnly = recital.cachedOnly || result === "failed";
  return playPart(parts, { ...recital, cachedOnly, from: { part: "ayah", share: 0 } }, signal);
}

/** The app's one player: starting a recital interrupts the one before. */
export function createRecitationPlayer(parts: PlayerParts) {
  let interrupt: (() => void) | undefined;

  return {
    /** Returns the way to stop it. */
    play(recital: Recital): () => void {
      interrupt?.();
      const controller = new AbortController();
      const close: Recital["onOver"] = (outcome) => {
        if (controller.signal.aborted) return;
        controller.abort();
        recital.onOver(outcome);
      };
      interrupt = () => close("interrupted");
      void playParts(parts, recital, controller.signal).then((result) => {
        if (result === "failed") close("unavailable");
        else close(result === "ended" ? "ended" : "interrupted");
      });
      return () => controller.abort();
    },

    interrupt: () => interrupt?.(),
  };
}
