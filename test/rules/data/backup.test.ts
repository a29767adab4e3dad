import { audioEntriesStored } from "@/store/audioCache";
import { type Backup, encodeBackup, readBackup, withTrueWords } from "@/store/persistence/backupFile";
import { overviewOfRows, overviewOfState } from "@/store/persistence/overview";
import { createStandInStorage, fileHolding } from "@/test/standIns/storage";
import { bundledText } from "@/test/support/bundledText";
import { launchData, learnerOf, NOW } from "@/test/support/learnerData";
import { toInstant } from "@/utils/localDate";
import { fromAyahIndex } from "@/utils/quran/places";

const here = learnerOf(3);
const inFile = learnerOf(30);
const text = encodeBackup(inFile, NOW);
const read = (content: string) => readBackup(fileHolding(content));

test.each([
  ["as it was saved", text],
  ["with a byte-order mark", `\ufeff${text}`],
  ["indented, with CRLF", `${JSON.stringify(JSON.parse(text), null, "\t")}\n`.replaceAll("\n", "\r\n")],
  ["with its keys reordered", JSON.stringify(Object.fromEntries(Object.entries(JSON.parse(text)).reverse()))],
  [
    "with rows repeated",
    encodeBackup({ ...inFile, sessions: [...inFile.sessions, ...inFile.sessions] }, NOW),
  ],
])("a backup %s reads the same", async (_, content) => {
  expect(await read(content)).toEqual({ savedAt: toInstant(NOW), tables: inFile });
});

test("words whose marks an editor has reordered are restored as the Quran has them", async () => {
  const { tables } = (await read(text.normalize("NFD"))) as Backup;
  expect(tables).not.toEqual(inFile);
  expect(withTrueWords(tables, bundledText)).toEqual(inFile);
});

const tooManyBookmarks = Array.from({ length: 1001 }, (_, index) => ({
  ...inFile.bookmarks[0],
  ...fromAyahIndex(index),
}));

test.each([
  [{ cause: "empty" }, " \n"],
  [{ cause: "cutOff" }, text.slice(0, text.length / 2)],
  [{ cause: "foreign" }, "<html></html>"],
  [{ cause: "foreign" }, '{"app":"other","version":1,"tables":{}}'],
  [{ cause: "foreign" }, "[".repeat(100_000)],
  [{ cause: "newer" }, '{"app":"mahir","version":99}'],
  [{ cause: "incomplete" }, encodeBackup({ ...inFile, sessions: undefined }, NOW)],
  [{ cause: "badRow", table: "reviewEvents", row: 4 }, text.replace('"again"', '"easy"')],
  [
    { cause: "tooMany", table: "bookmarks", limit: 1000 },
    encodeBackup({ ...inFile, bookmarks: tooManyBookmarks }, NOW),
  ],
])("a file is refused as %j", async (refusal, content) => {
  expect(await read(content)).toEqual(refusal);
});

test("an oversized file is refused unread", async () => {
  const file = { bytes: 64 * 2 ** 20 + 1, text: jest.fn() };
  expect(await readBackup(file)).toEqual({ cause: "oversized" });
  expect(file.text).not.toHaveBeenCalled();
});

test("a restore can be undone after a relaunch, and redone", async () => {
  const storage = createStandInStorage(here);
  await (await launchData(storage)).restore(inFile);
  const data = await launchData(storage);
  expect(await data.readAll()).toEqual(inFile);
  await data.switchToKept();
  expect(await data.readAll()).toEqual(here);
  await data.switchToKept();
  await data.deleteKept();
  const last = await launchData(storage);
  expect(await last.readAll()).toEqual(inFile);
  expect(last.status.get().keptBy).toBeNull();
});

test("a restore that runs out of room leaves storage as it was", async () => {
  const storage = createStandInStorage(here);
  const before = new Map(storage.keyValues.values);
  storage.keyValues.capacity = 100_000;
  const data = await launchData(storage);
  await expect(data.restore(inFile)).rejects.toThrow();
  expect(storage.keyValues.values).toEqual(before);
  expect(await data.readAll()).toEqual(here);
});

test("the audio cache's entries stay with the device", async () => {
  const data = await launchData(createStandInStorage(here));
  const entry = {
    reciter: "alafasy",
    surah: 1,
    ayah: 1,
    filePath: "a.mp3",
    bytes: 9,
    lastUsedAt: toInstant(NOW),
  } as const;
  data.store.dispatch(audioEntriesStored([entry]));
  await data.restore(inFile);
  expect(data.store.getState().audioCache).toEqual([entry]);
  expect(await data.readAll()).not.toHaveProperty("audioCache");
});

test("ten years fit Android's limits, and survive backup, Reset and restore unchanged", async () => {
  const tenYears = learnerOf(3650);
  const storage = createStandInStorage(tenYears);
  const data = await launchData(storage);
  const overview = overviewOfState(data.store.getState());
  expect(overview).toEqual(overviewOfRows(tenYears));
  expect(overview).toMatchObject({
    sessions: 10_950,
    reviewEvents: 146_000,
    savedWords: 5_000,
    bookmarks: 1_000,
    ayahsRead: 6_236,
  });

  const saved = encodeBackup(await data.readAll(), NOW);
  await data.reset();
  const { tables } = (await read(saved)) as Backup;
  await data.restore(tables);
  // A second time, so that ten years in use stand beside ten years kept for an undo.
  await data.restore(tables);

  const restored = await (await launchData(storage)).readAll();
  expect(encodeBackup(restored, NOW) === encodeBackup(tenYears, NOW)).toBe(true);
  const sizes = Array.from(storage.keyValues.values.values(), (value) => Buffer.byteLength(value));
  expect(Math.max(...sizes)).toBeLessThan(1.5 * 2 ** 20);
});
