import { createContext } from "react";

import { palettes } from "@/constants/colors";
import type { Language } from "@/types/quran";

export const PaletteContext = createContext(palettes.light);
export const LanguageContext = createContext<Language>("en");
