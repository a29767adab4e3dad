import { AxeBuilder } from "@axe-core/playwright";
import { test as base, expect } from "@playwright/test";

import appConfig from "@/app.config";
import { serveExport } from "@/scripts/browser/serve";

/** Every journey runs on the export in dist/, and fails on an uncaught error or a call to any other address. */
export const test = base.extend({
  site: [
    // Playwright requires a destructured first argument.
    async ({ browserName: _ }, provide) => {
      const site = await serveExport("dist");
      await provide(site);
      site.close();
    },
    { scope: "worker" },
  ],
  baseURL: ({ site }, provide) => provide(site.url),
  context: async ({ context, site }, provide) => {
    const allowed = ["http://127.0.0.1:", `${appConfig.extra.audioHost}/`, `blob:${site.url}`, "data:"];
    const faults = [];
    context.on("weberror", (fault) => faults.push(fault.error().stack));
    context.on("request", (request) => {
      if (!allowed.some((start) => request.url().startsWith(start))) faults.push(`Called ${request.url()}`);
    });
    await provide(context);
    expect(faults).toEqual([]);
  },
});

export { expect };

export const button = (page, name) => page.getByRole("button", { name, exact: true });

/** Hides or shows the page as switching apps does. */
export function setInBackground(page, isHidden) {
  return page.evaluate((hidden) => {
    Object.defineProperty(document, "hidden", { value: hidden, configurable: true });
    Object.defineProperty(document, "visibilityState", {
      value: hidden ? "hidden" : "visible",
      configurable: true,
    });
    document.dispatchEvent(new Event("visibilitychange"));
  }, isHidden);
}

export async function swipeLeft(page, locator) {
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.move(x + width * 0.75, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + 1, y + height / 2, { steps: 12 });
  await page.mouse.up();
}

async function expectNoViolation(axe) {
  const { violations } = await axe.analyze();
  expect(
    violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`)),
  ).toEqual([]);
}

/** Checks WCAG 2.2 AA, then the contrast again in the dark theme. Needs a running clock: axe uses timers. */
export async function expectAccessible(page) {
  // The app has no frames, so axe can do without the second page that it opens to join their results.
  const axe = () => new AxeBuilder({ page }).setLegacyMode();
  await expectNoViolation(axe().withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"]));

  const body = page.locator("body");
  const paper = await body.evaluate((element) => getComputedStyle(element).backgroundColor);
  await page.emulateMedia({ colorScheme: "dark" });
  await expect(body).not.toHaveCSS("background-color", paper);
  await expectNoViolation(axe().withRules("color-contrast"));
  await page.emulateMedia({ colorScheme: "light" });
  await expect(body).toHaveCSS("background-color", paper);
}
