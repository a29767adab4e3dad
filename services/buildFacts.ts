import Constants from "expo-constants";

/** What the About screens tell of this build. */
export function buildFacts() {
  const { version = "", extra } = Constants.expoConfig ?? {};
  const audioSite = String(extra?.audioHost).split("/")[2] ?? "";
  return { version, audioSite };
}
