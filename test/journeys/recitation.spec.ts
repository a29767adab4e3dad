import type { Page } from "@playwright/test";

import { startAudioHost, type HostManner } from "@/test/support/audioHost";
import { button, expect, expectAccessible, setInBackground, test } from "@/test/support/browser";
import { browserRows, seedBrowser } from "@/test/support/browserData";
import { watchSounds } from "@/test/support/soundLog";

const OFFLINE = "Recitation needs an internet connection";
const listenTo = (query: string) => `/session/guided?audio=1&${query}`;

const cachedFiles = (page: Page) =>
  page.evaluate(async () =>
    (await (await caches.open("recitation")).keys()).map(({ url }) => url.split("/").pop()).sort(),
  );
const entryPaths = async (page: Page) =>
  (await browserRows(page, "audioCache")).map((row) => row.filePath).sort();

async function expectCached(page: Page, ...files: string[]) {
  const paths = files.map((file) => `alafasy-${file}.mp3`);
  await expect.poll(() => Promise.all([cachedFiles(page), entryPaths(page)])).toEqual([paths, paths]);
}

/** Plays 112:1 from the Reader's Word Lens. */
async function playInLens(page: Page) {
  await page.goto("/reader/112");
  await page.getByTestId("word-112:1:0").click();
  await button(page, "Play recitation").click();
}

test("check 10: offline with an uncached ayah, the message appears and highlighting continues", async ({
  page,
  context,
}) => {
  const host = await startAudioHost(context, 2);
  const sounds = await watchSounds(page);
  await page.goto("/session/guided?source=surah:2&from=2:2&wpm=120");
  await button(page, "Pause").click();
  await context.setOffline(true);
  await page.getByRole("switch", { name: "Listen along" }).click();
  await button(page, "Play").click();

  await expect(page.getByText(OFFLINE)).toBeVisible();
  await expect(page.getByRole("switch", { name: "Listen along" })).toBeDisabled();
  const word = await page.getByTestId("lit-word").innerText();
  await expect(page.getByTestId("lit-word")).not.toHaveText(word);
  await expectAccessible(page);
  expect(host.requests).toEqual([]);

  await context.setOffline(false);
  await expect(page.getByText(OFFLINE)).toBeHidden();
  await expect.poll(sounds.heard).not.toEqual([]);
});

for (const manner of ["404", "html", "empty", "gone"] satisfies HostManner[]) {
  test(`a host that is ${manner}: a toast, the message, nothing cached, and the next try works`, async ({
    page,
    context,
  }) => {
    const host = await startAudioHost(context, 1);
    const sounds = await watchSounds(page);
    host.manner = manner;
    await playInLens(page);
    await page.waitForFunction(() => document.body.innerText.includes("Trying again"));
    await expect(page.getByText(OFFLINE)).toBeVisible();
    await expect(button(page, "Play recitation")).toBeDisabled();
    await expectCached(page);

    host.recover();
    await button(page, "Try again").click();
    await expectCached(page, "112001");
    await expect.poll(sounds.heard).not.toEqual([]);
    expect(new Set(host.requests)).toEqual(new Set(["/Alafasy_64kbps/112001.mp3"]));
  });
}

for (const manner of ["cut off", "half"] satisfies HostManner[]) {
  test(`a file that is ${manner} is not cached, and the next try works`, async ({ page, context }) => {
    const host = await startAudioHost(context, 2);
    host.manner = manner;
    await playInLens(page);
    await expect.poll(() => host.requests.length).toBeGreaterThan(1);
    await expect(button(page, "Play recitation")).toBeVisible({ timeout: 45_000 });
    await expectCached(page);
    host.recover();
    await playInLens(page);
    await expectCached(page, "112001");
  });
}

for (const manner of ["slow", "stalled"] satisfies HostManner[]) {
  test(`the highlight waits for a host that is ${manner}`, async ({ page, context }) => {
    const host = await startAudioHost(context, 3);
    host.manner = manner;
    await page.goto(listenTo("source=surah:1&from=1:7&wpm=300"));
    await expect(page.getByText("Loading the recitation")).toBeVisible();
    // The chosen pace would have finished the ayah by now.
    await page.waitForTimeout(2000);
    await expect(page.getByTestId("word-1:7:8")).toBeVisible();
    await expectCached(page);

    host.recover();
    await expect(page.getByTestId("words-shown")).toHaveText("9");
    await expectCached(page, "001007");
  });
}

for (const [surah, files] of [
  [1, ["001001", "001002"]],
  [2, ["001001", "002001"]],
  [9, ["009001"]],
] as const) {
  test(`surah ${surah} from the top plays ${files.join(" and ")}, and stops with its source`, async ({
    page,
    context,
  }) => {
    await startAudioHost(context, 1);
    const sounds = await watchSounds(page);
    await page.goto(listenTo(`source=passage:${surah}:1-${surah}:${surah === 1 ? 2 : 1}`));
    await expect(page.getByTestId("words-shown")).toBeVisible();
    await expectCached(page, ...files);
    const ends = (await sounds.events()).filter(({ type }) => type === "ended");
    expect(ends).toHaveLength(files.length);
    if (surah === 2) expect(ends[0].lit).toBe(false);
    expect(await sounds.sounding()).toEqual([]);
  });
}

