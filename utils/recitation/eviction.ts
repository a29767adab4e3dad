import type { AudioCacheEntry } from "@/types/learner";

export const totalBytes = (entries: readonly AudioCacheEntry[]) =>
  entries.reduce((sum, entry) => sum + entry.bytes, 0);

/** The least recently used files that must go for the rest to fit under the cap. */
export function pathsToEvict(
  entries: readonly AudioCacheEntry[],
  capBytes: number,
  isInUse: (path: string) => boolean,
): string[] {
  let excess = totalBytes(entries) - capBytes;
  if (excess <= 0) return [];

  const oldestFirst = entries
    .filter((entry) => !isInUse(entry.filePath))
    .sort((a, b) => Number(a.lastUsedAt > b.lastUsedAt) - Number(a.lastUsedAt < b.lastUsedAt));
  const paths: string[] = [];
  for (const entry of oldestFirst) {
    if (excess <= 0) break;
    paths.push(entry.filePath);
    excess -= entry.bytes;
  }
  return paths;
}
