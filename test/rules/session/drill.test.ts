import fc from "fast-check";

import { bundledText } from "@/test/support/bundledText";
import { ayahsCovered } from "@/utils/session/result";
import { timeLeftMs } from "@/utils/session/run";

import { drive, surah } from "./drive";

const wait = (ms: number) => jest.advanceTimersByTime(ms);

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8, 12) }));
afterEach(() => jest.useRealTimers());

describe("timing", () => {
  test("juz 30 at 300 wpm shows each of its words once, in order and on time", () => {
    const words = bundledText.ayahs
      .filter(({ juz }) => juz === 30)
      .flatMap(({ surah, ayah, words }) => words.map((_, index) => `${surah}:${ayah}:${index}`));
    const drill = drive({ source: { type: "juz", juz: 30 }, wpm: 300, minutes: 60 });
    jest.runAllTimers();
    expect(drill.turns).toEqual(words.map((word, index) => ({ word, at: index * 200 })));
    expect(drill.sessions()).toMatchObject([
      { wordsShown: words.length, sourceType: "juz", sourceRef: "30" },
    ]);
    expect(ayahsCovered(drill.result())).toBe(564);
  });

  test("at every pace, a minute shows exactly that many words and does not drift", () => {
    for (let wpm = 40; wpm <= 300; wpm += 5) {
      const drill = drive({ source: surah(2), wpm });
      jest.runAllTimers();
      expect(drill.result().wordsShown).toBe(wpm);
      expect(drill.result().elapsedMs - 60_000).toBeLessThanOrEqual(1);
    }
  });

  test("after a stall no word is skipped or flashed", () => {
    let stalledMs = 0;
    const clock = { now: Date.now, monotonic: () => performance.now() + stalledMs };
    const drill = drive({ wpm: 300 }, undefined, clock);
    wait(100);
    stalledMs = 3000;
    wait(500);
    expect(drill.turns.map(({ at }) => at)).toEqual([0, 3200, 3400, 3600]);
    expect(drill.word()).toBe("1:1:3");
  });

  test("a pause counts toward neither the duration nor the elapsed time", () => {
    const drill = drive({ source: surah(2) });
    wait(10_000);
    drill.send({ type: "pause" });
    wait(600_000);
    expect(timeLeftMs(drill.run(), performance.now())).toBe(50_000);
    drill.send({ type: "resume" });
    jest.runAllTimers();
    expect(drill.result()).toMatchObject({ wordsShown: 60, elapsedMs: 60_000 });
  });

  test("setting the phone's clock changes nothing", () => {
    const drill = drive();
    wait(3000);
    jest.setSystemTime(Date.now() + 3_600_000);
    jest.runAllTimers();
    expect(drill.result()).toMatchObject({ wordsShown: 29, elapsedMs: 29_000 });
  });

  test.each([40, 115, 295, 300])("at %i wpm it is stored every 5 s, never near a word's turn", (wpm) => {
    const drill = drive({ source: surah(2), wpm });
    wait(59_000);
    expect(drill.writes.map((at) => Math.floor(at / 1000))).toEqual([
      5, 10, 15, 20, 25, 30, 35, 40, 45, 50, 55,
    ]);
    const crowded = drill.writes.filter((write) =>
      drill.turns.some(({ at }) => write > at - 100 && write < at + 30),
    );
    expect(crowded).toEqual([]);
  });
});

describe("recording", () => {
  test("a session under 5 seconds is not recorded", () => {
    const drill = drive();
    wait(4999);
    drill.send({ type: "end" });
    expect(drill.result().recorded).toBe(false);
    expect(drill.sessions()).toEqual([]);
  });

  test("a killed session leaves its last checkpoint, and leaving updates the same row", () => {
    const drill = drive();
    wait(12_500);
    expect(drill.sessions()).toMatchObject([{ wordsShown: 11 }]);
    drill.leave();
    expect(drill.sessions()).toMatchObject([{ wordsShown: 13, activeMs: 12_500 }]);
    expect(jest.getTimerCount()).toBe(0);
  });

  test("a session across midnight belongs to the day of its start", () => {
    jest.setSystemTime(new Date(2027, 0, 8, 23, 59, 58));
    const drill = drive();
    jest.runAllTimers();
    expect(drill.sessions()).toMatchObject([{ localDate: "2027-01-08" }]);
  });

  test("a changed pace is weighted by words, and the last level is kept", () => {
    const drill = drive();
    wait(9500);
    drill.send({ type: "configure", settings: { wpm: 300, tashkeel: 3 } });
    jest.runAllTimers();
    expect(drill.sessions()).toMatchObject([{ wpm: Math.round((10 * 60 + 19 * 300) / 29), tashkeel: 3 }]);
  });

  test("whatever the learner does, each word seen counts once and no ayah is marked read", () => {
    const action = fc.oneof(
      fc.integer({ min: 1, max: 3000 }),
      fc.constantFrom({ type: "toggle" }, { type: "step", direction: -1 }, { type: "step", direction: 1 }),
    );
    fc.assert(
      fc.property(fc.array(action, { maxLength: 60, size: "max" }), (actions) => {
        const drill = drive({ from: { surah: 1, ayah: 2, wordIndex: 0 } });
        for (const next of actions)
          if (typeof next === "number") wait(next);
          else drill.send(next);
        drill.leave();
        expect(drill.result().wordsShown).toBe(new Set(drill.turns.map(({ word }) => word)).size);
        expect(drill.ayahsRead()).toEqual([]);
      }),
      { seed: 2 },
    );
  });
});

describe("Position", () => {
  test.each([
    [surah(1), "surah:2", 2, 1],
    [surah(114), "surah:1", 1, 1],
    [{ type: "juz", juz: 1 }, "juz:2", 2, 142],
    [{ type: "juz", juz: 30 }, "juz:1", 1, 1],
    [{ type: "bookmark", place: { surah: 2, ayah: 285 } }, "surah:3", 3, 1],
    [
      { type: "passage", span: { first: { surah: 1, ayah: 6 }, last: { surah: 2, ayah: 2 } } },
      "surah:2",
      2,
      3,
    ],
  ])("finishing %j moves it to the next source", (finished, source, surah, ayah) => {
    const drill = drive({ source: finished, wpm: 300, minutes: null });
    jest.runAllTimers();
    expect(drill.position()).toMatchObject({ source, surah, ayah, wordIndex: 0 });
  });

  test("it is the word on screen after a pause, and the first unseen word when time ends", () => {
    const drill = drive({ source: surah(2) });
    wait(2500);
    drill.send({ type: "pause" });
    expect(drill.position()).toMatchObject({ source: "surah:2", surah: 2, ayah: 2, wordIndex: 1 });
    drill.send({ type: "resume" });
    jest.runAllTimers();
    expect(drill.position()).toMatchObject(drill.run().track.at(drill.result().wordsShown));
  });

  test("each mode has its own, and a word set stores none", () => {
    const drill = drive({ source: surah(36) });
    drill.leave();
    drive({ mode: "guided", source: surah(67) }, drill.store).leave();
    drive({ source: { type: "saved" }, wordSet: [{ surah: 5, ayah: 1, wordIndex: 0 }] }, drill.store).leave();
    expect(drill.store.getState().positions).toMatchObject([{ surah: 67 }, { surah: 36 }]);
  });
});
