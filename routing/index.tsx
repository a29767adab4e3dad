import type { ExpoRoot } from "expo-router";
import type { ComponentProps, ComponentType } from "react";

import { Awaiting } from "@/components/Awaiting";
import { Page } from "@/components/Page";
import { Paper } from "@/components/Paper";
import { commonStrings } from "@/constants/strings/common";
import { useLoad } from "@/hooks/useLoad";
import { useStrings } from "@/hooks/useStrings";
import { createLoader } from "@/utils/loader";

import { PUSHED_ROUTE_FILES } from "./pushedRouteFiles";

const firstRoutes = require.context("../app", true, /^\.\/(_layout|\(tabs\)).*\.tsx$/);

export const pushedRoutes = createLoader(async () => import("./pushedRoutes"));

function onceLoaded(file: string) {
  return function PushedRoute() {
    const t = useStrings(commonStrings);
    const { value, failed } = useLoad(pushedRoutes);
    if (value) {
      const route = value.routes<{ default: ComponentType }>(file);
      return <route.default />;
    }
    const awaiting = <Awaiting failure={failed && t.screenFailed} onRetry={pushedRoutes.load} />;
    return failed ? <Page title={t.appName}>{awaiting}</Page> : <Paper>{awaiting}</Paper>;
  };
}

const pushed = Object.fromEntries(PUSHED_ROUTE_FILES.map((file) => [file, { default: onceLoaded(file) }]));

/**
 * The routes of app/, in two bundles. The router's own async routes make a bundle of each screen,
 * and put all that any two of them share in front of Home.
 */
export const routes = Object.assign((file: string) => pushed[file] ?? firstRoutes(file), firstRoutes, {
  keys: () => [...firstRoutes.keys(), ...PUSHED_ROUTE_FILES],
}) as ComponentProps<typeof ExpoRoot>["context"];
