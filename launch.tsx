import "@expo/metro-runtime";

import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { preventAutoHideAsync } from "expo-splash-screen";

import { LaunchContext } from "@/contexts/LaunchContext";
import { ServicesContext } from "@/contexts/ServicesContext";
import { routes } from "@/routing";
import { afterLaunch } from "@/routing/afterLaunch";
import type { AppServices } from "@/services";
import { loadFonts } from "@/services/fonts";

export function launch(services: AppServices) {
  void preventAutoHideAsync();
  // The fonts then arrive, and the database opens, while the router starts. Loading reports any fault.
  void Promise.allSettled([loadFonts(), services.storage.keyValues.keys()]);
  const onLaunched = () => void afterLaunch(services);
  registerRootComponent(() => (
    <ServicesContext value={services}>
      <LaunchContext value={onLaunched}>
        <ExpoRoot context={routes} />
      </LaunchContext>
    </ServicesContext>
  ));
}
