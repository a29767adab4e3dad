import { bundledText } from "@/test/support/bundledText";
import { JUZ_NUMBERS, juzOf, juzSpan } from "@/utils/quran/juz";
import {
  AYAH_COUNT,
  ayahCountIn,
  formatPlace,
  fromAyahIndex,
  nextAyah,
  previousAyah,
  toAyahIndex,
} from "@/utils/quran/places";
import { fromWordOffset, isWordPlace, toWordOffset, wordCountIn, wordCountOf } from "@/utils/quran/words";

const sum = (numbers: number[]) => numbers.reduce((a, b) => a + b);

test("each juz starts where the Madani mushaf starts it", () => {
  expect(JUZ_NUMBERS.map((juz) => formatPlace(juzSpan(juz).first)).join(" ")).toBe(
    "1:1 2:142 2:253 3:93 4:24 4:148 5:82 6:111 7:88 8:41 9:93 11:6 12:53 15:1 17:1 " +
      "18:75 21:1 23:1 25:21 27:56 29:46 33:31 36:28 39:32 41:47 46:1 51:31 58:1 67:1 78:1",
  );
});

test("the juz add up to the whole Quran", () => {
  const spans = JUZ_NUMBERS.map(juzSpan);
  expect([AYAH_COUNT, sum(spans.map(ayahCountIn)), sum(spans.map(wordCountIn))]).toEqual([6236, 6236, 77429]);
});

test("what is known without the text agrees with the text, for every ayah", () => {
  let wordsBefore = 0;
  bundledText.ayahs.forEach(({ surah, ayah, juz, words }, index) => {
    const place = { surah, ayah };
    const lastWord = { ...place, wordIndex: words.length - 1 };
    wordsBefore += words.length;
    expect([toAyahIndex(place), fromAyahIndex(index), juzOf(place), wordCountOf(place)]).toEqual([
      index,
      place,
      juz,
      words.length,
    ]);
    expect([toWordOffset(lastWord), fromWordOffset(wordsBefore - 1)]).toEqual([wordsBefore - 1, lastWord]);
  });
});

test("stepping crosses surahs and stops at the Quran's ends", () => {
  expect(nextAyah({ surah: 1, ayah: 7 })).toEqual({ surah: 2, ayah: 1 });
  expect(previousAyah({ surah: 3, ayah: 1 })).toEqual({ surah: 2, ayah: 286 });
  expect(nextAyah({ surah: 114, ayah: 6 })).toBeUndefined();
  expect(previousAyah({ surah: 1, ayah: 1 })).toBeUndefined();
});

test.each([
  [0, 1, 0],
  [115, 1, 0],
  [2, 0, 0],
  [2, 287, 0],
  [2, 1.5, 0],
  [NaN, 1, 0],
  [1, 1, 4],
  [1, 1, -1],
])("%d:%d:%d is no word of the Quran", (surah, ayah, wordIndex) => {
  expect(isWordPlace({ surah, ayah, wordIndex })).toBe(false);
});
