/** A stretch of the scrolling content, from its top. */
export interface Band {
  y: number;
  height: number;
}

/** As shares of the room around the word: it may sink this far, and is then brought back up to here. */
const LOWEST = 0.7;
const RESTING = 0.2;

const holds = (view: Band, band: Band) => band.y >= view.y && band.y + band.height <= view.y + view.height;

/**
 * Where to scroll to keep the lit word in view, and all of its ayah when that fits. Null to stay.
 * A word that is out of sight is jumped to, since a glide would outlast its turn.
 */
export function followScroll(view: Band, ayah: Band, word: Band): { offset: number; glide: boolean } | null {
  const room = Math.max(0, view.height - word.height);
  const ayahFits = ayah.height <= view.height;
  const isSettled = ayahFits ? holds(view, ayah) : word.y >= view.y && word.y <= view.y + room * LOWEST;
  if (isSettled) return null;

  const opensAyah = word.y - ayah.y <= room * LOWEST;
  const offset = ayahFits || opensAyah ? ayah.y : word.y - room * RESTING;
  return Math.abs(offset - view.y) < 1 ? null : { offset, glide: holds(view, word) };
}
