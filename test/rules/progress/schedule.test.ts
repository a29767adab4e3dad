import fc from "fast-check";

import { dueOverWeek, surveyDue } from "@/utils/due";
import { DAY_MS, MINUTE_MS } from "@/utils/localDate";
import { firstSchedule, nextSchedule, type Rating, waitAfter } from "@/utils/schedule";
import { travelTo } from "@/test/support/timeZone";

const now = Date.parse("2027-03-10T09:00:00Z");
const rated = (...ratings: Rating[]) =>
  ratings.reduce((word, rating) => nextSchedule(word, rating, now), firstSchedule(now));
const delayAfter = (...ratings: Rating[]) => Date.parse(rated(...ratings).dueAt) - now;
const dueIn = (wait: number) => ({ dueAt: new Date(now + wait).toISOString() });

describe("the scheduler", () => {
  test("a new word is due at once", () => {
    expect(rated()).toEqual({ intervalDays: 0, ease: 2.3, dueAt: "2027-03-10T09:00:00.000Z", reps: 0 });
  });

  test("Again brings a word back in ten minutes and lowers its ease", () => {
    expect(rated("comfortable", "again")).toMatchObject({ intervalDays: 0, ease: 2.2, reps: 2 });
    expect(delayAfter("comfortable", "again")).toBe(10 * MINUTE_MS);
  });

  test("Familiar waits a day, then 1.2 days with the fraction kept", () => {
    expect(delayAfter("familiar")).toBe(DAY_MS);
    expect(delayAfter("familiar", "familiar")).toBe(1.2 * DAY_MS);
    expect(rated("familiar").ease).toBe(2.3);
  });

  test("Comfortable waits three days, then multiplies by the ease from before the rating", () => {
    expect(rated("comfortable")).toMatchObject({ intervalDays: 3, ease: 2.4 });
    expect(rated("comfortable", "comfortable")).toMatchObject({ intervalDays: 3 * 2.4, ease: 2.5 });
  });

  test("a wait is told in the unit that suits it", () => {
    const told = (intervalDays: number, rating: Rating) =>
      Object.values(waitAfter({ ...rated(), intervalDays }, rating)).join(" ");
    expect(told(40, "again")).toBe("10 minute");
    expect([0, 1, 11, 100, 500, 36_500].map((days) => told(days, "familiar"))).toEqual([
      "1 day",
      "1.2 day",
      "13 day",
      "3.9 month",
      "1.6 year",
      "100 year",
    ]);
  });

  test("ease stays within 1.3 and 3.0, and the date valid, through any 1,000 ratings", () => {
    const rating = fc.constantFrom<Rating>("again", "familiar", "comfortable");
    // Ratings come in runs, since a fair mix would never reach the longest interval.
    const ratings = fc
      .array(fc.tuple(rating, fc.integer({ min: 1, max: 40 })), { minLength: 1000, maxLength: 1000 })
      .map((runs) => runs.flatMap(([one, times]) => Array<Rating>(times).fill(one)).slice(0, 1000));
    fc.assert(
      fc.property(ratings, (all) => {
        let word = firstSchedule(now);
        const faults = all.filter((one) => {
          const ratedAt = Date.parse(word.dueAt);
          word = nextSchedule(word, one, ratedAt);
          const wait = Date.parse(word.dueAt) - ratedAt;
          return !(word.ease >= 1.3 && word.ease <= 3 && wait >= 10 * MINUTE_MS && wait <= 36_500 * DAY_MS);
        });
        expect(faults).toEqual([]);
        expect(word.reps).toBe(1000);
      }),
      { seed: 5, numRuns: 50, examples: [[Array<Rating>(1000).fill("comfortable")]] },
    );
  });
});

describe("due words", () => {
  const words = [dueIn(1), dueIn(0), dueIn(-DAY_MS), dueIn(DAY_MS), dueIn(-1)];

  test("a word is due from the very millisecond of its time", () => {
    expect(surveyDue(words, now).dueCount).toBe(3);
    expect(surveyDue(words, now).nextDueAt).toBe(now + 1);
    expect(surveyDue(words, now + DAY_MS).nextDueAt).toBeUndefined();
  });

  test("the longest overdue comes first", () => {
    expect(surveyDue(words, now).longestOverdue).toBe(words[2]);
    expect(surveyDue(words, now - 2 * DAY_MS).longestOverdue).toBeUndefined();
  });

  test("the week ahead goes by local days, with overdue words under today", () => {
    travelTo("Asia/Tokyo");
    const hours = [-100, 5.9, 6, 30, 149, 150].map((hour) => dueIn(hour * 60 * MINUTE_MS));
    const week = dueOverWeek(hours, now);
    expect(week.map(({ count }) => count)).toEqual([2, 1, 1, 0, 0, 0, 1]);
    expect([week[0].date, week[6].date]).toEqual(["2027-03-10", "2027-03-16"]);
  });
});
