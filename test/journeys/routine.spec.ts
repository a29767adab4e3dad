import { button, expect, expectAccessible, test } from "@/test/support/browser";
import { browserRows, seedBrowser } from "@/test/support/browserData";
import { wordDueAt } from "@/test/support/learnerRows";

const WAYS_IN = {
  en: ["Word Recognition", "Guided Reading", "Review", "Read"],
  fr: ["Reconnaissance des mots", "Lecture guidée", "Révision", "Lire"],
};
/** What the status bar and the home bar of a 390 × 844 phone take from Home. */
const SAFE_AREAS = 47 + 21;

const row = (page, name: string) => page.getByRole("button", { name });

for (const [language, ways] of Object.entries(WAYS_IN)) {
  test(`Home at its fullest needs no scrolling on a phone, in ${language}`, async ({ page }) => {
    await page.setViewportSize({ width: 390, height: 844 - SAFE_AREAS });
    await seedBrowser(page, {
      preferences: { language },
      routine: { nextPlace: { surah: 60, ayah: 1 } },
      savedWords: [wordDueAt("2:255:0", 0)],
    });
    await page.goto("/");
    const parts = [
      ...["today", "streak-count", "due-count", "continue"].map((id) => page.getByTestId(id)),
      ...ways.map((name) => button(page, name)),
    ];
    for (const part of parts) await expect(part).toBeInViewport({ ratio: 1 });
  });
}

test("a practice survives a reload, at the word where it was paused", async ({ page }) => {
  await page.clock.install({ time: new Date(2027, 2, 10, 9) });
  await page.goto("/");
  await page.getByTestId("today").click();
  await page.getByTestId("drill-word").waitFor();
  await page.clock.runFor(40_000);
  await button(page, "Pause").click();
  const word = await page.getByTestId("drill-word").textContent();
  await button(page, "End").click();
  await expect.poll(async () => (await browserRows(page, "routine"))[0].practice.place.surah).toBe(2);

  await page.reload({ waitUntil: "networkidle" });
  await expect(page.getByTestId("today-card")).toContainText("9 min left");
  await page.clock.pauseAt(new Date(2027, 2, 10, 18));
  await button(page, "Resume today’s practice").click();
  await expect(page.getByTestId("drill-word")).toHaveText(word);
});

test("a finishing date that is empty, past or too far is refused with the reason", async ({ page }) => {
  await page.clock.install({ time: new Date(2027, 2, 10, 9) });
  await page.goto("/routine/plan");
  for (const date of ["", "2027-03-09", "2047-01-01"]) {
    await page.getByLabel("Finish by").fill(date);
    await expect(page.getByRole("alert")).toContainText("Choose a date between today and ten years");
    await expect(button(page, "Begin the plan")).toBeDisabled();
  }
  await page.getByLabel("Finish by").fill("2027-12-31");
  await button(page, "Begin the plan").click();
  await expect(page.getByTestId("forecast")).toHaveText("31 December 2027");
  await button(page, "Read today’s portion").click();
  await expect(page.getByTestId("ayah-1:1")).toBeVisible();
});

test("a browser is offered no reminder", async ({ page }) => {
  await page.goto("/settings");
  await expect(page.getByRole("slider", { name: "Daily length" })).toBeAttached();
  await expect(page.getByText("Daily reminder")).toHaveCount(0);
});

test("the routine's screens are accessible", async ({ page }) => {
  test.slow();
  async function check(control) {
    await control.click();
    await expectAccessible(page);
  }
  await page.clock.install();
  await page.goto("/");
  await page.getByTestId("today").waitFor();
  await expectAccessible(page);

  await check(row(page, "Set up your routine"));
  await button(page, "Begin reading").click();
  await check(button(page, "Pause"));
  await button(page, "Resume").click();
  await page.clock.fastForward(30_000);
  await check(button(page, "I have finished"));
  await check(row(page, "Use"));
  await check(button(page, "Next"));
  await button(page, "Done").click();

  await check(row(page, "Read it again"));
  await button(page, "Begin reading").click();
  await check(page.getByTestId("word-1:1:2"));
  await page.clock.fastForward(60_000);
  await check(button(page, "I have finished"));
  await button(page, "Back").click();

  await check(row(page, "Khatam plan"));
  await check(button(page, "Begin the plan"));
});
