import { travelTo } from "@/test/support/timeZone";
import { shiftDate, toLocalDate } from "@/utils/localDate";
import { reminderTimes } from "@/utils/routine/reminderTimes";

const EVENING = { on: true, hour: 20, minute: 15 };
const at = (localTime: string) => new Date(localTime).getTime();

test.each([
  ["is today's while it is still to come", "2027-03-10T09:00", false, "2027-03-10T20:15"],
  ["skips a day already practised", "2027-03-10T09:00", true, "2027-03-11T20:15"],
  ["is never in the past", "2027-03-10T20:15", false, "2027-03-11T20:15"],
])("the first reminder %s", (_, now, practisedToday, first) => {
  expect(reminderTimes(EVENING, practisedToday, at(now))[0]).toBe(at(first));
});

test.each(["Europe/Paris", "America/Santiago", "Australia/Lord_Howe"])(
  "there is one a day at the same local time, across the clock change in %s",
  (zone) => {
    travelTo(zone);
    const times = reminderTimes(EVENING, false, at("2027-03-20T09:00"));
    expect(times).toHaveLength(30);
    times.forEach((time, day) => expect(time).toBe(at(`${shiftDate("2027-03-20", day)}T20:15`)));
  },
);

test("a time that a clock change skips still reminds on that day", () => {
  travelTo("Europe/Paris");
  const [first] = reminderTimes({ on: true, hour: 2, minute: 30 }, false, at("2027-03-27T09:00"));
  expect(toLocalDate(first)).toBe("2027-03-28");
});
