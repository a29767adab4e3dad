import { startAudioHost } from "@/test/support/audioHost";
import { button, expect, expectAccessible, test } from "@/test/support/browser";
import { browserRows } from "@/test/support/browserData";

/** Page script: notes, for each word in turn, whether its letters were wholly in view while it was lit. */
const WATCH_VIEW = `window.turns = new Map();
  const look = () => {
    const word = document.querySelector("[data-testid=lit-word]");
    if (word) {
      const view = document.querySelector("[data-testid=guided-passage]").getBoundingClientRect();
      const { top, bottom, height } = word.getBoundingClientRect();
      turns.set(word, [...(turns.get(word) ?? []), top + height / 4 >= view.top && bottom <= view.bottom + 1]);
    }
    requestAnimationFrame(look);
  };
  requestAnimationFrame(look)`;

test("in 2:282 on a small phone the lit word is always in view", async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto("/session/guided?source=surah:2&from=2:282&wpm=300");
  await expect(page.getByTestId("lit-word")).toBeInViewport();
  await page.evaluate(WATCH_VIEW);
  await expect(page.getByTestId("ayah-2:283").getByTestId("lit-word")).toBeInViewport({ timeout: 90_000 });

  const turns = await page.evaluate<boolean[][]>("[...turns.values()]");
  expect(turns.length).toBeGreaterThan(100);
  // Only the step over the long translation to 2:283 is a jump, which takes a frame.
  expect(turns.filter((frames) => frames.includes(false)).length).toBeLessThanOrEqual(1);
  await expect.poll(() => browserRows(page, "ayahsRead")).toMatchObject([{ surah: 2, ayah: 282 }]);
});

test("the view lets go while the learner scrolls, and then finds the lit word again", async ({ page }) => {
  await page.goto("/session/guided?source=surah:2&from=2:102&wpm=60");
  const word = page.getByTestId("lit-word");
  await expect(word).toBeInViewport();
  await page.mouse.move(200, 300);
  for (let nudge = 0; nudge < 8; nudge++) {
    await page.mouse.wheel(0, 700);
    await page.waitForTimeout(300);
  }
  expect(
    await page
      .getByTestId("ayah-2:102")
      .evaluateAll((all) => all.some((one) => one.getBoundingClientRect().bottom > 0)),
  ).toBe(false);
  await expect(word).toBeInViewport();
});

test("it resumes at the word after a relaunch, and the keyboard pauses and steps", async ({ page }) => {
  await page.goto("/session/guided?source=surah:18&from=18:22&wpm=200");
  await expect(page.getByTestId("word-18:22:0")).toBeVisible();
  await page.keyboard.press("Space");
  await expect(button(page, "Play")).toBeVisible();
  const word = await page.getByTestId("lit-word").innerText();
  await expect.poll(async () => (await browserRows(page, "positions"))[0]?.wordIndex).toBeGreaterThan(0);

  await page.goto("/session/guided?wpm=40");
  await expect(page.getByTestId("lit-word")).toHaveText(word);
  await page.keyboard.press("Space");
  await page.keyboard.press("ArrowLeft");
  await expect(page.getByTestId("ayah-18:21").getByTestId("lit-word")).toBeInViewport();
});

test("the screen and each part of its options are accessible", async ({ page, context }) => {
  await startAudioHost(context, 5);
  await page.goto("/session/guided?source=surah:67&audio=1");
  await button(page, "Pause").click();
  await expect(page.getByText("approximate timing", { exact: true })).toBeVisible();
  await expectAccessible(page);
  await button(page, "Reading settings").click();
  for (const name of ["Reading", "Recitation", "Offline"]) {
    await page.getByRole("radio", { name }).click();
    await expectAccessible(page);
  }
});
