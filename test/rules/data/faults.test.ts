import { selectActiveDays, selectSessionCount } from "@/store/activity";
import { bookmarkAdded } from "@/store/bookmarks";
import { PREFIXES } from "@/store/persistence/shelves";
import { wordRated } from "@/store/reviewEvents";
import { createStandInStorage, failing, type StandInStorage } from "@/test/standIns/storage";
import { launchData, learnerOf, NOW } from "@/test/support/learnerData";
import { rewriteStored, storageKey, storedRows } from "@/test/support/storedData";

const learner = learnerOf(60);
const newBookmark = () => bookmarkAdded({ surah: 2, ayah: 255 }, NOW);
const setAside = ({ keyValues }: StandInStorage) =>
  Array.from(keyValues.values).flatMap(([key, text]) => (key.startsWith(PREFIXES.aside) ? text : []));

let storage: StandInStorage;
beforeEach(() => {
  jest.useFakeTimers();
  storage = createStandInStorage(learner);
});
afterEach(() => jest.clearAllTimers());

test("a launch reads no sealed page and writes nothing", async () => {
  const operations: string[] = [];
  storage.keyValues.before = (operation, key) => operations.push(`${operation} ${key}`);
  const data = await launchData(storage);
  await data.save();
  expect(operations.filter((operation) => /^(set|remove)|\.\d+$/.test(operation))).toEqual([]);
  expect(selectActiveDays(data.store.getState()).size).toBe(60);
});

test("at 1,100 rows the oldest 1,000 are sealed, the page first", async () => {
  storage = createStandInStorage({ reviewEvents: learner.reviewEvents.slice(0, 1099) });
  const data = await launchData(storage);
  const written: string[] = [];
  storage.keyValues.before = (_, key) => written.push(key);
  data.store.dispatch(wordRated(learner.savedWords[0], "again", NOW));
  await data.save();
  expect(written.filter((key) => key.includes("reviewEvents"))).toEqual(
    ["reviewEvents.0", "reviewEvents"].map(storageKey),
  );
  expect(data.store.getState().reviewEvents.rows).toHaveLength(100);
  expect(storedRows(storage, "reviewEvents")).toHaveLength(1100);
});

test("a table whose read fails once is not written over, and is whole at the next launch", async () => {
  const before = new Map(storage.keyValues.values);
  storage.keyValues.before = failing("get", "bookmarks");
  const data = await launchData(storage);
  data.store.dispatch(newBookmark());
  await data.save();
  expect(data.status.get().phase).toBe("unreadable");
  expect(storage.keyValues.values).toEqual(before);

  storage.keyValues.before = undefined;
  expect(await (await launchData(storage)).readAll()).toEqual(learner);
});

test("on a full disk a change stays pending, goes into a backup, and is written once there is room", async () => {
  const data = await launchData(storage);
  storage.keyValues.capacity = 0;
  const { payload } = data.store.dispatch(newBookmark());
  await jest.advanceTimersByTimeAsync(20_000);
  expect(data.status.get().unsaved).toBe(true);
  expect((await data.readAll()).bookmarks).toContainEqual(payload);

  storage.keyValues.capacity = Infinity;
  await jest.advanceTimersByTimeAsync(5_000);
  expect(data.status.get().unsaved).toBe(false);
  expect(storedRows(storage, "bookmarks")).toContainEqual(payload);
});

