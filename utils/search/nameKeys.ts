import { arabicWords } from "./arabicPattern";
import { hasArabic, plainQuery } from "./typed";

/** English, French and South Asian ways of writing one Arabic sound, in the order they are applied. */
const SOUNDS: [RegExp, string][] = [
  [/[^a-z]/g, ""],
  [/s?ch/g, "sh"],
  [/dj/g, "j"],
  [/ph/g, "f"],
  [/([dgkstz])h/g, "$1"],
  [/[cq]/g, "k"],
  [/ee|y/g, "i"],
  [/[ow]/g, "u"],
  [/(.{3})e$/, "$1"],
  [/e/g, "a"],
  [/(.)\1+/g, "$1"],
  [/(.{3}a)h$/, "$1"],
];

const ARABIC_SHAPES: [RegExp, string][] = [
  [/[أإآ]/g, "ا"],
  [/ؤ/g, "و"],
  [/ئ/g, "ي"],
  [/ة/g, "ه"],
  [/ء/g, ""],
];

const LATIN_ARTICLE = /^\W*(?:[aeu]?l|[aeu](?:[dnrstz]|[cdst]h)|the|la|les?)[-‐–\s'’]+/;

const VOWELS = /[aiu]+/g;

const rewrite = (text: string, rules: [RegExp, string][]) =>
  rules.reduce((key, [from, to]) => key.replace(from, to), text);

/** What the spellings of a name have in common: one key with its article, and one without. */
export function nameKeys(name: string): string[] {
  const plain = plainQuery(name);
  if (!hasArabic(plain))
    return [plain, plain.replace(LATIN_ARTICLE, "")].map((form) => rewrite(form, SOUNDS));
  const key = rewrite(arabicWords(plain).join(""), ARABIC_SHAPES);
  return [key, key.replace(/^ال/, "")];
}

/** Vowels are what spellings disagree on most; then th, dh and their Urdu sounds s and z. */
const consonantsOf = (key: string) => key.replace(VOWELS, "-").replace(/z/g, "d").replace(/s/g, "t");

/** One letter wrong, missing, added, or swapped with the next. */
function isOneSlipApart(a: string, b: string): boolean {
  let at = 0;
  while (at < a.length && a[at] === b[at]) at++;
  const restIsSame = (skipA: number, skipB: number) => a.slice(at + skipA) === b.slice(at + skipB);
  const swapped = a[at] === b[at + 1] && a[at + 1] === b[at];
  return restIsSame(1, 1) || restIsSame(1, 0) || restIsSame(0, 1) || (swapped && restIsSame(2, 2));
}

export const soundsAlike = (a: string, b: string) => a.length > 2 && consonantsOf(a) === consonantsOf(b);

export const looksMistyped = (a: string, b: string) => a.length > 3 && isOneSlipApart(a, b);

export const differsByAVowel = (a: string, b: string) =>
  looksMistyped(a, b) && a.replace(VOWELS, "") === b.replace(VOWELS, "");
