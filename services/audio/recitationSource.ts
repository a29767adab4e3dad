import Constants from "expo-constants";

import { defaultReciter, reciters, type ReciterId } from "@/constants/reciters";
import { ayahFileName } from "@/utils/recitation/clips";

export interface RecitationSource {
  /** The address of a static MP3 file. Throws when there is none to give. */
  getAyahUri(surah: number, ayah: number, reciter?: ReciterId): string;
}

export const hostedRecitationSource: RecitationSource = {
  getAyahUri(surah, ayah, reciter = defaultReciter) {
    const host: unknown = Constants.expoConfig?.extra?.audioHost;
    if (typeof host !== "string") throw new Error("The app config has no extra.audioHost");
    return `${host.replace(/\/$/, "")}/${reciters[reciter].folder}/${ayahFileName({ surah, ayah })}`;
  },
};
