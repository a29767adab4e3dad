import { Platform } from "react-native";

import type { AudioFiles } from "./audioFiles";
import { createBrowserAudioFiles } from "./browserAudioFiles";
import { systemConnectionHint, type ConnectionHint } from "./connectionHint";
import { createPhoneAudioFiles } from "./phoneAudioFiles";
import { createSpeaker, type Speaker } from "./speaker";

export interface AudioDevices {
  speaker: Speaker;
  files: AudioFiles;
  connection: ConnectionHint;
}

/** Touches no library until a device is first used. */
export function createAudioDevices(): AudioDevices {
  return {
    speaker: createSpeaker(),
    files: Platform.OS === "web" ? createBrowserAudioFiles() : createPhoneAudioFiles(),
    connection: systemConnectionHint,
  };
}
