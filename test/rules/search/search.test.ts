import fc from "fast-check";
import { readFileSync } from "node:fs";

import { bundledText } from "@/test/support/bundledText";
import type { Language } from "@/types/quran";
import { formatPlace, isAyahPlace } from "@/utils/quran/places";
import { hasBasmalaHeading, SURAHS } from "@/utils/quran/surahs";
import { atTashkeel, TASHKEEL_LEVELS } from "@/utils/quran/tashkeel";
import { arabicPattern } from "@/utils/search/arabicPattern";
import { excerptOf } from "@/utils/search/excerpt";
import { matchSurahs } from "@/utils/search/places";
import { searchQuran } from "@/utils/search/searchQuran";

import { SURAH_SPELLINGS } from "./spellings";

const search = (typed: string, language: Language = "en") => searchQuran(typed, bundledText, language);
const places = (typed: string, language?: Language) =>
  search(typed, language).found.map(({ place }) => formatPlace(place));

function first(typed: string, language?: Language) {
  const [finding] = search(typed, language).found;
  return finding && `${finding.kind} ${formatPlace(finding.place)}`;
}

describe("places", () => {
  test.each(
    [
      "2:255|2 255|2.255|2,255|2/255|2-255| 2 : 255 |002:255|2:255-257|(2:255)|２：２５５|\u200e2:255\u200f",
      "٢:٢٥٥|۲:۲۵۵|البقرة ٢٥٥|سورة البقرة آية 255|Q2:255|Quran 2:255|S2 V255|sourate 2, verset 255",
      "baqara 255|baqara255|Al-Baqarah 2:255|surah al baqarah ayah 255|la vache 255",
      "ayat al-kursi|Ayatul Kursi|ayat el koursi|آية الكرسي",
    ].flatMap((line) => line.split("|")),
  )("%s is 2:255", (typed) => expect(first(typed)).toBe("ayah 2:255"));

  test.each([
    "juz 30",
    "Juz' 30",
    "juzz30",
    "djouz 30",
    "para 30",
    "30th juz",
    "30e juz",
    "juz amma",
    "الجزء ٣٠",
    "جزء عم",
  ])("%s is juz 30", (typed) => expect(first(typed)).toBe("juz 78:1"));

  test("a number alone is a surah, and then a juz if there is one", () => {
    expect(places("36")).toEqual(["36:1"]);
    expect(places("2")).toEqual(["2:1", "2:142"]);
  });

  test.each([
    ["2:287", { kind: "ayah", surah: 2 }],
    ["2:0", { kind: "ayah", surah: 2 }],
    ["baqara 300", { kind: "ayah", surah: 2 }],
    ["nas 9", { kind: "ayah", surah: 114 }],
    ["115", { kind: "surah" }],
    ["0:1", { kind: "surah" }],
    ["juz 31", { kind: "juz" }],
  ])("%s says what does not exist", (typed, missing) =>
    expect(search(typed)).toEqual({ found: [], missing }),
  );
});

describe("surahs' names", () => {
  test.each(Object.entries(SURAH_SPELLINGS))("surah %s comes first for %s", (surah, spellings) => {
    const missed = (language: Language) =>
      spellings.split(", ").filter((typed) => first(typed, language) !== `surah ${surah}:1`);
    expect([...missed("en"), ...missed("fr")]).toEqual([]);
  });

  test("every surah comes first for its own names, with or without the article", () => {
    const missed = SURAHS.flatMap(({ number, nameAr, nameTranslit }) =>
      [nameAr, nameAr.replace(/^ال/, ""), nameTranslit, nameTranslit.replace(/^A\w\w?-/, "")].filter(
        (typed) => matchSurahs(typed)[0]?.number !== number,
      ),
    );
    expect(missed).toEqual([]);
  });

  test("a picker lists all until something is typed, and takes places too", () => {
    expect(matchSurahs(" ")).toHaveLength(114);
    expect(["36", "36:2", "yasin 900", "36. Ya-Sin"].map((typed) => matchSurahs(typed)[0].number)).toEqual([
      36, 36, 36, 36,
    ]);
  });

  test.each([
    ["fire", "en"],
    ["Allah", "en"],
    ["الله", "en"],
    ["mort", "fr"],
  ] as const)("the word %s is not taken for a name", (typed, language) => {
    expect(first(typed, language)).toMatch(/^passage/);
  });
});

