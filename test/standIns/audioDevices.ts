import type { AudioFiles } from "@/services/audio/audioFiles";
import type { AudioDevices } from "@/services/audio/devices";
import type { SoundRequest, Speaker } from "@/services/audio/speaker";

const STEP_MS = 20;
const FILE_SCHEME = "memory:";

/** One whole frame of MP3, at 32 kbps and 32 kHz. */
const MP3_FRAME = Uint8Array.from({ length: 144 }, (_, index) => [0xff, 0xfb, 0x18][index] ?? 0);
const LOGIN_PAGE = new TextEncoder().encode("<html>Sign in to use this network</html>");

/** What a test can set and look at. */
interface AudioWorld {
  host: "up" | "stalled" | "loginPage" | "gone";
  /** What the system believes, which need not be the truth about the host. */
  seemsOffline: boolean;
  /** The system has paused the sound, as it does for a call. */
  held: boolean;
  clipMs: number;
  clipBytes: number;
  freeBytes: number;
  /** The size of each cached file, by its path. */
  disk: Map<string, number>;
  downloads: string[];
  played: SoundRequest[];
  sounding: Set<SoundRequest>;
}

const speakerIn = (world: AudioWorld): Speaker => ({
  play(request) {
    const host = () => (request.uri.startsWith(FILE_SCHEME) ? "up" : world.host);
    let playedMs = 0;
    const atMs = () => request.from * world.clipMs + playedMs;
    const timer = setInterval(() => {
      if (host() === "stalled" || world.held) return;
      if (host() !== "up") return request.onError();
      playedMs += STEP_MS * request.speed;
      if (atMs() >= world.clipMs) request.onEnd();
    }, STEP_MS);
    world.played.push(request);
    world.sounding.add(request);

    return {
      position: () =>
        playedMs > 0 ? { at: atMs() / 1000, duration: world.clipMs / 1000 } : { at: 0, duration: 0 },
      isHeld: () => world.held,
      stop() {
        clearInterval(timer);
        world.sounding.delete(request);
      },
    };
  },
});

const filesIn = (world: AudioWorld): AudioFiles => ({
  async download(url, path, { signal, accepts }) {
    world.downloads.push(url);
    if (world.host === "stalled") await new Promise((_, reject) => signal.addEventListener("abort", reject));
    if (world.host === "gone") throw new Error("The host cannot be reached");
    if (world.freeBytes < world.clipBytes) throw new Error("The disk is full");
    if (!accepts(world.host === "loginPage" ? LOGIN_PAGE : MP3_FRAME))
      throw new Error("The file was refused");
    world.disk.set(path, world.clipBytes);
    return world.clipBytes;
  },
  list: async () => [...world.disk.keys()],
  open: async (path) => (world.disk.has(path) ? { uri: FILE_SCHEME + path, close() {} } : null),
  remove: async (path) => void world.disk.delete(path),
  clear: async () => world.disk.clear(),
  freeBytes: async () => world.freeBytes,
});

/** A speaker, a disk and a network in memory. Sound moves with the timers, so fake ones drive it. */
export function createMemoryAudioDevices() {
  const returnListeners = new Set<() => void>();
  const world: AudioWorld = {
    host: "up",
    seemsOffline: false,
    held: false,
    clipMs: 4000,
    clipBytes: 32_000,
    freeBytes: Infinity,
    disk: new Map(),
    downloads: [],
    played: [],
    sounding: new Set(),
  };
  const devices: AudioDevices = {
    speaker: speakerIn(world),
    files: filesIn(world),
    connection: {
      seemsOffline: async () => world.seemsOffline,
      onReturn(listener) {
        returnListeners.add(listener);
        return () => returnListeners.delete(listener);
      },
    },
  };

  function setAirplaneMode(isOn: boolean) {
    world.seemsOffline = isOn;
    world.host = isOn ? "gone" : "up";
    if (!isOn) returnListeners.forEach((listener) => listener());
  }

  return { ...devices, world, setAirplaneMode };
}
