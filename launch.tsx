import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";

import { ServicesContext } from "@/contexts/ServicesContext";
import type { AppServices } from "@/services";
import { loadFonts } from "@/services/fonts";

const routes = require.context("./app");

export function launch(services: AppServices) {
  void preventAutoHideAsync();
  // The files then arrive while the router starts.
  void loadFonts();
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <ExpoRoot context={routes} />
    </ServicesContext>
  ));
}
