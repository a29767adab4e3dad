import type { Viewport } from "./viewport";

/** What the Reader's rules need of a list, the store and a timer. */
export interface ReadingSurface {
  /** Undefined while the list is not laid out. */
  view(): Viewport | undefined;
  scrollTo(offset: number, animated: boolean): void;
  /** Rows above the screen have changed their heights, and this offset would show what was shown before. */
  makeUpForShift(offset: number): void;
  keepPlace(ayah: number): void;
  markRead(first: number, last: number): void;
  /** Runs `then` after a delay, unless the returned function is called first. */
  after(ms: number, then: () => void): () => void;
}
