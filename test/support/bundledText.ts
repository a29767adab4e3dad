import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import type { BundledAyah } from "@/types/quran";
import { indexText } from "@/utils/quran/text";

export const TEXT_FOLDER = join(__dirname, "../../assets/quran");

/** The app's own text, read at once, for tests to take their expected words from. */
export const bundledText = indexText(
  readdirSync(TEXT_FOLDER)
    .filter((name) => /^juz-\d+\.json$/.test(name))
    .sort()
    .flatMap((name): BundledAyah[] => JSON.parse(readFileSync(join(TEXT_FOLDER, name), "utf8"))),
);
