import { use } from "react";

import { LanguageContext } from "@/contexts/AppearanceContext";

/** The language of the app's own words, which need not be the translation's. */
export const useLanguage = () => use(LanguageContext);
