import type { AyahPlace, Surah } from "@/types/quran";
import type { Findings, PlaceFinding } from "@/types/search";
import { isJuzNumber, JUZ_NUMBERS, juzOf, juzSpan } from "@/utils/quran/juz";
import { isAyahPlace } from "@/utils/quran/places";
import { isSurahNumber, surahAt, SURAHS } from "@/utils/quran/surahs";
import { surahsNamed, type Leniency } from "./surahNames";
import { plainQuery } from "./typed";

type Places = Findings<PlaceFinding>;

const JUZ_WORD = /^(?:d?j(?:u|o|ou|oo)z+[ae]?|(?:si)?parah?|(?:ال)?جزء?)$/;
const SURAH_WORD = /^(?:s(?:u|ou|oo)ra(?:h|t|te|tul?)?|chapter|chapitre|سور[ةه])$/;
/** Words around the numbers of a reference, as in "Q2:255", "30th juz" or "sourate 2, verset 255". */
const REFERENCE_WORD =
  /^(?:[qsv]|no?|st|[nr]d|th|e|er|eme|[qk]ur'?an|[ck]oran|aa?ya[ht]?|verset?s?|(?:ال)?[اآ]ي[ةه]|رقم)$/;
const THRONE_VERSE = /^(?:aa?ya\w* )?(?:[aeu]l ?)?k(?:u|o|ou|oo)rs+(?:i|ee|y|iy)$|^(?:[اآ]ي[ةه] )?الكرسي$/;

/** In chat spelling a digit inside a word is a letter: "ra7man", "ma3un". */
const CHAT_LETTERS: Partial<Record<string, string>> = { 5: "kh", 7: "h", 9: "q" };

function readQuery(typed: string) {
  const plain = plainQuery(typed)
    .replace(/[\u0640\u064B-\u065F\u0670\u06E1]/g, "")
    .replace(/(?<=[a-z]{2})[23579](?=[a-uw-z])/g, (digit) => CHAT_LETTERS[digit] ?? "");
  const numbers = (plain.match(/\d+/g) ?? []).map(Number);
  const words: string[] = plain.match(/[a-z]+(?:['’ʿʾ`][a-z]+)*|[\u0621-\u06D3]+/g) ?? [];
  const isPadding = (word: string) =>
    JUZ_WORD.test(word) || SURAH_WORD.test(word) || (numbers.length > 0 && REFERENCE_WORD.test(word));
  return {
    numbers,
    name: words.filter((word) => !isPadding(word)).join(" "),
    numberComesFirst: /^\W*\d/.test(plain.replace(/[\u0621-\u06D3]/g, "a")),
    saysJuz: words.some((word) => JUZ_WORD.test(word)),
    saysSurah: words.some((word) => SURAH_WORD.test(word)),
  };
}

export const surahFinding = (surah: number): PlaceFinding => ({ kind: "surah", place: { surah, ayah: 1 } });
export const juzFinding = (juz: number): PlaceFinding => ({ kind: "juz", place: juzSpan(juz).first });
const ayahFinding = (place: AyahPlace): PlaceFinding => ({ kind: "ayah", place });

function findAyahIn(surahs: number[], ayah: number): Places {
  const found = surahs.map((surah) => ({ surah, ayah })).filter(isAyahPlace);
  if (found.length > 0 || surahs.length === 0) return { found: found.map(ayahFinding) };
  return { found: [], missing: { kind: "ayah", surah: surahs[0] } };
}

function juzNumbered(juz: number): Places {
  return isJuzNumber(juz) ? { found: [juzFinding(juz)] } : { found: [], missing: { kind: "juz" } };
}

/** The surahs, juz or ayah that a query names. */
export function findPlaces(typed: string, leniency: Leniency): Places {
  const { numbers, name, numberComesFirst, saysJuz, saysSurah } = readQuery(typed);
  const [first, second] = numbers;
  if (THRONE_VERSE.test(name)) return { found: [ayahFinding({ surah: 2, ayah: 255 })] };

  if (!name) {
    if (saysJuz) return numbers.length > 0 ? juzNumbered(first) : { found: JUZ_NUMBERS.map(juzFinding) };
    if (numbers.length === 0) return { found: saysSurah ? SURAHS.map((s) => surahFinding(s.number)) : [] };
    if (!isSurahNumber(first)) return { found: [], missing: { kind: "surah" } };
    if (numbers.length > 1) return findAyahIn([first], second);
    return { found: [surahFinding(first), ...(saysSurah ? [] : juzNumbered(first).found)] };
  }

  const surahs = surahsNamed(name, leniency);
  // A juz goes by the name of the surah that opens it: "juz amma".
  if (saysJuz) return { found: surahs.slice(0, 1).map((surah) => juzFinding(juzOf({ surah, ayah: 1 }))) };
  if (numbers.length === 0) return { found: surahs.map(surahFinding) };
  if (surahs.includes(first) && numbers.length > 1) return findAyahIn([first], second);
  if (surahs.includes(first) && numberComesFirst) return { found: [surahFinding(first)] };
  return findAyahIn(surahs, first);
}

/** For a surah picker: the surahs that a query names, the best first, or all of them while it is empty. */
export function matchSurahs(typed: string): readonly Surah[] {
  if (!typed.trim()) return SURAHS;
  const { found, missing } = findPlaces(typed, "guess");
  if (missing?.kind === "ayah") return [surahAt(missing.surah)];
  return found.filter(({ kind }) => kind !== "juz").map(({ place }) => surahAt(place.surah));
}
