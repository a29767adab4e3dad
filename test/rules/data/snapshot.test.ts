import { MAX_BOOKMARKS } from "@/constants/limits";
import { selectActiveDays } from "@/store/activity";
import { bookmarkAdded } from "@/store/bookmarks";
import { mergeRows } from "@/store/persistence/merging";
import { positionStored } from "@/store/positions";
import { preferencesChanged } from "@/store/preferences";
import { wordRated } from "@/store/reviewEvents";
import { routineChanged, startingPlaceChosen } from "@/store/routine";
import { createStandInStorage, type StandInStorage } from "@/test/standIns/storage";
import { launchData, learnerOf, NOW } from "@/test/support/learnerData";
import { rewriteStored } from "@/test/support/storedData";
import { DAY_MS } from "@/utils/localDate";
import { fromAyahIndex } from "@/utils/quran/places";

const learner = learnerOf(52);
const TOMORROW = NOW + DAY_MS;
const idle = () => true;

let storage: StandInStorage;
let copied: string[];
beforeEach(async () => {
  storage = createStandInStorage(learner);
  await (await launchData(storage)).snapshot(idle);
  copied = [];
  storage.snapshots.before = (operation, key) => operation === "set" && copied.push(key);
});

test("a snapshot is taken once a day, only while idle, and copies no page twice", async () => {
  await (await launchData(storage)).snapshot(idle);
  await (await launchData(storage, TOMORROW)).snapshot(() => false);
  expect(copied).toEqual([]);
  await (await launchData(storage, TOMORROW)).snapshot(idle);
  expect(copied).toContain("reviewEvents");
  expect(copied).not.toContain("reviewEvents.0");
});

test("no snapshot is taken from damaged data", async () => {
  rewriteStored(storage, "savedWords", () => "?");
  await launchData(storage, TOMORROW);
  await (await launchData(storage, TOMORROW)).snapshot(idle);
  expect(copied).toEqual([]);
});

test("a page found damaged while it is being copied is reported, and not copied", async () => {
  storage.snapshots.values.clear();
  rewriteStored(storage, "reviewEvents.0", () => "?");
  const data = await launchData(storage);
  await data.snapshot(idle);
  expect(copied).not.toContain("reviewEvents.0");
  expect(data.status.get().damage).toEqual({ tables: ["reviewEvents"], snapshotAt: null });
});

test("recovery brings back lost rows, and keeps what was done since the snapshot", async () => {
  const earlier = await launchData(storage);
  const { payload } = earlier.store.dispatch(wordRated(learner.savedWords[0], "comfortable", NOW));
  earlier.store.dispatch(bookmarkAdded({ surah: 2, ayah: 255 }, NOW));
  const before = await earlier.readAll();
  rewriteStored(storage, "savedWords", (text) => text.slice(0, 1000));

  const data = await launchData(storage, TOMORROW);
  expect(data.status.get().damage).toEqual({ tables: ["savedWords"], snapshotAt: NOW });
  await data.mendDamage();
  expect(data.store.getState().savedWords[0]).toEqual(payload.after);
  expect(await data.readAll()).toEqual(before);
  expect(data.status.get().damage).toBeNull();
});

test("rows sealed since the snapshot are not recovered a second time", async () => {
  const earlier = await launchData(storage);
  for (const word of learner.savedWords.slice(0, 20)) earlier.store.dispatch(wordRated(word, "again", NOW));
  await earlier.save();
  expect(earlier.store.getState().reviewEvents.sealed.pages).toBe(2);
  rewriteStored(storage, "reviewEvents", () => "?");

  const data = await launchData(storage);
  await data.mendDamage();
  expect((await data.readAll()).reviewEvents).toEqual(learner.reviewEvents);
});

test("a database that the system has wiped is noticed, and recovered whole", async () => {
  storage.keyValues.values.clear();
  const data = await launchData(storage, TOMORROW);
  expect(data.status.get().damage?.snapshotAt).toBe(NOW);
  await data.mendDamage();
  expect(await data.readAll()).toEqual(learner);
  expect(selectActiveDays(data.store.getState()).size).toBe(52);
});

test("recovering one ruined field keeps the others as they were changed since the snapshot", async () => {
  const first = await launchData(storage, TOMORROW);
  first.store.dispatch(preferencesChanged({ defaultWpm: 90, arabicSize: 40 }));
  first.store.dispatch(routineChanged({ dailyMinutes: 20 }));
  await first.snapshot(idle);
  first.store.dispatch(preferencesChanged({ defaultWpm: 150 }));
  first.store.dispatch(startingPlaceChosen({ surah: 18, ayah: 10 }));
  const before = await first.readAll();
  rewriteStored(storage, "preferences", (text) => text.replace('"arabicSize":40', '"arabicSize":"?"'));
  rewriteStored(storage, "routine", (text) => text.replace('"dailyMinutes":20', '"dailyMinutes":"?"'));

  const data = await launchData(storage, TOMORROW);
  expect(data.status.get().damage?.tables).toEqual(["preferences", "routine"]);
  await data.mendDamage();
  expect(await data.readAll()).toEqual(before);
});

test("recovered positions come after newer ones, and the Reader still has three", async () => {
  const first = await launchData(storage, TOMORROW);
  const visit = (mode: "reader" | "guided", surah: number) =>
    first.store.dispatch(
      positionStored({ mode, surah, ayah: 1, wordIndex: 0, source: `surah:${surah}` }, TOMORROW + surah),
    );
  visit("guided", 10);
  for (const surah of [11, 12, 13]) visit("reader", surah);
  await first.snapshot(idle);
  visit("reader", 14);
  const { positions } = await first.readAll();
  rewriteStored(storage, "positions", (text) => text.replace('"guided"', '"?"'));

  const data = await launchData(storage, TOMORROW);
  await data.mendDamage();
  expect(data.store.getState().positions).toEqual(positions);
});

test("recovery never takes a table past its limit, and drops no row that survived", () => {
  const bookmarks = Array.from({ length: MAX_BOOKMARKS + 1 }, (_, index) => fromAyahIndex(index));
  const merged = mergeRows("bookmarks", bookmarks.slice(0, -1), bookmarks.slice(2));
  expect(merged).toEqual([bookmarks[0], ...bookmarks.slice(2)]);
});
