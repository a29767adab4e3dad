import { plainQuery } from "./typed";

const MARKS = "\u0640\u064B-\u065F\u0670\u06D6-\u06ED\u08F0-\u08F3\u202F";
const WORD_END = `(?=[${MARKS}]*(?: |$))`;

/** What the mushaf writes and a learner may leave out: marks, small letters, hamza, and silent letters. */
const UNTYPED = `(?:[${MARKS}ء]|[اويى]\u06DF|[وى](?=\u0655))*`;

const HAMZA = "ءأإؤئ\u0654\u0655";
// A waw or ya that only carries a dagger alif is written as an alif today.
const ALIF = "(?:[اٱأإء\u0654\u0670]|[وى]\u0670)";
const WAW = "[وؤ\u06E5\u08F3]";
const YA = "[يىئ\u06E6\u06E7]";

/** Everyday spellings, and what the mushaf may write for each. Any other letter stands for itself. */
const SPELLINGS: Partial<Record<string, string>> = {
  ا: ALIF,
  آ: ALIF,
  أ: `[اٱ${HAMZA}]`,
  إ: `[اٱ${HAMZA}]`,
  ء: `[${HAMZA}]`,
  ؤ: `[${HAMZA}]`,
  ئ: `[${HAMZA}]`,
  و: WAW,
  // A few words that end in a dotless ya today end in an alif there.
  ي: `(?:${YA}|ا(?<=(?:[ء\u0654صغ]|ل\u064Eد|ت\u06E1ر)\u064Eا)${WORD_END})`,
  ه: "[هة]",
  ة: `(?:ة|(?<=\u064E)ت(?=[\u064E-\u0650])${WORD_END})`,
  س: "(?:س|ص\u06DC)",
  ن: "[ن\u06E8]",
  لل: `ل(?:${UNTYPED}ل|\u0651)`,
  وا: `${WAW}(?:${UNTYPED}${ALIF}|(?<=[ء\u064F]و)${WORD_END})`,
  يي: `${YA}(?:${UNTYPED}${YA}|(?<=ح\u06E1ى))`,
  اسأل: `(?:[أٱ]${UNTYPED})?س${UNTYPED}[أ\u0654]${UNTYPED}ل`,
  " ": "[ \u00A0]?",
};
const SPELLING = /اسأل|لل|وا(?!سأل)|يي|./g;

/** Letters that keyboards, Persian and Urdu ones among them, offer in more than one shape. */
const SHAPES: Partial<Record<string, string>> = {
  ٱ: "ا",
  ى: "ي",
  ی: "ي",
  ے: "ي",
  ک: "ك",
  ہ: "ه",
  ھ: "ه",
  ۃ: "ة",
};

/** The Arabic words of a query, as bare letters. */
export const arabicWords = (typed: string): string[] =>
  plainQuery(typed)
    .replace(new RegExp(`[${MARKS}]`, "g"), "")
    .replace(/./g, (letter) => SHAPES[letter] ?? letter)
    .match(/[\u0621-\u064A]+/g) ?? [];

/**
 * Matches the mushaf's spelling of what was typed, with or without marks; undefined if that holds no Arabic.
 * The query bends to the text, so the text needs no folded copy and a match keeps its true position.
 */
export function arabicPattern(typed: string, flags = ""): RegExp | undefined {
  const letters = arabicWords(typed).join(" ").match(SPELLING);
  if (!letters) return undefined;
  return new RegExp(letters.map((letter) => (SPELLINGS[letter] ?? letter) + UNTYPED).join(""), flags);
}
