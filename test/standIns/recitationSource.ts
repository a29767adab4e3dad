import { Asset } from "expo-asset";

import type { RecitationSource } from "@/services/audio/recitationSource";

/** Gives every ayah the same few seconds of soft ticks, which no one could take for a recitation. */
export function createStandInRecitationSource() {
  const source = {
    offline: false,
    getAyahUri(): string {
      if (source.offline) throw new Error("The stand-in recitation source is offline");
      return Asset.fromModule(require("./ticks.mp3")).uri;
    },
  };
  return source satisfies RecitationSource;
}
