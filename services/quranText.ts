import { createLoader } from "@/utils/loader";
import { indexText } from "@/utils/quran/text";

import { importAyahs } from "./juzFiles";

export const createQuranText = (read = importAyahs) => createLoader(async () => indexText(await read()));
