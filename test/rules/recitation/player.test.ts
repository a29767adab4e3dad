import { juzSpan } from "@/utils/quran/juz";
import { ayahsIn } from "@/utils/quran/places";

import { createRig, wait } from "./rig";

beforeEach(() => jest.useFakeTimers());

test("an uncached ayah streams at once, is cached meanwhile, and then plays offline", async () => {
  const rig = createRig();
  const first = rig.play(2, 255);
  await wait(4100);
  rig.setAirplaneMode(true);
  const second = rig.play(2, 255);
  await wait(4100);

  expect(rig.played()).toEqual(["002255.mp3", "memory:alafasy-002255.mp3"]);
  expect([first.events, second.events]).toEqual([["ended"], ["ended"]]);
});

test("the ayahs ahead, with their basmala, are fetched while one plays, and a failure there is silent", async () => {
  const rig = createRig();
  rig.play(112, 3, {
    ahead: [
      { surah: 112, ayah: 4 },
      { surah: 113, ayah: 1 },
    ],
  });
  await wait(100);
  expect(rig.world.downloads).toEqual(["112003.mp3", "001001.mp3", "112004.mp3", "113001.mp3"]);

  rig.world.host = "gone";
  const { events } = rig.play(112, 4, { ahead: [{ surah: 113, ayah: 2 }] });
  await wait(4100);
  expect(events).toEqual(["ended"]);
});

test("each attempt gets 15 s, and there is one retry", async () => {
  const rig = createRig();
  rig.world.host = "stalled";
  const { events } = rig.play(1, 2);
  await wait(14_900);
  expect(events).toEqual([]);
  await wait(1500 + 15_000);
  expect(events).toEqual(["retry"]);
  await wait(200);
  expect(events).toEqual(["retry", "unavailable"]);
  expect(rig.world.sounding.size).toBe(0);
});

test("an attempt waits for as long as data keeps coming", async () => {
  const rig = createRig();
  rig.world.host = "stalled";
  rig.files.download = async (_url, path, { onData }) => {
    for (let chunk = 0; chunk < 4; chunk++)
      await new Promise((resolve) => setTimeout(resolve, 10_000)).then(onData);
    rig.world.disk.set(path, 1);
    return 1;
  };
  const { events } = rig.play(1, 2);
  await wait(45_000);
  expect(events).toEqual(["ended"]);
});

test("a retry goes on from where the stream broke", async () => {
  const rig = createRig();
  rig.world.freeBytes = 0;
  const { events } = rig.play(1, 2);
  await wait(2010);
  rig.world.host = "stalled";
  await wait(15_000);
  rig.world.host = "up";
  await wait(1500 + 2100);
  expect(events).toEqual(["retry", "ended"]);
  expect(rig.world.played[1].from).toBeCloseTo(0.5, 1);
});

test("offline, there is no retry; but a request that works beats the system's hint", async () => {
  const rig = createRig();
  rig.setAirplaneMode(true);
  const refused = rig.play(1, 2);
  await wait(100);
  expect(refused.events).toEqual(["unavailable"]);

  rig.world.host = "up";
  const heard = rig.play(1, 2);
  await wait(4100);
  expect(heard.events).toEqual(["ended"]);
});

test("a source that throws counts as a failed request", async () => {
  const rig = createRig();
  rig.source.getAyahUri = () => {
    throw new Error("offline");
  };
  const { events } = rig.play(1, 2);
  await wait(1500);
  expect(events).toEqual(["retry", "unavailable"]);
});

test("a login page is not cached, and the next try works", async () => {
  const rig = createRig();
  rig.world.host = "loginPage";
  rig.play(1, 2);
  await wait(100);
  expect(rig.cached()).toEqual([]);
  rig.world.host = "up";
  rig.play(1, 2);
  await wait(100);
  expect(rig.cached()).toEqual(["alafasy-001002.mp3"]);
});

test("a missing basmala does not silence a cached ayah", async () => {
  const rig = createRig();
  await rig.cache.store({ reciter: "alafasy", surah: 2, ayah: 1 });
  rig.setAirplaneMode(true);
  const { events } = rig.play(2, 1, { from: { part: "basmala", share: 0 } });
  await wait(4200);
  expect(events).toEqual(["ended"]);
});

test("a new recital, or the system, interrupts the one that is playing", async () => {
  const rig = createRig();
  const first = rig.play(1, 2);
  await wait(100);
  const second = rig.play(1, 3);
  await wait(100);
  expect([...rig.world.sounding].map(({ uri }) => uri)).toEqual(["001003.mp3"]);
  rig.world.held = true;
  await wait(1000);
  expect([first.events, second.events]).toEqual([["interrupted"], ["interrupted"]]);
});

test("the 300th ayah in a row plays like the first, and leaves nothing running", async () => {
  const rig = createRig();
  rig.world.clipMs = 100;
  const outcomes = [];
  for (const { surah, ayah } of ayahsIn(juzSpan(30)).slice(0, 300)) {
    const { events } = rig.play(surah, ayah);
    await wait(120);
    outcomes.push(...events);
  }
  expect(outcomes).toEqual(Array(300).fill("ended"));
  expect([rig.world.sounding.size, jest.getTimerCount()]).toEqual([0, 0]);
});

test("a stopped recital reports nothing more", async () => {
  const rig = createRig();
  const { events, points, stop } = rig.play(1, 2);
  stop();
  await wait(60_000);
  expect([events, points, rig.played(), jest.getTimerCount()]).toEqual([[], [], [], 0]);
});
