import { openSync } from "fontkit";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { corrected } from "@/scripts/text/corrections";
import { toStandardUnicode } from "@/scripts/text/encoding";
import { buildTextFiles } from "@/scripts/text/files";
import { bundledText, TEXT_FOLDER } from "@/test/support/bundledText";
import { SURAHS } from "@/utils/quran/surahs";

const { ayahs } = bundledText;
const words = ayahs.flatMap((ayah) => ayah.words);

function missingFrom(fontName: string, text: string) {
  const font = openSync(join(TEXT_FOLDER, `../fonts/${fontName}.ttf`));
  return [...new Set(text)].filter((character) => !font.hasGlyphForCodePoint(character.codePointAt(0)));
}

test("the committed files are what the script makes, each of its rules firing as often as it should", () => {
  const built = buildTextFiles();
  expect(readdirSync(TEXT_FOLDER).sort()).toEqual(Object.keys(built).sort());
  const stale = Object.keys(built).filter(
    (name) => built[name] !== readFileSync(join(TEXT_FOLDER, name), "utf8"),
  );
  expect(stale).toEqual([]);
});

test("the build stops when a rule fires another number of times", () => {
  expect(() => toStandardUnicode([["\u0652"]])).toThrow('"silent-letter ring" fired 1 times, not 3988');
});

test("the build stops when a correction no longer applies", () => {
  expect(corrected("en", "17:61", "to the angles,")).toBe("to the angels,");
  expect(() => corrected("en", "17:61", "to the angels,")).toThrow("no longer applies");
});

test("there are 6,236 ayahs of 77,429 words, each translated twice and transliterated", () => {
  expect([ayahs.length, words.length]).toEqual([6236, 77429]);
  expect(
    ayahs.filter(({ translation: { en, fr }, transliteration }) => !en || !fr || !transliteration),
  ).toEqual([]);
  expect(bundledText.transliteration({ surah: 1, ayah: 2 })).toBe("Alhamdu lillahi rabbi alʿalameena");
});

test("a hizb, sajdah or pause sign is never a word", () => {
  expect(
    words.filter((word) => !/[\u0621-\u063A\u0641-\u064A]/.test(word) || /[\u06DE\u06E9 ]/.test(word)),
  ).toEqual([]);
  expect(bundledText.ayah({ surah: 2, ayah: 26 }).hizb).toBe(true);
  expect(bundledText.ayah({ surah: 7, ayah: 206 }).sajdah).toBe(true);
  expect(ayahs.filter((ayah) => ayah.sajdah)).toHaveLength(15);
});

test('"guidance" in 2:2 ends in an open fathatan', () => {
  expect(bundledText.word({ surah: 2, ayah: 2, wordIndex: 5 })).toMatch(/\u08F0\u0649$/);
});

test('the last alif of "disbelieved" in 2:6 has the silent ring', () => {
  expect(bundledText.word({ surah: 2, ayah: 6, wordIndex: 2 })).toMatch(/\u0627\u06DF$/);
});

test("Amiri Quran has a glyph for every character of the text, its signs and the surahs' names", () => {
  const names = SURAHS.map((surah) => surah.nameAr);
  expect(missingFrom("AmiriQuran", [...words, ...names, "\u06DE\u06E9\u00A0"].join(" "))).toEqual([]);
});

test("Inter has a glyph for every character of the translations and the transliteration", () => {
  const lines = ayahs.flatMap(({ translation: { en, fr }, transliteration }) => [en, fr, transliteration]);
  const names = SURAHS.flatMap(({ nameTranslit, meaning: { en, fr } }) => [nameTranslit, en, fr]);
  expect(missingFrom("Inter-Regular", [...lines, ...names].join(""))).toEqual([]);
});
