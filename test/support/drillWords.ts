import type { AyahSpan, TashkeelLevel } from "@/types/quran";
import { ayahsIn } from "@/utils/quran/places";
import { atTashkeel, wordAlone } from "@/utils/quran/tashkeel";

import { bundledText } from "./bundledText";

/** A passage's words as a drill shows them. */
export const drillWords = (span: AyahSpan, level: TashkeelLevel = 1) =>
  ayahsIn(span).flatMap((place) =>
    bundledText.ayah(place).words.map((word) => atTashkeel(wordAlone(word), level)),
  );

export const ANY_HARAKAH = /[\u064B-\u0653\u0656-\u065F\u0670\u06D6-\u06ED\u08F0-\u08F3]/;
