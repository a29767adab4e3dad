import { readdirSync } from "node:fs";

import { PUSHED_ROUTE_FILES } from "@/routing/pushedRouteFiles";

test("every screen of app/ outside the tabs is in routing/pushedRouteFiles.ts", () => {
  const files = readdirSync("app", { recursive: true })
    .map((file) => `./${file.replaceAll("\\", "/")}`)
    .filter((file) => file.endsWith(".tsx") && !/^\.\/(_layout|\(tabs\))/.test(file));
  expect(new Set(PUSHED_ROUTE_FILES)).toEqual(new Set(files));
});
