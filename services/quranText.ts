import type { BundledAyah, QuranText } from "@/types/quran";
import { createListeners } from "@/utils/listeners";
import { indexText } from "@/utils/quran/text";
import { importAyahs } from "./juzFiles";

interface QuranTextState {
  text?: QuranText;
  /** The last load failed, and no other has begun. */
  failed: boolean;
}

interface QuranTextLoader {
  /** Begins the one load, or a new one after a failure. Resolves with nothing when it fails. */
  load(): Promise<QuranText | undefined>;
  getState(): QuranTextState;
  subscribe(listener: () => void): () => void;
}

export function createQuranText(read: () => Promise<BundledAyah[]> = importAyahs): QuranTextLoader {
  const { notify, subscribe } = createListeners();
  let state: QuranTextState = { failed: false };
  let loading: Promise<QuranText | undefined> | undefined;

  function publish(next: QuranTextState) {
    state = next;
    notify();
    return next.text;
  }

  return {
    load() {
      if (state.failed) {
        loading = undefined;
        publish({ failed: false });
      }
      return (loading ??= read().then(
        (ayahs) => publish({ text: indexText(ayahs), failed: false }),
        () => publish({ failed: true }),
      ));
    },
    getState: () => state,
    subscribe,
  };
}
