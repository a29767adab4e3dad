/** A surah's list as it lies on screen. Ayahs are numbered from 1, and lengths are in points. */
export interface Viewport {
  offset: number;
  height: number;
  ayahCount: number;
  rowOf(ayah: number): { y: number; height: number };
}

/** Offsets are rounded to pixels, so a row can miss an edge by this much and still be at it. */
export const SLACK = 2;

function bottomOf(view: Viewport, ayah: number) {
  const { y, height } = view.rowOf(ayah);
  return y + height;
}

/** The first ayah that has not left by the top. */
export function topAyah(view: Viewport): number {
  let ayah = 1;
  while (ayah < view.ayahCount && bottomOf(view, ayah) <= view.offset + SLACK) ayah++;
  return ayah;
}

/** The first ayah whose beginning is still on screen. */
export function firstWholeAyah(view: Viewport): number {
  const top = topAyah(view);
  return view.rowOf(top).y < view.offset - SLACK ? top + 1 : top;
}

export const isOnScreen = (view: Viewport, ayah: number) =>
  bottomOf(view, ayah) > view.offset && view.rowOf(ayah).y < view.offset + view.height;

export const showsEnd = (view: Viewport) =>
  bottomOf(view, view.ayahCount) <= view.offset + view.height + SLACK;
