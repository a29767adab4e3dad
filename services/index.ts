import { createAudioDevices } from "./audio/devices";
import { hostedRecitationSource } from "./audio/recitationSource";
import { systemClock } from "./clock";
import { deviceLanguage } from "./locale";
import { createQuranText } from "./quranText";
import { createReminders } from "./reminders";
import { createStorageDevices } from "./storage";

/** The real services. An entry may replace any of them before it launches the app. */
export function createServices() {
  return {
    audio: createAudioDevices(),
    recitationSource: hostedRecitationSource,
    clock: systemClock,
    locale: deviceLanguage(),
    quranText: createQuranText(),
    reminders: createReminders(),
    storage: createStorageDevices(),
  };
}

export type AppServices = ReturnType<typeof createServices>;
