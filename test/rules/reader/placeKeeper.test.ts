import { createPlaceKeeper } from "@/utils/reader/placeKeeper";

const SCREEN = 500;

/** A surah of rows 200 high, opened at an ayah and left to settle. */
function open(ayahCount: number, ayah: number) {
  const seen = { offset: 0, rowHeight: 200, read: new Set<number>(), kept: ayah, madeUp: 0 };
  const scrollTo = (offset: number) =>
    void (seen.offset = Math.max(0, Math.min(offset, ayahCount * seen.rowHeight - SCREEN)));
  const keeper = createPlaceKeeper(
    {
      view: () => ({
        offset: seen.offset,
        height: SCREEN,
        ayahCount,
        rowOf: (row) => ({ y: (row - 1) * seen.rowHeight, height: seen.rowHeight }),
      }),
      scrollTo,
      makeUpForShift: (offset) => void (seen.madeUp = offset),
      keepPlace: (kept) => void (seen.kept = kept),
      markRead(first, last) {
        for (let read = first; read <= last; read++) seen.read.add(read);
      },
      after(ms, then) {
        const timer = setTimeout(then, ms);
        return () => clearTimeout(timer);
      },
    },
    ayah,
  );
  keeper.setWatched(true);
  keeper.laidOut();
  jest.advanceTimersByTime(500);

  function scrollBy(distance: number) {
    scrollTo(seen.offset + distance);
    keeper.scrolled();
  }
  return { keeper, seen, scrollBy, read: () => [...seen.read] };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("an ayah is read once the learner's scrolling has taken all of it off the top", () => {
  const { scrollBy, read, seen } = open(100, 10);
  scrollBy(190);
  expect([read(), seen.kept]).toEqual([[], 10]);
  scrollBy(220);
  expect([read(), seen.kept]).toEqual([[10, 11], 12]);
});

test("scrolling back moves the place and marks nothing", () => {
  const { scrollBy, read, seen } = open(100, 10);
  scrollBy(-500);
  expect([read(), seen.kept]).toEqual([[], 7]);
});

test("a jump marks nothing, whatever the list reports on the way", () => {
  const { keeper, scrollBy, read, seen } = open(100, 1);
  keeper.jumpTo(50);
  scrollBy(700);
  scrollBy(-3000);
  expect([read(), seen.kept, seen.offset]).toEqual([[], 50, 49 * 200]);
});

test("the learner can take over before a jump has settled", () => {
  const { keeper, scrollBy, read } = open(100, 1);
  keeper.jumpTo(50);
  keeper.release();
  scrollBy(210);
  expect(read()).toEqual([50]);
});

test("rows that are measured late do not move the ayah opened", () => {
  const { keeper, seen } = open(100, 40);
  seen.rowHeight = 300;
  keeper.laidOut();
  expect(seen.offset).toBe(39 * 300);
});

test("rows that grow above the screen mark nothing, although the offset follows late", () => {
  const { keeper, scrollBy, read, seen } = open(100, 41);
  scrollBy(-200);
  seen.rowHeight = 220;
  keeper.laidOut();
  keeper.scrolled();
  scrollBy(seen.madeUp - seen.offset);
  jest.advanceTimersByTime(500);
  expect([read(), seen.kept, seen.offset]).toEqual([[], 40, 39 * 220]);
});

test("a change of size keeps the place that was scrolled to", () => {
  const { keeper, scrollBy, read, seen } = open(100, 40);
  scrollBy(250);
  keeper.hold();
  seen.rowHeight = 100;
  keeper.laidOut();
  keeper.scrolled();
  expect([read(), seen.kept, seen.offset]).toEqual([[40], 41, 40 * 100]);
});

test("the last ayahs are read once the end has been on screen for 3 s", () => {
  const { scrollBy, read } = open(5, 1);
  scrollBy(500);
  jest.advanceTimersByTime(2999);
  expect(read()).toEqual([1, 2]);
  jest.advanceTimersByTime(1);
  expect(read()).toEqual([1, 2, 3, 4, 5]);
});

test("the 3 s start again after scrolling away or leaving", () => {
  const { keeper, scrollBy, read } = open(3, 1);
  for (const interrupt of [() => scrollBy(-100), () => keeper.setWatched(false)]) {
    scrollBy(100);
    jest.advanceTimersByTime(2000);
    interrupt();
    jest.advanceTimersByTime(10_000);
  }
  expect(read()).toEqual([]);
  keeper.setWatched(true);
  jest.advanceTimersByTime(3000);
  expect(read()).toEqual([1, 2, 3]);
});

test("opened at its last ayah, a surah keeps that place and marks only what is wholly on screen", () => {
  const { keeper, read, seen } = open(100, 100);
  keeper.scrolled();
  jest.advanceTimersByTime(3000);
  expect([read(), seen.kept]).toEqual([[99, 100], 100]);
});

test("the list follows a recitation without marking, and lets go when the learner scrolls away", () => {
  const { keeper, scrollBy, read, seen } = open(100, 10);
  keeper.follow(11);
  keeper.scrolled();
  jest.advanceTimersByTime(1000);
  expect([read(), seen.kept, seen.offset]).toEqual([[], 11, 2000]);
  scrollBy(-1500);
  keeper.follow(12);
  expect(seen.offset).toBe(500);
});
