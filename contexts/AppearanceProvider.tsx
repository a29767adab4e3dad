import { StatusBar } from "expo-status-bar";
import { useEffect, type PropsWithChildren } from "react";
import { useColorScheme } from "react-native";
import { useSelector } from "react-redux";

import { palettes } from "@/constants/colors";
import { matchSystemChrome } from "@/services/systemChrome";
import type { RootState } from "@/store";

import { LanguageContext, PaletteContext } from "./AppearanceContext";

export function AppearanceProvider({ children }: PropsWithChildren) {
  const theme = useSelector((state: RootState) => state.preferences.theme);
  const language = useSelector((state: RootState) => state.preferences.language);
  const systemScheme = useColorScheme() === "dark" ? "dark" : "light";
  const scheme = theme === "system" ? systemScheme : theme;

  useEffect(() => matchSystemChrome(theme, scheme, language), [theme, scheme, language]);

  return (
    <PaletteContext value={palettes[scheme]}>
      <StatusBar style={scheme === "dark" ? "light" : "dark"} />
      <LanguageContext value={language}>{children}</LanguageContext>
    </PaletteContext>
  );
}
