import { button, expect, test } from "@/test/support/browser";

/** Slow enough for the next screen to be under the second click. */
const LIKE_A_HAND = { delay: 120 };

test("the second half of a double click presses nothing on the next screen", async ({ page }) => {
  await page.goto("/session/setup?mode=recognition");
  await button(page, "Start").dblclick(LIKE_A_HAND);
  await button(page, "Pause").click();

  await button(page, "Word Lens").dblclick(LIKE_A_HAND);
  await button(page, "Close").dblclick(LIKE_A_HAND);
  await expect(button(page, "Resume")).toBeVisible();

  await button(page, "End").click();
  await button(page, "Done").dblclick(LIKE_A_HAND);
  await button(page, "Review").dblclick(LIKE_A_HAND);
  await expect(page.getByText("Save words from Word Lens")).toBeVisible();
});
