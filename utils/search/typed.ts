/** Longer than any ayah's opening needs to be to tell it from all others. */
const LONGEST_QUERY = 300;

// Direction marks and joiners come with pasted text; the narrow space seats a dagger alif inside a word.
const INVISIBLE =
  /[\u061C\u200B-\u200F\u202A-\u202E\u2060-\u2069\uFEFF]|[\u2009\u200A\u202F](?=\u2060?\u0670)/g;
// Both ranges end their code point in the digit's value.
const EASTERN_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g;

export const hasArabic = (text: string) => /[\u0621-\u064A\u0671-\u06D3]/.test(text);

/** What was typed or pasted, in lower case, with Western digits and no Latin accents. */
export const plainQuery = (typed: string) =>
  typed
    .trim()
    .slice(0, LONGEST_QUERY)
    .replace(INVISIBLE, "")
    .normalize("NFKD")
    .replace(/[\u0300-\u036F]/g, "")
    .normalize("NFC")
    .replace(EASTERN_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))
    .toLowerCase()
    .replace(/œ/g, "oe");

export const latinWords = (plain: string) => plain.match(/[a-z0-9]+/g) ?? [];
