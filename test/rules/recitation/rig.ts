import { createRecitationSystem } from "@/services/audio/recitationSystem";
import type { Recital, RecitalPoint } from "@/services/audio/recitationPlayer";
import { systemClock } from "@/services/clock";
import { createAppStore } from "@/store";
import { cacheTableOf } from "@/store/cacheTable";
import { createMemoryAudioDevices } from "@/test/standIns/audioDevices";
import { ayahFileName } from "@/utils/recitation/clips";

/** The real player, cache and downloader, on devices in memory. */
export function createRig() {
  const devices = createMemoryAudioDevices();
  const table = cacheTableOf(createAppStore("en"));
  const source = { getAyahUri: (surah: number, ayah: number) => ayahFileName({ surah, ayah }) };
  const system = createRecitationSystem({ ...devices, table, source, clock: systemClock });

  function play(surah: number, ayah: number, changes: Partial<Recital> = {}) {
    const events: string[] = [];
    const points: RecitalPoint[] = [];
    const stop = system.player.play({
      place: { surah, ayah },
      from: { part: "ayah", share: 0 },
      reciter: "alafasy",
      speed: 1,
      ahead: [],
      cachedOnly: false,
      onProgress: (point) => points.push(point),
      onStall() {},
      onRetry: () => events.push("retry"),
      onOver: (outcome) => events.push(outcome),
      ...changes,
    });
    return { events, points, stop };
  }

  /** The cached files, after checking that the entries name just the same ones. */
  function cached() {
    const files = [...devices.world.disk.keys()].sort();
    expect(
      table
        .entries()
        .map((entry) => entry.filePath)
        .sort(),
    ).toEqual(files);
    return files;
  }

  return {
    ...devices,
    ...system,
    source,
    play,
    cached,
    played: () => devices.world.played.map(({ uri }) => uri),
  };
}

export const wait = (ms: number) => jest.advanceTimersByTimeAsync(ms);
