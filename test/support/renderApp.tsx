import { act, renderRouter } from "expo-router/testing-library";
import { AppState, Platform } from "react-native";

import { ServicesContext } from "@/contexts/ServicesContext";

import { createTestServices } from "./testServices";

export const TAB_ROLE = Platform.OS === "ios" ? "button" : "tab";

const appStateListeners = new Set();

/** Lets timers, promises and the renders that they cause run. */
export async function pass(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
}

/** Sends the app to "background" or "inactive", back to "active", or gives it Android's "blur". */
export async function setAppState(state) {
  const event = state === "blur" ? "blur" : "change";
  if (event === "change") AppState.currentState = state;
  await act(async () => {
    for (const entry of [...appStateListeners]) if (entry.event === event) entry.listener(state);
  });
}

/**
 * Mounts the real routes at a link, on stand-in services and Jest's fake clock.
 * To relaunch, `unmount()` and render again with the same `services`.
 */
export async function renderApp(link = "/", services = createTestServices()) {
  AppState.currentState = "active";
  jest.spyOn(AppState, "addEventListener").mockImplementation((event, listener) => {
    const entry = { event, listener };
    appStateListeners.add(entry);
    return { remove: () => appStateListeners.delete(entry) };
  });
  const app = renderRouter("./app", {
    initialUrl: link,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  let isTextLoaded = false;
  void services.quranText.load().then(() => (isTextLoaded = true));
  do await pass(1);
  while (!isTextLoaded);
  await pass();
  return Object.assign(app, { services });
}
