import type { Page } from "@playwright/test";

import type { TableName } from "@/store/tables";
import { type GivenTables, keysOfTable, rowsInTexts, storedEntriesFor } from "./storedData";

interface Visit {
  clear?: boolean;
  write?: [string, string][];
  read?: string[];
}

/** One transaction on the database that idb-keyval keeps for the page's origin. */
const visitDatabase = (page: Page, visit: Visit) =>
  page.evaluate(async ({ clear, write = [], read = [] }) => {
    const opening = indexedDB.open("keyval-store");
    opening.addEventListener("upgradeneeded", () => opening.result.createObjectStore("keyval"));
    await new Promise((resolve) => opening.addEventListener("success", resolve));
    const store = opening.result.transaction("keyval", "readwrite").objectStore("keyval");
    if (clear) store.clear();
    for (const [key, text] of write) store.put(text, key);
    const texts = read.map((key) => store.get(key));
    const keys = store.getAllKeys();
    await new Promise((resolve, reject) => {
      store.transaction.addEventListener("complete", resolve);
      store.transaction.addEventListener("abort", () => reject(store.transaction.error));
    });
    opening.result.close();
    return { keys: keys.result as string[], texts: texts.map(({ result }) => result as string) };
  }, visit);

export const browserKeys = async (page: Page) => (await visitDatabase(page, {})).keys;

export const readBrowserText = async (page: Page, key: string) =>
  (await visitDatabase(page, { read: [key] })).texts[0];

export const writeBrowserText = (page: Page, key: string, text: string) =>
  visitDatabase(page, { write: [[key, text]] });

/**
 * Makes these tables all that the browser holds, and leaves the page on a blank document: open a link next.
 * `origin` is needed only where Playwright has no base URL.
 */
export async function seedBrowser(page: Page, given: GivenTables, origin = "") {
  const blank = `${origin}/blank-for-seeding`;
  await page.route(blank, (route) => route.fulfill({ contentType: "text/html", body: "" }), { times: 1 });
  await page.goto(blank);
  await visitDatabase(page, { clear: true, write: storedEntriesFor(given) });
}

/** A table's rows as the browser holds them now, sealed pages included. Use it under `expect.poll`. */
export async function browserRows<Table extends TableName>(page: Page, table: Table) {
  const { texts } = await visitDatabase(page, { read: keysOfTable(table, await browserKeys(page)) });
  return rowsInTexts<Table>(texts);
}

/** In Settings, taps Restore and picks a file that holds this text. */
export async function chooseBackup(page: Page, text: string) {
  const chooser = page.waitForEvent("filechooser");
  await page.getByTestId("backup-restore").click();
  await (
    await chooser
  ).setFiles({ name: "attachment (1).txt", mimeType: "text/plain", buffer: Buffer.from(text) });
}
