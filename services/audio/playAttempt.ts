import { AUDIO_TIMEOUT_MS } from "@/constants/audioLimits";
import type { Clock } from "@/services/clock";
import type { Clip } from "@/utils/recitation/clips";

import type { AudioCache } from "./audioCache";
import type { ConnectionHint } from "./connectionHint";
import type { RecitationSource } from "./recitationSource";
import type { Speaker } from "./speaker";

/** The player's own status events are too far apart to lead a highlight. */
const POLL_MS = 40;
/** A silence longer than any gap between two cached ayahs. */
const STALL_MS = 600;
/** When the system says there is no network, a request gets only this long to prove it wrong. */
const OFFLINE_TIMEOUT_MS = 3000;

export interface PlayerParts {
  speaker: Speaker;
  connection: ConnectionHint;
  source: RecitationSource;
  cache: AudioCache;
  clock: Clock;
}

interface Attempt {
  clip: Clip;
  speed: number;
  from: number;
  cachedOnly: boolean;
  signal: AbortSignal;
  onProgress(share: number, durationMs: number): void;
  onStall(): void;
}

/** "overtaken": the cached copy arrived while the stream stood still. */
export type AttemptResult = "ended" | "failed" | "held" | "overtaken" | "stopped";

function watchSound(parts: PlayerParts, attempt: Attempt, cachedUri: string | undefined) {
  const { speaker, connection, source, cache, clock } = parts;
  const { clip, speed, from, signal } = attempt;

  return new Promise<AttemptResult>((resolve) => {
    const uri = cachedUri ?? source.getAyahUri(clip.surah, clip.ayah, clip.reciter);
    const sound = speaker.play({
      uri,
      speed,
      from,
      onEnd: () => settle("ended"),
      onError: () => settle("failed"),
    });
    const copy = new AbortController();
    const timer = setInterval(poll, POLL_MS);
    const stop = () => settle("stopped");
    let timeoutMs = AUDIO_TIMEOUT_MS;
    let heardUpTo = 0;
    let heardAt = clock.monotonic();
    let dataAt = heardAt;
    let copyArrived = false;

    function settle(result: AttemptResult) {
      clearInterval(timer);
      signal.removeEventListener("abort", stop);
      sound.stop();
      const skippedUnheard = result === "stopped" && heardUpTo === 0;
      if (result === "failed" || skippedUnheard) copy.abort();
      resolve(result);
    }

    function poll() {
      const now = clock.monotonic();
      const { at, duration } = sound.position();
      if (at !== heardUpTo) {
        heardUpTo = at;
        heardAt = now;
        timeoutMs = AUDIO_TIMEOUT_MS;
        attempt.onProgress(duration > 0 ? Math.min(1, at / duration) : from, duration * 1000);
      } else if (now - heardAt >= STALL_MS) {
        if (sound.isHeld()) settle("held");
        else if (copyArrived) settle("overtaken");
        else if (now - Math.max(heardAt, dataAt) >= timeoutMs) settle("failed");
        else attempt.onStall();
      }
    }

    signal.addEventListener("abort", stop);
    if (cachedUri) return;
    void connection.seemsOffline().then((offline) => {
      if (offline) timeoutMs = OFFLINE_TIMEOUT_MS;
    });
    void cache
      .store(clip, { signal: copy.signal, onData: () => (dataAt = clock.monotonic()) })
      .then((stored) => {
        copyArrived = stored;
      });
  });
}

/** One try at one clip: from the cache if it is there, else streamed while a copy is cached. */
export async function playAttempt(parts: PlayerParts, attempt: Attempt): Promise<AttemptResult> {
  const file = await parts.cache.open(attempt.clip);
  try {
    if (attempt.signal.aborted) return "stopped";
    if (!file && attempt.cachedOnly) return "failed";
    const result = await watchSound(parts, attempt, file?.uri);
    if (file && result === "failed") await parts.cache.forget(attempt.clip);
    return result;
  } catch {
    return "failed";
  } finally {
    file?.close();
  }
}
