import { COMMON_WORD_SETS } from "@/constants/wordSets";
import { bundledText as text } from "@/test/support/bundledText";
import { surahSpan } from "@/utils/quran/surahs";
import { wordAlone } from "@/utils/quran/tashkeel";
import { formatWordPlace, toWordOffset, WORD_COUNT } from "@/utils/quran/words";
import { formsOfQuran, occurrencesOf } from "@/utils/session/wordForms";
import { wordsOfSet } from "@/utils/session/wordSets";

const formAt = (place) => wordAlone(text.word(place));
const countAt = (place) => formsOfQuran(text).get(formAt(place)).count;
const draw = (source, saved = [], random = () => 0) => wordsOfSet(source, text, saved, random);

test.each(COMMON_WORD_SETS)("the $size commonest words are about $percentOfText% of the text", (set) => {
  const places = draw({ type: "common", size: set.size });
  const covered = places.reduce((sum, place) => sum + countAt(place), 0);
  expect(new Set(places.map(formAt)).size).toBe(set.size);
  expect(Math.round((100 * covered) / WORD_COUNT)).toBe(set.percentOfText);
});

test("saved words are shuffled, and none is lost", () => {
  const saved = [0, 1, 2].map((wordIndex) => ({ surah: 1, ayah: 1, wordIndex }));
  const ranks = [0.9, 0.1, 0.5];
  expect(draw({ type: "saved" }, saved, () => ranks.shift())).toEqual([saved[1], saved[2], saved[0]]);
});

test("a warm-up is 20 different long or rare words of the passage, in its order", () => {
  const places = draw({ type: "warmup", span: surahSpan(15) });
  const offsets = places.map(toWordOffset);
  expect(new Set(places.map(formAt)).size).toBe(20);
  expect(offsets).toEqual([...offsets].sort((a, b) => a - b));
  expect(places.filter(({ surah }) => surah !== 15)).toEqual([]);
  expect(places.filter((place) => countAt(place) === 1).length).toBeGreaterThanOrEqual(10);
  // "And We gave it to you to drink", famous for its length.
  expect(places.map(formatWordPlace)).toContain("15:22:7");
});

test("a short passage warms up on all its words", () => {
  expect(draw({ type: "warmup", span: surahSpan(108) })).toHaveLength(10);
});

test("a word's occurrences agree with the count of all forms, whatever pause sign follows it", () => {
  expect(formsOfQuran(text).size).toBe(19_480);
  text.ayah({ surah: 2, ayah: 255 }).words.forEach((_, wordIndex) => {
    const place = { surah: 2, ayah: 255, wordIndex };
    const places = occurrencesOf(text, place);
    expect(places).toHaveLength(countAt(place));
    expect(places).toContainEqual(place);
  });
});
