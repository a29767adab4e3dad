import { type PropsWithChildren, use, useDeferredValue } from "react";

import { LanguageContext, PaletteContext } from "@/contexts/AppearanceContext";

/** For what is out of sight when the theme or language is chosen: it follows once the rest has been drawn. */
export function RestyledLast({ children }: PropsWithChildren) {
  const palette = useDeferredValue(use(PaletteContext));
  const language = useDeferredValue(use(LanguageContext));
  return (
    <PaletteContext value={palette}>
      <LanguageContext value={language}>{children}</LanguageContext>
    </PaletteContext>
  );
}