describe("words of the Quran", () => {
  test.each([
    ["الصلاة", "2:3"],
    ["الصلاه", "2:3"],
    ["الصَّلَاةَ", "2:3"],
    ["الكتاب", "2:2"],
    ["الکتاب", "2:2"],
    ["يا ايها الذين امنوا", "2:104"],
    ["قل هو الله أحد", "112:1"],
    ["المسجد الاقصى", "17:1"],
    ["يسالونك", "2:189"],
    ["القران", "2:185"],
    ["السموات", "2:33"],
    ["داوود", "2:251"],
  ])("%s is first found in %s", (typed, place) => expect(first(typed)).toBe(`passage ${place}`));

  test("an alif that is typed must be there: qala does not find qul", () => {
    expect(places("قال")).not.toContain("112:1");
  });

  test("every word is found as the app shows it, at each level", () => {
    const forms = [...new Set(bundledText.ayahs.flatMap((ayah) => ayah.words))];
    const missed = forms.filter(
      (word, index) => !arabicPattern(atTashkeel(word, TASHKEEL_LEVELS[index % 4])).test(word),
    );
    expect(missed).toEqual([]);
  });

  test("all but a few words are found in their ayah by the spelling of a plain-script Quran", () => {
    const missed = SURAHS.flatMap(({ number: surah }) => {
      const { verses } = JSON.parse(
        readFileSync(require.resolve(`quran-json-english/surahs/${surah}.json`), "utf8"),
      );
      return verses.flatMap(({ number: ayah, text }) =>
        text
          .split(" ")
          .slice(ayah === 1 && hasBasmalaHeading(surah) ? 4 : 0)
          .filter(
            (typed: string) =>
              arabicPattern(typed)?.test(bundledText.ayah({ surah, ayah }).textFull) === false,
          ),
      );
    });
    expect(missed.length).toBeLessThan(20);
  });

  test("the longest ayah is found when it is pasted whole", () => {
    expect(places(bundledText.ayah({ surah: 2, ayah: 282 }).textFull)).toEqual(["2:282"]);
  });

  test("the excerpt marks the words that matched", () => {
    expect(excerptOf(search("الحي القيوم").found[0])).toEqual({ marked: [5, 7], shown: [3, 9] });
  });
});

describe("words of a translation", () => {
  test("only the chosen one is searched", () => {
    expect(places("drowsiness", "en")).toContain("2:255");
    expect(places("drowsiness", "fr")).toEqual([]);
  });

  test("case, accents, ligatures and apostrophes make no difference", () => {
    expect(places("MISERICORDE", "fr")).toEqual(places("miséricorde", "fr"));
    expect(places("coeurs", "fr")).toContain("2:7");
    expect(places("l’univers", "fr")[0]).toBe("1:2");
  });

  test("a word is not found inside another, and words need not be together", () => {
    expect(places("ercy")).toEqual([]);
    expect(places("sleep drowsiness")).toEqual(["2:255"]);
  });
});

describe("anything else", () => {
  test.each(["", "   ", "😀", ".*(", "\\", "\ud83d", "x".repeat(10_000), "ا".repeat(10_000)])(
    "odd query %# finds nothing",
    (typed) => expect(search(typed)).toEqual({ found: [] }),
  );

  test("whatever is typed, only places that exist are found", () => {
    const piece = fc.constantFrom(
      "2",
      "300",
      "٠",
      ":",
      " ",
      "juz",
      "sura",
      "al",
      "nas",
      "ال",
      "ء",
      "(",
      "-",
      "1e9",
    );
    const typed = fc.oneof(fc.string({ unit: "binary" }), fc.string({ unit: piece }));
    fc.assert(
      fc.property(typed, (query) => search(query).found.every(({ place }) => isAyahPlace(place))),
      { seed: 4, numRuns: 300 },
    );
  });
});
