import type { Language } from "@/types/quran";

import { useLanguage } from "./useLanguage";

export function useStrings<Strings>(table: Record<Language, Strings>) {
  return table[useLanguage()];
}
