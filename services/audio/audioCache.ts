import { AUDIO_CACHE_CAP_BYTES, AUDIO_TIMEOUT_MS } from "@/constants/audioLimits";
import type { Clock } from "@/services/clock";
import type { AudioCacheEntry } from "@/types/learner";
import { toInstant } from "@/utils/localDate";
import { clipPath, isListed, type Clip } from "@/utils/recitation/clips";
import { pathsToEvict } from "@/utils/recitation/eviction";
import { isWholeMp3 } from "@/utils/recitation/mp3";

import type { AudioFiles, OpenAudioFile } from "./audioFiles";
import type { RecitationSource } from "./recitationSource";

/** The stored AudioCacheEntry table. */
export interface CacheTable {
  entries(): readonly AudioCacheEntry[];
  put(entries: AudioCacheEntry[]): void;
  remove(paths: string[]): void;
}

interface CacheParts {
  files: AudioFiles;
  source: RecitationSource;
  table: CacheTable;
  clock: Clock;
}

interface Arrival {
  controller: AbortController;
  dataListeners: (() => void)[];
}

export type AudioCache = ReturnType<typeof createAudioCache>;

/** Keeps the files and their entries in step. Only `clear` rejects: a faulty disk must not stop a stream. */
export function createAudioCache({ files, source, table, clock }: CacheParts) {
  const arriving = new Map<string, Arrival & { done: Promise<boolean> }>();
  const inUse = new Set<{ path: string }>();
  let firstCheck: Promise<void> | undefined;

  const timestamp = () => toInstant(clock.now());
  const listedPaths = () => table.entries().map((entry) => entry.filePath);
  const has = (clip: Clip) => isListed(table.entries(), clip);
  const checked = () => (firstCheck ??= reconcile());

  async function discard(paths: string[]) {
    if (paths.length === 0) return;
    table.remove(paths);
    await Promise.allSettled(paths.map((path) => files.remove(path)));
  }

  /** Drops entries whose file the system removed, and files that a crash left without an entry. */
  async function reconcile() {
    const listedBefore = listedPaths();
    const found = await files.list().catch(() => null);
    if (!found) return;
    const onDisk = new Set(found);
    const listed = new Set(listedPaths());
    const isArriving = (file: string) => [...arriving.keys()].some((path) => file.startsWith(path));
    await discard([
      ...listedBefore.filter((path) => !onDisk.has(path)),
      ...found.filter((file) => !listed.has(file) && !isArriving(file)),
    ]);
  }

  function touch(clips: Clip[]) {
    const paths = new Set(clips.map(clipPath));
    const lastUsedAt = timestamp();
    const used = table.entries().filter((entry) => paths.has(entry.filePath));
    if (used.length > 0) table.put(used.map((entry) => ({ ...entry, lastUsedAt })));
  }

  async function receive(clip: Clip, { controller, dataListeners }: Arrival): Promise<boolean> {
    const filePath = clipPath(clip);
    const startTimeout = () => setTimeout(() => controller.abort(), AUDIO_TIMEOUT_MS);
    let timeout = startTimeout();
    try {
      const bytes = await files.download(source.getAyahUri(clip.surah, clip.ayah, clip.reciter), filePath, {
        signal: controller.signal,
        accepts: isWholeMp3,
        onData() {
          clearTimeout(timeout);
          timeout = startTimeout();
          dataListeners.forEach((listener) => listener());
        },
      });
      table.put([{ ...clip, filePath, bytes, lastUsedAt: timestamp() }]);
    } catch {
      return false;
    } finally {
      clearTimeout(timeout);
    }
    const isPlaying = (path: string) => [...inUse].some((use) => use.path === path);
    await discard(pathsToEvict(table.entries(), AUDIO_CACHE_CAP_BYTES, isPlaying));
    return true;
  }

  /** Resolves to whether the clip is now cached. Callers share one download; the one that began it can abort it. */
  async function store(clip: Clip, { signal, onData }: { signal?: AbortSignal; onData?: () => void } = {}) {
    await checked();
    if (has(clip)) return true;
    if (signal?.aborted) return false;

    const path = clipPath(clip);
    const shared = arriving.get(path);
    if (shared && !shared.controller.signal.aborted) {
      if (onData) shared.dataListeners.push(onData);
      return shared.done;
    }

    const arrival: Arrival = { controller: new AbortController(), dataListeners: onData ? [onData] : [] };
    const abort = () => arrival.controller.abort();
    signal?.addEventListener("abort", abort);
    const done = receive(clip, arrival);
    arriving.set(path, { ...arrival, done });
    const stored = await done;
    signal?.removeEventListener("abort", abort);
    if (arriving.get(path)?.done === done) arriving.delete(path);
    return stored;
  }

  /** The cached file, safe from eviction until it is closed. */
  async function open(clip: Clip): Promise<OpenAudioFile | null> {
    if (!has(clip)) return null;
    const use = { path: clipPath(clip) };
    inUse.add(use);
    const file = await files.open(use.path).catch(() => null);
    const close = () => {
      inUse.delete(use);
      file?.close();
    };
    if (file) return { uri: file.uri, close };
    close();
    await discard([use.path]);
    return null;
  }

  async function clear() {
    const unfinished = [...arriving.values()];
    unfinished.forEach(({ controller }) => controller.abort());
    await Promise.all(unfinished.map(({ done }) => done));
    await files.clear();
    table.remove(listedPaths());
  }

  return { open, store, touch, reconcile, clear, forget: (clip: Clip) => discard([clipPath(clip)]) };
}
