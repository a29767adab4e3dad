/** Long enough for the frame in progress to reach the screen, and for a waiting tap to go first. */
const AFTER_FRAME_MS = 50;

/** Runs `work` once what has just been rendered is on screen. Returns a function that cancels it. */
export function afterDrawing(work: () => void) {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const frame = requestAnimationFrame(() => (timer = setTimeout(work, AFTER_FRAME_MS)));
  return () => {
    cancelAnimationFrame(frame);
    clearTimeout(timer);
  };
}
