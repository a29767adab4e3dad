import { SURAH_ALIASES } from "@/constants/surahAliases";
import { SURAHS } from "@/utils/quran/surahs";
import { looksMistyped, nameKeys, soundsAlike } from "./nameKeys";
import { latinWords, plainQuery } from "./typed";

const spaced = (text: string) => ` ${latinWords(plainQuery(text)).join(" ")}`;

const ENTRIES = SURAHS.map(({ number, nameAr, nameTranslit, meaning }) => ({
  number,
  keys: [
    ...new Set(
      // "An-Nas" is also written "Al-Nas".
      [nameAr, nameTranslit, nameTranslit.replace(/^A\w\w?-/, "Al-")].flatMap(nameKeys),
    ),
  ],
  aliases: SURAH_ALIASES[number]?.flatMap(nameKeys) ?? [],
  meanings: [spaced(meaning.en), spaced(meaning.fr)],
}));

type Test = (entry: (typeof ENTRIES)[number]) => boolean;

/** The surahs that pass the first test, then those that pass the second, and so on. */
const ranked = (tests: Test[]) => [
  ...new Set(tests.flatMap((test) => ENTRIES.filter(test).map((entry) => entry.number))),
];

function comparing(name: string) {
  const typedKeys = nameKeys(name).filter(Boolean);
  return (keys: string[], agree: (typed: string, key: string) => boolean) =>
    typedKeys.some((typed) => keys.some((key) => agree(typed, key)));
}

/** The numbers of the surahs whose name or meaning is, or begins with, what was typed. The best come first. */
export function surahsNamed(name: string): number[] {
  const any = comparing(name);
  const phrase = spaced(name);
  return ranked([
    ({ keys }) => any(keys, (typed, key) => key === typed),
    ({ aliases }) => any(aliases, (typed, key) => key === typed),
    ({ meanings }) => phrase.length > 3 && meanings.some((meaning) => meaning.endsWith(phrase)),
    ({ keys, aliases }) => any([...keys, ...aliases], (typed, key) => key.startsWith(typed)),
    ({ meanings }) => phrase.length > 3 && meanings.some((meaning) => meaning.includes(phrase)),
  ]);
}

/** Guesses, for a name that no surah has: other vowels, or a slip of the finger. */
export function surahsNamedLike(name: string): number[] {
  const any = comparing(name);
  return ranked([
    ({ keys, aliases }) => any([...keys, ...aliases], (a, b) => soundsAlike(a, b) && looksMistyped(a, b)),
    ({ keys, aliases }) => any([...keys, ...aliases], soundsAlike),
    ({ keys, aliases }) => any([...keys, ...aliases], looksMistyped),
  ]);
}
