import fc from "fast-check";

import type { AyahPlace } from "@/types/quran";
import { AYAH_COUNT, ayahsIn, fromAyahIndex, nextAyah, toAyahIndex } from "@/utils/quran/places";
import { wordCountOf } from "@/utils/quran/words";
import { ayahAfter } from "@/utils/routine/passages";
import { planPractice } from "@/utils/routine/planner";
import { practiceMsLeft } from "@/utils/routine/steps";

const plan = (choices: Partial<Parameters<typeof planPractice>[0]>) =>
  planPractice({
    date: "2027-03-01",
    dailyMinutes: 10,
    wpm: 120,
    tashkeel: 1,
    dueCount: 0,
    nextPlace: { surah: 1, ayah: 1 },
    khatam: null,
    ...choices,
  });

const LONGEST_AYAH = { surah: 2, ayah: 282 };
const LAST_AYAH = { surah: 114, ayah: 6 };

const anyChoices = fc.record({
  dailyMinutes: fc.integer({ min: 5, max: 30 }),
  wpm: fc.oneof(fc.constantFrom(40, 300), fc.integer({ min: 40, max: 300 })),
  dueCount: fc.oneof(fc.constantFrom(0, 5000), fc.nat(80)),
  nextPlace: fc.oneof(
    fc.constantFrom<AyahPlace>({ surah: 2, ayah: 281 }, LONGEST_AYAH, LAST_AYAH),
    fc.nat(AYAH_COUNT - 1).map(fromAyahIndex),
  ),
});

test("a practice is within 20% of the chosen length, or one ayah, unless the Quran ends", () => {
  fc.assert(
    fc.property(anyChoices, (choices) => {
      const practice = plan(choices);
      const { first, last } = practice.passage;
      const minutesOf = (place: AyahPlace) => (2 * wordCountOf(place)) / choices.wpm;
      const minutes = ayahsIn(practice.passage).reduce(
        (sum, place) => sum + minutesOf(place),
        (practice.wordsToReview * 8) / 60,
      );
      const slack = (place: AyahPlace) => Math.max(0.2 * choices.dailyMinutes, minutesOf(place));
      const following = nextAyah(last);

      expect(first).toEqual(choices.nextPlace);
      expect(toAyahIndex(last)).toBeGreaterThanOrEqual(toAyahIndex(first));
      expect(practiceMsLeft(practice) / 60_000).toBeCloseTo(minutes);
      expect(minutes - choices.dailyMinutes).toBeLessThanOrEqual(slack(last));
      if (following) expect(choices.dailyMinutes - minutes).toBeLessThanOrEqual(slack(following));
    }),
    { seed: 7, numRuns: 2000 },
  );
});

test("due words never take a third of the time, and none is invented", () => {
  fc.assert(
    fc.property(anyChoices, (choices) => {
      const { wordsToReview, step } = plan(choices);
      expect(wordsToReview).toBeLessThanOrEqual(choices.dueCount);
      expect(wordsToReview * 8).toBeLessThan((choices.dailyMinutes * 60) / 3);
      expect(step).toBe(choices.dueCount > 0 ? "review" : "drill");
    }),
    { seed: 7 },
  );
});

test.each([
  [5, 40, 5000],
  [10, 120, 0],
  [30, 300, 0],
])("%i minutes a day at %i wpm with %i due read every ayah once, in order", (dailyMinutes, wpm, dueCount) => {
  const read: number[] = [];
  let nextPlace = fromAyahIndex(0);
  while (read.length < AYAH_COUNT) {
    const { passage } = plan({ dailyMinutes, wpm, dueCount, nextPlace });
    read.push(...ayahsIn(passage).map(toAyahIndex));
    nextPlace = ayahAfter(passage.last);
  }
  expect(read).toEqual(Array.from({ length: AYAH_COUNT }, (_, index) => index));
  expect(nextPlace).toEqual({ surah: 1, ayah: 1 });
});

test("2:282 is taken whole, even when it alone is longer than the practice", () => {
  const { passage } = plan({ dailyMinutes: 5, wpm: 40, dueCount: 5000, nextPlace: LONGEST_AYAH });
  expect(passage).toEqual({ first: LONGEST_AYAH, last: LONGEST_AYAH });
});

test("a passage goes on across short surahs, and stops at the Quran's end", () => {
  const first = { surah: 108, ayah: 1 };
  expect(plan({ nextPlace: first }).passage).toEqual({ first, last: LAST_AYAH });
});
