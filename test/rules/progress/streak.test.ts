import fc from "fast-check";

import { travelTo } from "@/test/support/timeZone";
import { monthAfter, monthBefore, weekOf, weeksOf } from "@/utils/calendar";
import { DAY_MS, MINUTE_MS, noonOf, toLocalDate } from "@/utils/localDate";
import { streakOf } from "@/utils/streak";

const dateAt = (moment: string) => toLocalDate(Date.parse(moment));

describe("the streak", () => {
  test("ends today, or yesterday while today is still open", () => {
    const days = ["2026-12-30", "2026-12-31", "2027-01-01"];
    expect(streakOf(days, "2027-01-01")).toEqual({ current: 3, longest: 3 });
    expect(streakOf(days, "2027-01-02")).toEqual({ current: 3, longest: 3 });
    expect(streakOf(days, "2027-01-03")).toEqual({ current: 0, longest: 3 });
    expect(streakOf([], "2027-01-03")).toEqual({ current: 0, longest: 0 });
  });

  test.each([
    ["2027-03-27T23:30+01:00", "2027-03-28T00:30+01:00"],
    ["2027-03-28T23:30+02:00", "2027-03-29T00:30+02:00"],
    ["2027-10-30T23:30+02:00", "2027-10-31T00:30+02:00"],
    ["2027-10-31T23:30+01:00", "2027-11-01T00:30+01:00"],
  ])("practice at %s and %s, across a clock change in Paris, is two days", (late, early) => {
    travelTo("Europe/Paris");
    expect(streakOf([dateAt(late), dateAt(early)], dateAt(early)).current).toBe(2);
  });

  test("flying from Tokyo to the date before in Los Angeles loses nothing and counts no day twice", () => {
    travelTo("Asia/Tokyo");
    const days = ["08", "09", "10"].map((day) => dateAt(`2027-06-${day}T00:30+09:00`));
    travelTo("America/Los_Angeles");
    const today = dateAt("2027-06-10T12:00+09:00");
    expect(today).toBe("2027-06-09");
    expect(streakOf(days, today)).toEqual({ current: 3, longest: 3 });
    expect(streakOf([...days, today, "2027-06-10"], "2027-06-10")).toEqual({ current: 3, longest: 3 });
  });

  test("a day recorded under a clock set far ahead is not the current streak", () => {
    expect(streakOf(["2027-01-01", "2031-05-01", "2031-05-02"], "2027-01-01").current).toBe(1);
  });

  // Each zone with a day on which its clocks change: at midnight, by half an hour, or from an odd offset.
  test.each([
    ["America/Santiago", "2024-09-08"],
    ["America/Santiago", "2024-04-07"],
    ["America/Havana", "2024-03-10"],
    ["America/Havana", "2024-11-03"],
    ["Africa/Cairo", "2024-04-26"],
    ["Asia/Beirut", "2024-10-27"],
    ["Asia/Tehran", "2021-03-22"],
    ["Australia/Lord_Howe", "2024-10-06"],
    ["America/St_Johns", "2024-03-10"],
    ["Pacific/Chatham", "2024-04-07"],
  ])("agrees with a plain day-by-day count in %s around %s", (timeZone, change) => {
    travelTo(timeZone);
    const start = Date.parse(change) - 6 * DAY_MS;
    const moments = Array.from({ length: 12 * 96 }, (_, quarter) => start + quarter * 15 * MINUTE_MS);
    const { format: nameDay } = new Intl.DateTimeFormat("en-GB", { timeZone });
    const calendar = [...new Set(moments.map((moment) => nameDay(moment)))];
    const moment = fc.constantFrom(...moments);

    fc.assert(
      fc.property(fc.array(moment, { maxLength: 30, size: "max" }), moment, (times, now) => {
        const practice = times.filter((time) => time <= now);
        const practised = new Set(practice.map((time) => nameDay(time)));
        const runs = [0];
        for (const day of calendar.slice(0, calendar.indexOf(nameDay(now)) + 1)) {
          runs.unshift(practised.has(day) ? runs[0] + 1 : 0);
        }
        expect(streakOf(practice.map(toLocalDate), toLocalDate(now))).toEqual({
          current: runs[0] || runs[1],
          longest: Math.max(...runs),
        });
        expect(nameDay(noonOf(toLocalDate(now)))).toBe(nameDay(now));
      }),
      { seed: 11, numRuns: 200 },
    );
  });
});

describe("the calendar", () => {
  test("a week runs from Monday to Sunday", () => {
    const week = weekOf("2027-01-03");
    expect([week.length, week[0], week[6]]).toEqual([7, "2026-12-28", "2027-01-03"]);
  });

  test("a month takes from four to six weeks", () => {
    expect(["2027-02", "2028-02", "2027-05"].map((month) => weeksOf(month).length)).toEqual([4, 5, 6]);
  });

  test("months step over a year's end and over February", () => {
    expect(["2026-12", "2027-01", "2027-02"].map(monthAfter)).toEqual(["2027-01", "2027-02", "2027-03"]);
    expect(["2027-01", "2027-03"].map(monthBefore)).toEqual(["2026-12", "2027-02"]);
  });
});
