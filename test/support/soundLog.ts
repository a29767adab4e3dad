import type { Page } from "@playwright/test";

interface SoundEvent {
  type: "playing" | "ended";
  /** The file's name when streamed, such as "002255.mp3", or "cached". */
  file: string;
  at: number;
  speed: number;
  keepsPitch: boolean;
  /** Whether a word was lit at that moment. */
  lit: boolean;
}

// The app's audio elements are never put in the page, so they are watched from their first play().
const WATCHER = `{
  window.soundLog = [];
  window.openSounds = new Set();
  const play = HTMLMediaElement.prototype.play;
  HTMLMediaElement.prototype.play = function () {
    const file = this.src.startsWith("blob:") ? "cached" : this.src.split("/").pop();
    const log = (type) => soundLog.push({
      type, file, at: performance.now(), speed: this.playbackRate, keepsPitch: this.preservesPitch,
      lit: document.querySelector("[data-testid=lit-word]") !== null,
    });
    const sound = { file, element: this };
    let hasEnded = false;
    openSounds.add(sound);
    this.addEventListener("playing", () => log("playing"), { once: true });
    // The app lets go of an element at the first sign of its end, before "ended" can fire.
    for (const type of ["timeupdate", "pause"]) {
      this.addEventListener(type, () => this.ended && !hasEnded && (hasEnded = true) && log("ended"), { capture: true });
    }
    this.addEventListener("emptied", () => openSounds.delete(sound));
    return play.call(this);
  };
}`;

/** Listens to what the browser really plays. Call it before the page loads. */
export async function watchSounds(page: Page) {
  await page.addInitScript(WATCHER);
  const events = () => page.evaluate<SoundEvent[]>("soundLog");
  return {
    events,
    /** The files that began to sound, in order. */
    heard: async () => (await events()).filter(({ type }) => type === "playing").map(({ file }) => file),
    sounding: () =>
      page.evaluate<{ file: string; share: number }[]>(`[...openSounds]
        .filter(({ element }) => !element.paused)
        .map(({ file, element }) => ({ file, share: element.currentTime / element.duration }))`),
  };
}
