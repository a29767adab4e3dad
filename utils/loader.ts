import { createListeners } from "./listeners";

interface LoadState<Value> {
  value?: Value;
  /** The last load failed, and no other has begun. */
  failed: boolean;
}

export interface Loader<Value> {
  /** Begins the one load, or a new one after a failure. Resolves with nothing when it fails. */
  load(): Promise<Value | undefined>;
  getState(): LoadState<Value>;
  subscribe(listener: () => void): () => void;
}

export function createLoader<Value>(read: () => Promise<Value>): Loader<Value> {
  const { notify, subscribe } = createListeners();
  let state: LoadState<Value> = { failed: false };
  let loading: Promise<Value | undefined> | undefined;

  function publish(next: LoadState<Value>) {
    state = next;
    notify();
    return next.value;
  }

  return {
    load() {
      if (state.failed) {
        loading = undefined;
        publish({ failed: false });
      }
      return (loading ??= read().then(
        (value) => publish({ value, failed: false }),
        () => publish({ failed: true }),
      ));
    },
    getState: () => state,
    subscribe,
  };
}
