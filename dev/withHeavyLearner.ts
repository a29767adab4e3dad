import type { AppServices } from "@/services";
import { storedEntriesFor } from "@/test/support/storedData";
import { heavyLearner } from "./heavyLearner";

/** Services whose storage, when it is empty at launch, is first filled with years of practice. */
export function withHeavyLearner(services: AppServices, years: number): AppServices {
  const { storage, quranText, clock } = services;

  async function claim(onWait: () => void) {
    await storage.claim(onWait);
    const isEmpty = (await storage.keyValues.keys()).length === 0;
    const text = isEmpty && (await quranText.load());
    if (!text) return;
    for (const [key, value] of storedEntriesFor(heavyLearner(text, years, clock.now()))) {
      await storage.keyValues.set(key, value);
    }
  }

  return { ...services, storage: { ...storage, claim } };
}