test("Next tapped ten times fast leaves one sound, that of the ayah on screen", async ({ page, context }) => {
  await startAudioHost(context, 30);
  const sounds = await watchSounds(page);
  // With no room to cache, every sound is a stream and so has a name. This is also the full disk's test.
  await page.addInitScript(() => {
    Cache.prototype.put = () => Promise.reject(new DOMException("The disk is full", "QuotaExceededError"));
  });
  await page.goto(listenTo("source=surah:2&from=2:2"));
  await expect(page.getByTestId("lit-word")).toBeVisible();
  await button(page, "Next ayah").click({ clickCount: 10 });
  await expect(page.getByTestId("ayah-2:12").getByTestId("lit-word")).toBeInViewport();
  expect(await sounds.sounding()).toMatchObject([{ file: "002012.mp3" }]);
  await expectCached(page);
});

test("half speed keeps the pitch, and leaving the app pauses at the spot", async ({ page, context }) => {
  await startAudioHost(context, 20);
  const sounds = await watchSounds(page);
  await seedBrowser(page, { preferences: { recitationSpeed: 0.5 } });
  await page.goto(listenTo("source=surah:2&from=2:255"));
  await expect.poll(async () => (await sounds.sounding())[0]?.share).toBeGreaterThan(0.05);
  await setInBackground(page, true);
  await setInBackground(page, false);
  await expect.poll(sounds.sounding).toEqual([]);

  await button(page, "Play").click();
  await expect.poll(sounds.heard).toContain("cached");
  expect((await sounds.sounding())[0].share).toBeGreaterThan(0.04);
  expect((await sounds.events()).at(-1)).toMatchObject({ speed: 0.5, keepsPitch: true });
});

test("a downloaded surah plays with the network off after a relaunch, until the cache is cleared", async ({
  page,
  context,
}) => {
  const host = await startAudioHost(context, 0.6);
  const sounds = await watchSounds(page);
  await page.goto("/session/guided?source=surah:103&wpm=40");
  await button(page, "Reading settings").click();
  await page.getByRole("radio", { name: "Offline" }).click();
  host.manner = "slow";
  await button(page, "Download this surah").click();
  await button(page, "Cancel download").click();
  host.recover();
  await expect(page.getByText("0 of 3 ayahs offline")).toBeVisible();
  await button(page, "Download this surah").click();
  await expect(page.getByText("3 of 3 ayahs offline")).toBeVisible();
  await expectCached(page, "001001", "103001", "103002", "103003");

  await page.goto("/reader/103");
  await expect(page.getByTestId("ayah-103:1")).toBeVisible();
  await context.setOffline(true);
  await page.getByTestId("word-103:2:0").click();
  await button(page, "Play recitation").click();
  await expect.poll(sounds.heard).toEqual(["cached"]);

  await context.setOffline(false);
  await page.goto("/settings");
  await expect(page.getByText(/KB of 300.MB used/)).toBeVisible();
  await button(page, "Clear audio cache").click();
  await expectCached(page);
});

test("the Reader's player goes on from ayah to ayah, and stops at the surah's end", async ({
  page,
  context,
}) => {
  const host = await startAudioHost(context, 1);
  const sounds = await watchSounds(page);
  host.manner = "slow";
  await page.goto("/reader/103");
  await button(page, "Play from 103:1").click();
  await button(page, "Pause recitation").click();
  await expectAccessible(page);
  host.recover();
  await button(page, "Play recitation").click();
  await expect(button(page, "Stop recitation")).toBeHidden();
  expect((await sounds.events()).filter(({ type }) => type === "ended")).toHaveLength(4);
  await expectCached(page, "001001", "103001", "103002", "103003");
});

test("a file that the system deleted is fetched again", async ({ page, context }) => {
  await startAudioHost(context, 0.6);
  await playInLens(page);
  await expectCached(page, "112001");
  await page.evaluate(() => caches.delete("recitation"));
  await button(page, "Play recitation").click();
  await expectCached(page, "112001");
});

test("past 300 MB the least recently used file goes, and entries and files agree", async ({
  page,
  context,
}) => {
  await startAudioHost(context, 0.6);
  const audioCache = [3, 1, 2].map((day, index) => ({
    reciter: "alafasy" as const,
    surah: 2,
    ayah: index + 1,
    filePath: `alafasy-00200${index + 1}.mp3`,
    bytes: 100_000_000,
    lastUsedAt: `2020-01-0${day}T00:00:00.000Z`,
  }));
  await seedBrowser(page, { audioCache });
  await page.evaluate(async (rows) => {
    const cache = await caches.open("recitation");
    for (const { filePath } of rows) await cache.put(`/recitation/${filePath}`, new Response("sound"));
  }, audioCache);
  await playInLens(page);
  await expectCached(page, "002001", "002003", "112001");
});
