import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync, type AudioStatus } from "expo-audio";
import { Platform } from "react-native";

export interface SoundRequest {
  uri: string;
  speed: number;
  /** Where to begin, as a share of the duration. */
  from: number;
  onEnd(): void;
  onError(): void;
}

export interface Sound {
  /** In seconds. Both are 0 until the sound starts, and a stream may never tell its duration. */
  position(): { at: number; duration: number };
  /** Paused by the system: a call, another app, or a browser that wants a tap first. */
  isHeld(): boolean;
  stop(): void;
}

/** There is no pause, because expo-audio restarts a paused player by itself after the background. */
export interface Speaker {
  play(request: SoundRequest): Sound;
}

function startSound({ uri, speed, from, onEnd, onError }: SoundRequest, modeSet: Promise<void>): Sound {
  // Without this, iOS would hand the speaker back to another app's music between two ayahs.
  const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
  let stage: "loading" | "seeking" | "playing" | "over" = "loading";
  let duration = 0;

  function finish(report: () => void) {
    if (stage === "over") return;
    stage = "over";
    report();
  }

  async function begin() {
    stage = "seeking";
    if (from > 0) await player.seekTo(from * duration, 0, 0);
    await modeSet;
    if (stage !== "seeking") return;
    stage = "playing";
    // Only "high" keeps the pitch in a browser.
    player.setPlaybackRate(speed, "high");
    player.play();
  }

  function onStatus(status: Partial<AudioStatus>) {
    duration = status.duration || duration;
    if (status.error) finish(onError);
    else if (status.didJustFinish) finish(onEnd);
    // iOS refuses to play during a call. That is no fault of the file: it stays paused, and so counts as held.
    else if (status.isLoaded && stage === "loading") begin().catch(() => {});
  }

  const subscription = player.addListener("playbackStatusUpdate", onStatus);
  if (player.isLoaded) onStatus({ isLoaded: true, duration: player.duration });

  return {
    position: () => (stage === "playing" ? { at: player.currentTime, duration } : { at: 0, duration: 0 }),
    isHeld: () => stage === "playing" && player.paused && !player.isBuffering,
    stop() {
      stage = "over";
      subscription.remove();
      player.pause();
      // remove() only takes it off the module's list; release() frees the decoder, of which Android has few.
      player.remove();
      player.release();
    },
  };
}

/** Longer than the gap between two ayahs. */
const HAND_BACK_AFTER_MS = 1000;

/** Lets the app that the recitation interrupted go on. On Android the same call would forbid all later sound. */
function handSpeakerBack() {
  if (Platform.OS === "ios") setIsAudioActiveAsync(false).catch(() => {});
}

export function createSpeaker(): Speaker {
  let modeSet: Promise<void> | undefined;
  let handBack: ReturnType<typeof setTimeout> | undefined;
  const sounding = new Set<Sound>();

  return {
    play(request) {
      clearTimeout(handBack);
      modeSet ??= setAudioModeAsync({
        playsInSilentMode: true,
        shouldPlayInBackground: false,
        interruptionMode: "doNotMix",
      }).catch(() => {
        // It still plays in the default mode, and the next sound asks again.
        modeSet = undefined;
      });
      const sound = startSound(request, modeSet);
      sounding.add(sound);
      return {
        ...sound,
        stop() {
          if (!sounding.delete(sound)) return;
          sound.stop();
          if (sounding.size === 0) handBack = setTimeout(handSpeakerBack, HAND_BACK_AFTER_MS);
        },
      };
    },
  };
}
