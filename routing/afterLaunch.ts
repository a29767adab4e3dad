import { hide } from "expo-splash-screen";

import type { AppServices } from "@/services";
import { isWakeLockHeld } from "@/services/wakeLock";

import { pushedRoutes } from ".";

/** Long enough for the frame in progress to reach the screen, and for a waiting tap to go first. */
const AFTER_FRAME_MS = 50;

const nextLull = () =>
  new Promise((resolve) => requestAnimationFrame(() => setTimeout(resolve, AFTER_FRAME_MS)));

/** All that the first screen does not wait for. A screen that needs any of it sooner asks for it itself. */
export async function afterLaunch({ quranText }: AppServices) {
  hide();
  await nextLull();
  const [pushed] = await Promise.all([pushedRoutes.load(), quranText.load()]);
  for (const warmUp of pushed?.warmUps ?? []) {
    await nextLull();
    // A session or a recitation is running, and a word would be late.
    if (isWakeLockHeld()) return;
    warmUp();
  }
}
