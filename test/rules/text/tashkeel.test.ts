import { createHash } from "node:crypto";

import { bundledText } from "@/test/support/bundledText";
import { atTashkeel, wordAlone } from "@/utils/quran/tashkeel";

const words = bundledText.ayahs.flatMap((ayah) => ayah.words);
const myProtector = bundledText.word({ surah: 7, ayah: 196, wordIndex: 1 });

function digestOf(show: (word: string) => string) {
  const text = bundledText.ayahs.map((ayah) => ayah.words.map(show).join(" ")).join("\n");
  return createHash("sha256").update(text).digest("hex");
}

test.each([
  [1, "52994f24960c3304afae5f53d102a269098285822e567c1974b000f39f61f94d"],
  [2, "9bd44e47f0358ad4b953dd0c0c43d78e2c3ffa8a76eec2ed7696f074e8403b65"],
  [4, "147186d79e4223aae3e2ab4c562b2be8d82ae922fefbe4c7954424f734848111"],
] as const)("the whole text at level %i has the reference digest", (level, digest) => {
  expect(digestOf((word) => atTashkeel(word, level))).toBe(digest);
});

test("the whole text at level 3 has the reference digest, but for the shadda that it strands in 7:196", () => {
  const asInReference = (word: string) =>
    word === myProtector ? atTashkeel(word, 3).replace("\u0644", "$&\u0651") : atTashkeel(word, 3);
  expect(digestOf(asInReference)).toBe("17f96fae7ae611efebbe3696cb989c8b23a0c86f262871817ff87643f5332478");
});

test("the shadda of the small ya in 7:196 goes with it, and does not land on the lam", () => {
  expect(myProtector).toContain("\u06E7\u0651");
  expect(atTashkeel(myProtector, 3)).not.toContain("\u0651");
});

test("level 4 leaves only letters", () => {
  expect(words.filter((word) => /[^\u0621-\u064A\u0654\u0655\u00A0]/.test(atTashkeel(word, 4)))).toEqual([]);
});

test('no word loses a hamza at level 4, "the Hereafter" in 2:4 among them', () => {
  const hamzas = (word: string) => word.replace(/[^\u0621\u0623-\u0626\u0654\u0655]/g, "");
  expect(words.filter((word) => hamzas(atTashkeel(word, 4)) !== hamzas(word))).toEqual([]);
  expect(atTashkeel(bundledText.word({ surah: 2, ayah: 4, wordIndex: 9 }), 4)).toContain("\u0640\u0654");
});

test("a word shown alone loses its pause sign and nothing else", () => {
  const [, , , doubt, , guidance] = bundledText.ayah({ surah: 2, ayah: 2 }).words;
  expect(`${wordAlone(doubt)}\u06DB`).toBe(doubt);
  expect(wordAlone(guidance)).toBe(guidance);
});
