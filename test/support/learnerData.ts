import { heavyLearner } from "@/dev/heavyLearner";
import type { StorageDevices } from "@/services/storage";
import { createLearnerData } from "@/store/persistence";
import { bundledText } from "./bundledText";

export const NOW = new Date(2027, 2, 10, 15).getTime();

/** The heavy learner after so many days. From 28 days on, its reviews fill a sealed page. */
export const learnerOf = (days: number) => heavyLearner(bundledText, days / 365, NOW);

/** What the app does with its data at launch, without any screen. */
export async function launchData(storage: StorageDevices, now = NOW) {
  const clock = { now: () => now, monotonic: () => 0 };
  const data = createLearnerData({
    storage,
    clock,
    language: "en",
    clearElsewhere: () => [],
    afterFrame: (write) => write(),
  });
  data.watch();
  await data.open();
  return data;
}
