import { use } from "react";

import { PaletteContext } from "@/contexts/AppearanceContext";

export const usePalette = () => use(PaletteContext);
