import { shiftDate } from "@/utils/localDate";
import { paceSeries } from "@/utils/paceSeries";
import { plotOf } from "@/utils/plot";

const daysFromMonday = (count: number) =>
  Array.from({ length: count }, (_, day) => ({
    date: shiftDate("2024-01-01", day),
    ...(day === 0 ? { wpm: 200, words: 600 } : { wpm: 100, words: 100 }),
  }));

test("pace is charted by day, then by week, then by its last 36 months", () => {
  const shapes = [0, 36, 37, 252, 253, 3650].map((count) => {
    const { period, points } = paceSeries(daysFromMonday(count));
    return `${points.length} ${period}`;
  });
  expect(shapes).toEqual(["0 day", "36 day", "6 week", "36 week", "9 month", "36 month"]);
  expect(paceSeries(daysFromMonday(3650)).points.at(-1)).toEqual({ date: "2033-12-01", value: 100 });
});

test("a week's pace is weighted by words", () => {
  expect(paceSeries(daysFromMonday(40)).points.slice(0, 2)).toEqual([
    { date: "2024-01-01", value: 150 },
    { date: "2024-01-08", value: 100 },
  ]);
});

test("points are spaced by their dates, and a lone one is centred", () => {
  const points = [
    { date: "2024-01-01", value: 60 },
    { date: "2024-01-02", value: 70 },
    { date: "2024-01-05", value: 80 },
  ];
  expect(plotOf(points)).toEqual({
    low: 50,
    high: 90,
    spots: [
      { x: 0, y: 0.25 },
      { x: 0.25, y: 0.5 },
      { x: 1, y: 0.75 },
    ],
  });
  expect(plotOf(points.slice(0, 1)).spots).toEqual([{ x: 0.5, y: 0.5 }]);
});
