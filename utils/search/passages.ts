import type { Language, QuranText } from "@/types/quran";
import type { PassageFinding } from "@/types/search";
import { arabicPattern, arabicWords } from "./arabicPattern";
import { LATIN_LETTERS, latinPattern } from "./latinPattern";
import { hasArabic, latinWords, plainQuery } from "./typed";

interface Script {
  wordsOf(typed: string): string[];
  patternOf(typed: string, flags?: string): RegExp | undefined;
  letter: RegExp;
  /** Fewer letters than this would match nearly every ayah. */
  shortestQuery: number;
  /** Arabic joins "and", "by" and "the" to the next word, so a match may begin inside one. */
  joinsPrefixes: boolean;
}

const ARABIC: Script = {
  wordsOf: arabicWords,
  patternOf: arabicPattern,
  letter: /[^ \u00A0]/,
  shortestQuery: 2,
  joinsPrefixes: true,
};

const LATIN: Script = {
  wordsOf: (typed) => latinWords(plainQuery(typed)),
  patternOf: latinPattern,
  letter: new RegExp(`[${LATIN_LETTERS}]`, "i"),
  shortestQuery: 3,
  joinsPrefixes: false,
};

/** It opens so many words that a scan for what follows it is three times as fast. */
const ARTICLE = /^ال(?=.)/;

/** The first match made of whole words, or failing that the first made of parts of words. */
function bestMatch(line: string, pattern: RegExp, { letter, joinsPrefixes }: Script) {
  let best: { start: number; end: number; whole: boolean } | undefined;
  pattern.lastIndex = 0;
  for (let match = pattern.exec(line); match; match = pattern.exec(line)) {
    const start = match.index;
    const end = pattern.lastIndex;
    const startsWord = !letter.test(line.charAt(start - 1));
    if (startsWord && !letter.test(line.charAt(end))) return { start, end, whole: true };
    if (startsWord || joinsPrefixes) best ??= { start, end, whole: false };
  }
  return best;
}

/**
 * The ayahs whose Arabic or translation holds the query: as whole words first, then inside longer words,
 * then with its words apart. Each group is in the Quran's order.
 */
export function findPassages(typed: string, text: QuranText, language: Language): PassageFinding[] {
  const source = hasArabic(plainQuery(typed)) ? "ar" : language;
  const script = source === "ar" ? ARABIC : LATIN;
  const words = script.wordsOf(typed);
  const phrase = script.patternOf(typed, "g");
  if (!phrase || words.join("").replace(/\d/g, "").length < script.shortestQuery) return [];

  // The longest word is likely the rarest, and so rules an ayah out soonest.
  const byLength = [...new Set(words)].sort((a, b) => b.length - a.length);
  const stem = byLength[0].replace(ARTICLE, "");
  const needed = stem === words.join(" ") ? undefined : script.patternOf(stem);
  const separately = byLength.flatMap((word) => (words.length > 1 && script.patternOf(word, "g")) || []);
  const whole: PassageFinding[] = [];
  const partial: PassageFinding[] = [];
  const apart: PassageFinding[] = [];

  text.lines(source).forEach((line, index) => {
    if (needed && !needed.test(line)) return;
    const together = bestMatch(line, phrase, script);
    const hasEach =
      !together && words.length > 1 && separately.every((word) => bestMatch(line, word, script));
    const match = hasEach ? bestMatch(line, separately[0], script) : together;
    if (!match) return;
    const { surah, ayah } = text.ayahs[index];
    const group = hasEach ? apart : match.whole ? whole : partial;
    group.push({
      kind: "passage",
      place: { surah, ayah },
      source,
      line,
      start: match.start,
      end: match.end,
      isExact: group === whole,
    });
  });
  return whole.concat(partial, apart);
}
