import { selectActiveDays } from "@/store/activity";
import { bookmarkAdded } from "@/store/bookmarks";
import { wordRated } from "@/store/reviewEvents";
import { createStandInStorage, type StandInStorage } from "@/test/standIns/storage";
import { launchData, learnerOf, NOW } from "@/test/support/learnerData";
import { rewriteStored } from "@/test/support/storedData";
import { DAY_MS } from "@/utils/localDate";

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
