import { firstReadingTimed, readingWeeksSlice } from "@/store/readingWeeks";
import { AYAH_COUNT, fromAyahIndex, spanHolds } from "@/utils/quran/places";
import { wordCountIn } from "@/utils/quran/words";
import { doubtAboutTime, rereadPassage, weeklyRates } from "@/utils/routine/selfTimed";

test.each([50, 100, 200])("from every ayah, a passage of about %i words has 50 to 200", (wanted) => {
  const misfits = Array.from({ length: AYAH_COUNT }, (_, index) => fromAyahIndex(index)).filter((from) => {
    const passage = rereadPassage(from, wanted);
    return wordCountIn(passage) < 50 || wordCountIn(passage) > 200 || !spanHolds(passage, from);
  });
  expect(misfits).toEqual([]);
});

test.each([
  [0, "tooShort"],
  [19, "tooShort"],
  [20, undefined],
  [200, undefined],
  [1500, undefined],
  [3600, "tooLong"],
])("100 words in %i s: %s", (seconds, doubt) => {
  expect(doubtAboutTime(100, seconds * 1000)).toBe(doubt);
});

test("a week's rate is its words over its time, and weeks run from Monday", () => {
  const weeks = [
    { date: "2027-03-08", words: 90, ms: 60_000 },
    { date: "2027-03-01", words: 50, ms: 60_000 },
    { date: "2027-03-07", words: 190, ms: 180_000 },
  ]
    .map((reading) => firstReadingTimed(reading))
    .reduce(readingWeeksSlice.reducer, []);
  expect(weeklyRates(weeks)).toEqual([
    { date: "2027-03-01", value: 60 },
    { date: "2027-03-08", value: 90 },
  ]);
});
