const JOINING_LETTER = "[\u0626\u0628\u062A-\u062E\u0633-\u063A\u0640-\u0647\u0649\u064A]";
const LETTER = "[\u0622-\u064A\u0671]";
const MARK = "[\u064B-\u0655\u0670\u06D6-\u06DC\u06DF-\u06E3\u06E7\u06E8\u06EA-\u06ED\u08F0-\u08F3]";

interface EncodingRule {
  why: string;
  from: string;
  to: string;
  /** How often the rule fires over the whole Quran. */
  hits: number;
}

// The source is encoded for one proprietary font. These rules, in this order, make it standard Unicode.
const RULES: EncodingRule[] = [
  { why: "silent-letter ring", from: "\u0652", to: "\u06DF", hits: 3988 },
  { why: "open fathatan", from: "\u0657", to: "\u08F0", hits: 2901 },
  { why: "open dammatan", from: "\u065E", to: "\u08F1", hits: 1807 },
  { why: "open kasratan", from: "\u0656", to: "\u08F2", hits: 1935 },
  { why: "sajdah overline, which would draw as a madda", from: "\u06E4", to: "", hits: 26 },
  { why: "hamza before alif", from: "\u0623\u0653", to: "\u0640\u0654\u064E\u0627", hits: 277 },
  { why: "hamza of 2:72", from: "\u2009\u0670\u0654", to: "\u0670\u0621\u06E1", hits: 1 },
  { why: "imala of 11:41", from: "\u065C", to: "\u06EA", hits: 1 },
  {
    why: "small waw of 17:7",
    from: "\u0633\u064F(?=\u0640\u0654\u064F\u0648)",
    to: "$&\u0640\u08F3\u0653",
    hits: 1,
  },
  { why: "low seen of 52:37", from: "\u0635\u06DC\u064E", to: "\u0635\u06E3\u064E", hits: 1 },
  { why: "decorative tatweel", from: "\u0640(?![\u0654\u06E7\u06E8\u08F3])", to: "", hits: 1118 },
  {
    why: "seat for a dagger alif",
    from: `(${JOINING_LETTER}[\u0651\u0654]?\u064E)\u0670`,
    to: "$1\u0640\u0670",
    hits: 5923,
  },
  {
    why: "seat after a letter that does not join",
    from: "\u064E\u0670",
    to: "\u064E\u202F\u0670",
    hits: 1377,
  },
  { why: "ishmam of 12:11", from: "\u0645\u064E(?=\u06EC)", to: "$&\u0640", hits: 1 },
  {
    why: "room between the maddas of alif-lam-mim",
    from: "\u0644\u0653(?=\u0645\u0653(?![\u0631\u0635]))",
    to: "$&\u0640",
    hits: 6,
  },
  { why: "dotless final ya", from: `\u064A(?!${MARK}*${LETTER})`, to: "\u0649", hits: 3703 },
  { why: "Quranic madda", from: "\u0653", to: "\u06E4", hits: 5376 },
];

/** Re-encodes every word of the Quran, given by ayah. Throws unless each rule fires as often as it should. */
export function toStandardUnicode(ayahs: string[][]): string[][] {
  return RULES.reduce((before, { why, from, to, hits }) => {
    const pattern = new RegExp(from, "g");
    const found = before.flat().reduce((sum, word) => sum + (word.match(pattern)?.length ?? 0), 0);
    if (found !== hits) throw new Error(`The rule "${why}" fired ${found} times, not ${hits}.`);
    return before.map((words) => words.map((word) => word.replace(pattern, to)));
  }, ayahs);
}
