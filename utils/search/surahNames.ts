import { SURAH_ALIASES } from "@/constants/surahAliases";
import { SURAHS } from "@/utils/quran/surahs";
import { differsByAVowel, looksMistyped, nameKeys, soundsAlike } from "./nameKeys";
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

/** What counts as a name: only all of it, also its start, or failing those a guess at a misspelling. */
export type Leniency = "whole" | "start" | "guess";

/** The surahs that pass the first test, then those that pass the second, and so on. */
const ranked = (tests: Test[]) => [
  ...new Set(tests.flatMap((test) => ENTRIES.filter(test).map((entry) => entry.number))),
];

/** The numbers of the surahs that have this name or meaning, the best first. */
export function surahsNamed(name: string, leniency: Leniency): number[] {
  const typedKeys = nameKeys(name).filter(Boolean);
  const phrase = spaced(name);
  const anyName =
    (agree: (typed: string, key: string) => boolean): Test =>
    ({ keys, aliases }) =>
      typedKeys.some((typed) => [...keys, ...aliases].some((key) => agree(typed, key)));
  const anyMeaning =
    (holds: (meaning: string) => boolean): Test =>
    ({ meanings }) =>
      phrase.length > 3 && meanings.some(holds);

  const whole: Test[] = [
    ({ keys }) => typedKeys.some((typed) => keys.includes(typed)),
    anyName((typed, key) => key === typed),
    anyMeaning((meaning) => meaning.endsWith(phrase)),
  ];
  if (leniency === "whole") return ranked(whole);

  const started = ranked([
    ...whole,
    anyName((typed, key) => key.startsWith(typed)),
    anyMeaning((meaning) => meaning.includes(phrase)),
  ]);
  if (leniency === "start" || started.length > 0) return started;
  return ranked([differsByAVowel, soundsAlike, looksMistyped].map(anyName));
}
