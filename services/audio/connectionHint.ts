import { addNetworkStateListener, getNetworkStateAsync } from "expo-network";

/** What the system believes about the network. It can be wrong, so a request is always tried. */
export interface ConnectionHint {
  seemsOffline(): Promise<boolean>;
  /** Returns the way to stop listening. */
  onReturn(listener: () => void): () => void;
}

export const systemConnectionHint: ConnectionHint = {
  seemsOffline: () =>
    getNetworkStateAsync().then(
      (state) => state.isConnected === false,
      () => false,
    ),

  onReturn(listener) {
    // Phones report the present state to every new listener; only a change counts as a return.
    let before = getNetworkStateAsync().catch(() => undefined);
    const subscription = addNetworkStateListener((state) => {
      void before.then((last) => {
        const changed = last?.type !== state.type || last?.isInternetReachable !== state.isInternetReachable;
        if (changed && state.isInternetReachable) listener();
      });
      before = Promise.resolve(state);
    });
    return () => subscription.remove();
  },
};
