import type { ReadingSurface } from "./surface";
import { firstWholeAyah, isOnScreen, showsEnd, SLACK, topAyah } from "./viewport";

/** A jump is over once the list has lain still for this long. */
const SETTLE_MS = 200;
const SHIFT_MS = 120;
const GLIDE_MS = 600;
const END_DWELL_MS = 3000;

/**
 * Tells the learner's own scrolling, which marks ayahs read, from a jump, which does not.
 *
 * A virtualised list only guesses the height of rows it has not drawn, so the ayah jumped to moves as they are
 * measured. A jump therefore holds its ayah at the top until the list is still or the learner takes over.
 */
export function createPlaceKeeper(surface: ReadingSurface, openedAt: number) {
  /** The top ayah; or the one jumped to, which near a surah's end cannot reach the top. */
  let place = openedAt;
  let top = openedAt;
  /** Where the top ayah lay when the list last told its offset. */
  let topY = 0;
  let motion: "held" | "gliding" | "shifting" | "free" = "held";
  /** The offset at which the last jump came to rest, until the learner moves from it. */
  let restedAt: number | undefined;
  let isWatched = false;
  let cancelMotion: (() => void) | undefined;
  let cancelDwell: (() => void) | undefined;

  function watchEnd() {
    const view = surface.view();
    if (isWatched && view && showsEnd(view)) {
      cancelDwell ??= surface.after(END_DWELL_MS, markEnd);
    } else {
      cancelDwell?.();
      cancelDwell = undefined;
    }
  }

  function markEnd() {
    const view = surface.view();
    if (view) surface.markRead(Math.min(place, firstWholeAyah(view)), view.ayahCount);
  }

  function noteTopY() {
    topY = surface.view()?.rowOf(top).y ?? 0;
  }

  function rest() {
    const view = surface.view();
    cancelMotion?.();
    motion = "free";
    top = view ? topAyah(view) : place;
    restedAt = view?.offset;
    noteTopY();
  }

  function hold() {
    const view = surface.view();
    cancelMotion?.();
    motion = "held";
    if (!view) return;
    const { y } = view.rowOf(place);
    if (Math.abs(y - view.offset) >= SLACK) surface.scrollTo(y, false);
    cancelMotion = surface.after(SETTLE_MS, rest);
  }

  function moveTo(ayah: number) {
    place = ayah;
    surface.keepPlace(ayah);
  }

  function readOn() {
    const view = surface.view();
    if (!view || view.offset === restedAt) return;
    restedAt = undefined;
    const reached = topAyah(view);
    if (reached === top) return;
    if (reached > top) surface.markRead(top, reached - 1);
    top = reached;
    noteTopY();
    moveTo(reached);
  }

  /** Until the offset has caught up with a shift of the rows, it names the wrong ayah. */
  function waitOutShift() {
    const view = surface.view();
    const shift = view ? view.rowOf(top).y - topY : 0;
    if (!view || Math.abs(shift) < SLACK) return;
    surface.makeUpForShift(view.offset + shift);
    if (motion === "shifting") return;
    motion = "shifting";
    cancelMotion = surface.after(SHIFT_MS, () => {
      motion = "free";
      readOn();
    });
  }

  return {
    /** The learner has begun to scroll. */
    release() {
      if (motion === "held" || motion === "gliding") rest();
      restedAt = undefined;
    },
    currentAyah: () => place,
    /** The rows are about to change their heights. */
    hold,
    laidOut() {
      if (motion === "held" || (motion === "free" && restedAt !== undefined)) hold();
      else if (motion !== "gliding") waitOutShift();
      watchEnd();
    },
    scrolled() {
      noteTopY();
      if (motion === "held") hold();
      if (motion === "free") readOn();
      watchEnd();
    },
    /** Whether the Reader is in front of the learner. */
    setWatched(watched: boolean) {
      isWatched = watched;
      watchEnd();
    },
    jumpTo(ayah: number) {
      moveTo(ayah);
      hold();
    },
    /** Goes along with a recitation, unless the learner has scrolled away from it. */
    follow(ayah: number) {
      const view = surface.view();
      if (!view || !isOnScreen(view, Math.max(1, ayah - 1))) return;
      moveTo(ayah);
      cancelMotion?.();
      motion = "gliding";
      surface.scrollTo(view.rowOf(ayah).y, true);
      cancelMotion = surface.after(GLIDE_MS, hold);
    },
  };
}
