import { drive, surah } from "./drive";

const wait = (ms: number) => jest.advanceTimersByTime(ms);
const guide = (changes = {}) => drive({ mode: "guided", ...changes });

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("when time ends, the ayah in progress is finished", () => {
  const reading = guide({ source: surah(2), from: { surah: 2, ayah: 282, wordIndex: 0 } });
  jest.runAllTimers();
  expect(reading.result()).toMatchObject({ wordsShown: 128, elapsedMs: 128_000, finished: false });
  expect(reading.ayahsRead()).toEqual(["2:282"]);
  expect(reading.position()).toMatchObject({ ayah: 283, wordIndex: 0 });
});

test("a new ayah stores the Position and marks the last one read, without waiting 5 s", () => {
  const reading = guide({ wpm: 300 });
  wait(900);
  expect(reading.position()).toMatchObject({ surah: 1, ayah: 2, wordIndex: 0 });
  expect(reading.ayahsRead()).toEqual(["1:1"]);
});

test("a jump lands on an ayah's first word, stops at the source's ends and marks nothing", () => {
  const reading = guide({ source: surah(103) });
  reading.send({ type: "step", direction: -1 });
  for (let tap = 0; tap < 10; tap++) reading.send({ type: "step", direction: 1 });
  wait(2500);
  reading.send({ type: "step", direction: -1 });
  reading.leave();
  expect(reading.turns.map(({ word }) => word).join(" ")).toBe(
    "103:1:0 103:2:0 103:3:0 103:3:1 103:3:2 103:2:0",
  );
  expect(reading.ayahsRead()).toEqual([]);
});

test("a repeated word counts once", () => {
  const reading = guide({ wpm: 300 });
  reading.send({ type: "configure", settings: { repeats: 3 } });
  jest.runAllTimers();
  expect(reading.result()).toMatchObject({ wordsShown: 29, elapsedMs: 3 * 29 * 200, finished: true });
});

test("endless repeats stay on one ayah until time is up", () => {
  const reading = guide();
  reading.send({ type: "configure", settings: { repeats: Infinity } });
  jest.runAllTimers();
  expect(reading.result()).toMatchObject({ wordsShown: 4, elapsedMs: 60_000 });
});

describe("led by the recitation", () => {
  test("nothing is lit or moves until the sound does", () => {
    const reading = guide({ listen: true });
    wait(10_000);
    expect(reading.turns).toEqual([]);
    reading.send({ type: "follow", wordIndex: 2 });
    wait(10_000);
    expect(reading.word()).toBe("1:1:2");
    reading.send({ type: "finishPass" });
    reading.leave();
    expect(reading.run()).toMatchObject({ lit: false, pass: { voice: "reciter", from: { ayah: 2 } } });
    expect(reading.sessions()).toMatchObject([{ audioLed: true, wordsShown: 4, wpm: 12 }]);
  });

  test("the learner's turn lights the ayah again, for as long as the reciter took", () => {
    const reading = guide({ listen: true });
    reading.send({ type: "configure", settings: { yourTurn: true } });
    reading.send({ type: "finishPass", turnsMs: [500, 700, 1500, 3300] });
    expect(reading.run().pass).toMatchObject({ voice: "learner", from: { ayah: 1, wordIndex: 0 } });
    wait(5999);
    expect(reading.word()).toBe("1:1:3");
    wait(1);
    expect(reading.run().pass).toMatchObject({ voice: "reciter", from: { ayah: 2 } });
  });

  test("without sound it goes on from the lit word, and such a session counts as paced", () => {
    const reading = guide({ listen: true, from: { surah: 1, ayah: 7, wordIndex: 0 } });
    reading.send({ type: "follow", wordIndex: 1 });
    reading.send({ type: "fallSilent" });
    wait(1000);
    expect(reading.word()).toBe("1:7:2");
    jest.runAllTimers();
    expect(reading.sessions()).toMatchObject([{ audioLed: false, wpm: 60, wordsShown: 9 }]);
  });
});
