import fc from "fast-check";

import { travelTo } from "@/test/support/timeZone";
import type { AyahRead } from "@/types/learner";
import type { AyahPlace } from "@/types/quran";
import type { KhatamPlan } from "@/types/routine";
import { noonOf, shiftDate } from "@/utils/localDate";
import { AYAH_COUNT, ayahsIn, fromAyahIndex, toAyahIndex } from "@/utils/quran/places";
import { surahSpan } from "@/utils/quran/surahs";
import { WORD_COUNT, wordCountIn, wordCountOf } from "@/utils/quran/words";
import { finishingDay, khatamStanding, planByDate, portionLeft } from "@/utils/routine/khatamPlan";
import { ayahAfter } from "@/utils/routine/passages";
import { planPractice } from "@/utils/routine/planner";

const TODAY = "2027-03-01";
const OPENING = { surah: 1, ayah: 1 };
const anyPlace = fc.nat(AYAH_COUNT - 1).map(fromAyahIndex);

const readOn = (date: string, places: AyahPlace[]): AyahRead[] =>
  places.map((place) => ({ ...place, firstReadAt: new Date(noonOf(date)).toISOString() }));

/** Reads each day's portion until the khatam is complete. */
function follow(plan: KhatamPlan, start: AyahPlace, missedDays: number[] = []) {
  const read: AyahRead[] = [];
  const portions: { date: string; words: number }[] = [];
  let place = start;
  for (let day = 0; read.length < AYAH_COUNT; day++) {
    if (missedDays.includes(day)) continue;
    const date = shiftDate(TODAY, day);
    const { ayahs, words } = portionLeft(plan, khatamStanding(read, place, date));
    read.push(...readOn(date, ayahs));
    portions.push({ date, words });
    place = ayahAfter(ayahs[ayahs.length - 1]);
  }
  return { read, portions, finishedOn: portions[portions.length - 1].date };
}

const passageWith = (plan: KhatamPlan, read: AyahRead[], nextPlace = OPENING) =>
  planPractice({
    date: TODAY,
    dailyMinutes: 10,
    wpm: 120,
    tashkeel: 1,
    dueCount: 0,
    nextPlace,
    khatam: { plan, standing: khatamStanding(read, nextPlace, TODAY) },
  }).passage;

test("a plan by date reads every ayah once by that date, from any place, whatever days are missed", () => {
  fc.assert(
    fc.property(anyPlace, fc.integer({ min: 21, max: 90 }), fc.array(fc.nat(20)), (start, days, missed) => {
      const finishBy = shiftDate(TODAY, days);
      const plan = planByDate(finishBy, khatamStanding([], start, TODAY));
      const { read, finishedOn } = follow(plan, start, missed);
      expect(read).toHaveLength(AYAH_COUNT);
      expect(new Set(read.map(toAyahIndex)).size).toBe(AYAH_COUNT);
      expect(finishedOn).toBe(finishBy);
    }),
    { seed: 7, numRuns: 15 },
  );
});

test("missed days are spread evenly over the rest", () => {
  const plan = planByDate(shiftDate(TODAY, 29), khatamStanding([], OPENING, TODAY));
  const { portions } = follow(plan, OPENING, [10, 11, 12, 13, 14]);
  portions.slice(0, 10).forEach(({ words }) => expect(Math.abs(words - WORD_COUNT / 30)).toBeLessThan(80));
  portions.slice(10).forEach(({ words }) => expect(Math.abs(words - (WORD_COUNT * 2) / 45)).toBeLessThan(80));
});

test("the forecast is the day on which following the plan ends", () => {
  fc.assert(
    fc.property(anyPlace, fc.integer({ min: 600, max: 11_100 }), (start, dailyWords) => {
      const plan = { finishBy: null, dailyWords };
      expect(finishingDay(plan, khatamStanding([], start, TODAY))).toBe(follow(plan, start).finishedOn);
    }),
    { seed: 7, numRuns: 10 },
  );
});

test("a finishing date in the past asks for the plan's first amount, not for all the rest", () => {
  fc.assert(
    fc.property(anyPlace, fc.integer({ min: 1, max: 4000 }), (start, daysAgo) => {
      const plan = { finishBy: shiftDate(TODAY, -daysAgo), dailyWords: 300 };
      const standing = khatamStanding([], start, TODAY);
      const { ayahs, words } = portionLeft(plan, standing);
      expect(words).toBeGreaterThanOrEqual(300);
      expect(words - wordCountOf(ayahs[ayahs.length - 1])).toBeLessThan(300);
      expect(passageWith(plan, [], start).first).toEqual(start);
      expect(ayahs).toContainEqual(passageWith(plan, [], start).last);
      expect(finishingDay(plan, standing) > TODAY).toBe(true);
    }),
    { seed: 7, numRuns: 40 },
  );
});

test("the portion keeps its end while it is being read", () => {
  const plan = planByDate(shiftDate(TODAY, 199), khatamStanding([], OPENING, TODAY));
  const { ayahs } = portionLeft(plan, khatamStanding([], OPENING, TODAY));
  ayahs.forEach((place, index) => {
    const standing = khatamStanding(readOn(TODAY, ayahs.slice(0, index + 1)), ayahAfter(place), TODAY);
    expect(portionLeft(plan, standing).ayahs).toEqual(ayahs.slice(index + 1));
  });
});

test("reading counts toward the learner's own day", () => {
  travelTo("Asia/Tokyo");
  const read = [{ ...OPENING, firstReadAt: "2027-02-28T15:30:00.000Z" }];
  expect(khatamStanding(read, OPENING, "2027-03-01").wordsReadToday).toBe(4);
  expect(khatamStanding(read, OPENING, "2027-02-28").wordsReadToday).toBe(0);
});

describe("today's passage under a plan", () => {
  const small = { finishBy: null, dailyWords: 50 };

  test("is the whole portion when that fits", () => {
    expect(passageWith(small, [])).toEqual({ first: OPENING, last: { surah: 2, ayah: 4 } });
  });

  test("keeps to the chosen length when the portion is longer", () => {
    expect(Math.abs(wordCountIn(passageWith({ finishBy: null, dailyWords: 2600 }, [])) - 600)).toBeLessThan(
      20,
    );
  });

  test("leaves out what was read elsewhere, and goes ahead once the portion is read", () => {
    const read = readOn(TODAY, ayahsIn({ first: OPENING, last: { surah: 2, ayah: 20 } }));
    expect(portionLeft(small, khatamStanding(read, OPENING, TODAY)).ayahs).toEqual([]);
    expect(passageWith(small, read).first).toEqual({ surah: 2, ayah: 21 });
  });

  test("stops before a long stretch that is already read", () => {
    const read = readOn("2027-02-01", ayahsIn(surahSpan(2)));
    expect(passageWith({ finishBy: null, dailyWords: 600 }, read)).toEqual(surahSpan(1));
  });

  test("is long enough to be recorded when only a short ayah is unread", () => {
    const read = readOn("2027-02-01", ayahsIn({ first: { surah: 1, ayah: 2 }, last: surahSpan(114).last }));
    expect(passageWith(small, read)).toEqual({ first: OPENING, last: { surah: 1, ayah: 4 } });
  });

  test("goes on from the practice's place when the khatam is complete", () => {
    const read = readOn("2027-02-01", ayahsIn({ first: OPENING, last: surahSpan(114).last }));
    expect(passageWith(small, read, { surah: 36, ayah: 1 }).first).toEqual({ surah: 36, ayah: 1 });
  });
});
