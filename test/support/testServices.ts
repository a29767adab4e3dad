import { systemClock } from "@/services/clock";
import { createQuranText } from "@/services/quranText";
import { createMemoryAudioDevices } from "@/test/standIns/audioDevices";
import { createStandInRecitationSource } from "@/test/standIns/recitationSource";
import { createReminderStandIn } from "@/test/standIns/reminders";
import { createStandInStorage } from "@/test/standIns/storage";

const quranText = createQuranText();

/** A fresh install's services, with a stand-in for every device. */
export function createTestServices(replaced = {}) {
  return {
    audio: createMemoryAudioDevices(),
    recitationSource: createStandInRecitationSource(),
    clock: systemClock,
    locale: "en",
    quranText,
    reminders: createReminderStandIn(),
    storage: createStandInStorage(),
    ...replaced,
  };
}