describe("damaged text", () => {
  const words = learner.savedWords;
  test.each([
    ["cut off", (text: string) => text.slice(0, -30), words.slice(0, -1)],
    ["ruined at its start", (text: string) => `\0\0${text.slice(40)}`, words.slice(1)],
    ["missing one quote", (text: string) => text.replace('"ease"', '"ease'), words.slice(1)],
    ["with one bad row", (text: string) => text.replace('"surah":1,', '"surah":"one",'), words.slice(1)],
    [
      "with a place that does not exist",
      (text: string) => text.replace('"ayah":1,', '"ayah":8,'),
      words.slice(1),
    ],
    ["that is not a table", () => "null", []],
  ])("%s is copied aside, and its sound rows are kept", async (_, ruin, sound) => {
    const text = rewriteStored(storage, "savedWords", ruin);
    const data = await launchData(storage);
    expect(data.store.getState().savedWords).toEqual(sound);
    expect(data.status.get().damage).toEqual({ tables: ["savedWords"], snapshotAt: null });
    expect(setAside(storage)).toEqual([text]);
  });

  test("keeps notes that hold braces and quotes", async () => {
    const bookmarks = learner.bookmarks.map((bookmark) => ({ ...bookmark, note: '}{"a":"}"} \\ {' }));
    storage = createStandInStorage({ bookmarks });
    rewriteStored(storage, "bookmarks", (text) => text.slice(0, -1));
    expect((await launchData(storage)).store.getState().bookmarks).toEqual(bookmarks);
  });

  test("is reported at every launch until the learner has answered", async () => {
    rewriteStored(storage, "bookmarks", () => "");
    await launchData(storage);
    const second = await launchData(storage);
    expect(second.status.get().damage?.tables).toEqual(["bookmarks"]);
    second.acceptDamage();
    await jest.advanceTimersByTimeAsync(0);
    expect((await launchData(storage)).status.get().damage).toBeNull();
  });

  test("is left as it is while no copy can be made", async () => {
    const text = rewriteStored(storage, "savedWords", (whole) => whole.slice(0, -30));
    storage.keyValues.before = failing("set", PREFIXES.aside);
    expect((await launchData(storage)).status.get().phase).toBe("noRoomToRepair");
    expect(storage.keyValues.values.get(storageKey("savedWords"))).toBe(text);
  });

  test("in one setting spares the others", async () => {
    storage = createStandInStorage({ preferences: { language: "fr", defaultWpm: 60 } });
    rewriteStored(storage, "preferences", (text) => text.replace(":60,", ":6000,"));
    expect((await launchData(storage)).store.getState().preferences).toMatchObject({
      language: "fr",
      defaultWpm: 120,
    });
  });

  test("in a paged table loses none of its pages, nor their days and totals", async () => {
    storage = createStandInStorage({ sessions: learnerOf(800).sessions });
    rewriteStored(storage, "sessions", () => "?");
    const state = (await launchData(storage)).store.getState();
    expect(selectSessionCount(state)).toBe(2000);
    expect(selectActiveDays(state).size).toBe(667);
  });

  test("in a page is found when the page is read, and costs only its ruined rows", async () => {
    rewriteStored(storage, "reviewEvents.0", (text) => text.slice(0, -30));
    const data = await launchData(storage);
    expect((await data.readAll()).reviewEvents).toHaveLength(2399);
    expect(data.status.get().damage?.tables).toEqual(["reviewEvents"]);
  });
});

test.each([
  ["laid out as today", (text: string) => text.replace('"version":1', '"version":99')],
  ["laid out otherwise", () => '{"columns":{},"version":99}'],
  ["cut off", () => '{"version":99,"rows":[{"'],
])("data of a newer version, %s, is left untouched", async (_, change) => {
  rewriteStored(storage, "savedWords", change);
  const before = new Map(storage.keyValues.values);
  const data = await launchData(storage);
  data.store.dispatch(newBookmark());
  await data.save();
  expect(data.status.get().phase).toBe("newer");
  expect(storage.keyValues.values).toEqual(before);
});

describe("Reset", () => {
  test("leaves no key, snapshot, kept data or copy set aside", async () => {
    rewriteStored(storage, "bookmarks", () => "?");
    const data = await launchData(storage);
    await data.restore(learner);
    await data.snapshot(() => true);
    expect(storage.snapshots.values.size).toBeGreaterThan(0);
    await data.reset();
    await data.save();
    expect([...storage.keyValues.values.keys(), ...storage.snapshots.values.keys()]).toEqual([]);
    expect(data.store.getState()).toEqual((await launchData(createStandInStorage())).store.getState());
  });

  test("that is cut short is finished by the next launch", async () => {
    const data = await launchData(storage);
    storage.keyValues.before = failing("remove", "sessions");
    await data.reset();
    expect(data.status.get().phase).toBe("resetUnfinished");

    storage.keyValues.before = undefined;
    expect(selectSessionCount((await launchData(storage)).store.getState())).toBe(0);
    expect(storage.keyValues.values.size).toBe(0);
  });

  test("that cannot begin changes nothing", async () => {
    const data = await launchData(storage);
    storage.keyValues.before = failing("set");
    await expect(data.reset()).rejects.toThrow();
    expect(await (await launchData(storage)).readAll()).toEqual(learner);
  });
});
