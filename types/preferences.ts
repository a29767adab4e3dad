import * as z from "zod/mini";

import { ayahRepeatChoices, highlightTimings, recitationSpeeds } from "@/constants/guidedOptions";
import { ARABIC_SIZE_RANGE, MINUTES_RANGE, PACE_RANGE } from "@/constants/limits";
import { reciterIds } from "@/constants/reciters";
import { intBetween, tashkeelField } from "@/types/fields";

const languageField = z.enum(["en", "fr"]);

export const preferencesSchema = z.object({
  transLang: languageField,
  showTranslation: z.boolean(),
  showTranslit: z.boolean(),
  tashkeel: tashkeelField,
  defaultWpm: intBetween(PACE_RANGE),
  defaultDurationMin: intBetween(MINUTES_RANGE),
  theme: z.enum(["system", "light", "dark"]),
  language: languageField,
  arabicSize: intBetween(ARABIC_SIZE_RANGE),
  reviewTashkeel: tashkeelField,
  reciter: z.enum(reciterIds),
  listenAlong: z.boolean(),
  recitationSpeed: z.literal(recitationSpeeds),
  ayahRepeats: z.literal(ayahRepeatChoices),
  yourTurn: z.boolean(),
  highlightTiming: z.enum(highlightTimings),
});

export type Preferences = z.infer<typeof preferencesSchema>;
