import { partAt, startOffsets } from "@/utils/quran/offsets";

// Pieces of patterns. Those named in the plural go inside square brackets.
const LETTERS = "\u0621-\u063A\u0641-\u064A";
const PAUSE_SIGNS = "\u06D6-\u06DA";
const CLEAR_TANWEENS = "\u064B-\u064D";
const OPEN_TANWEENS = "\u08F0-\u08F2";
const SMALL_MEEMS = "\u06E2\u06ED";
const VOWELS = `\u064E-\u0650${CLEAR_TANWEENS}${OPEN_TANWEENS}`;
const HAMZAS = "\u0621\u0623-\u0626\u0654\u0655";
const ALIFS = "\u0627\u0649";
const NASALS = "\u0645\u0646";
const [FATHA, DAMMA, KASRA, SHADDA, SUKUN, MADDA] = "\u064E\u064F\u0650\u0651\u06E1\u06E4";
const [RA, LAM, NOON, HA, WAW, YA] = "\u0631\u0644\u0646\u0647\u0648\u064A";
const [DAGGER_ALIF, WASLA, SILENT, TATWEEL] = "\u0670\u0671\u06DF\u0640";

const SILENT_ALIF = `(?:[${ALIFS}]${SILENT})?`;
/** The long vowel in the name of God is not written. */
const UNWRITTEN_ALIF = `${LAM}${KASRA}?${LAM}${SHADDA}${FATHA}(?=${HA})`;
const LONG_LETTER = `(?:${FATHA}[${ALIFS}]|${DAMMA}${WAW}|${KASRA}[${YA}\u0649]|[${DAGGER_ALIF}\u06E5-\u06E7])`;
/** A noon, meem or tanween with no sukun, which runs on into the next word. */
const OPEN_NASAL = `(?:[${NASALS}]|[${OPEN_TANWEENS}${SMALL_MEEMS}][${ALIFS}]?)`;
/** A long vowel before a word's last letter, which is drawn out when the reciter stops there. */
const LONG_ENDING = `(?:[\u0627${WAW}${YA}${DAGGER_ALIF}]${SUKUN}?|${UNWRITTEN_ALIF})[${LETTERS}][${VOWELS}${SMALL_MEEMS}]+`;

/** What takes time in a recitation, as the marks show it. A match belongs to the word in which it ends. */
const PATTERNS = {
  vowel: `[${VOWELS}]`,
  sukun: `${SUKUN}|[${CLEAR_TANWEENS}](?=[${ALIFS}]? )`,
  shadda: SHADDA,
  longVowel: `${LONG_LETTER}(?![${VOWELS}${SHADDA}${SUKUN}${SILENT}\u06E0${DAGGER_ALIF}]|${SILENT_ALIF} ${WASLA})|${UNWRITTEN_ALIF}`,
  openingWasla: `^${WASLA}`,
  maddaBeforeHamza: `${MADDA}(?=${TATWEEL}?[${HAMZAS}])`,
  maddaAtWordEnd: `${MADDA}(?=${SILENT_ALIF} )`,
  maddaBeforeShadda: `${MADDA}(?=[${LETTERS}]{1,2}[${SHADDA}${SUKUN}])`,
  spelledLetter: `[\u0633\u0635\u0639\u0642-\u0646]${MADDA}`,
  doubledNasal: `[^ ][${NASALS}]${SHADDA}`,
  hiddenNoon: `${NOON}[${SMALL_MEEMS}]?(?=[${LETTERS}])`,
  nasalAtWordEnd: `${OPEN_NASAL}(?= [^${LAM}${RA}${WAW}])`,
  nasalIntoWaw: `${OPEN_NASAL} ${WAW}`,
  nasalBeforeWaw: `${OPEN_NASAL}(?= ${WAW})`,
  nasalAlreadyHeld: `[^${PAUSE_SIGNS}] [${NASALS}]${SHADDA}`,
  pauseSign: `[${PAUSE_SIGNS}]`,
  longEndingAtPause: `${LONG_ENDING}[${PAUSE_SIGNS}]`,
  ayahEnd: ".$",
  longEndingAtAyahEnd: `${LONG_ENDING}$`,
  tanweenAlifAtStop: `[${CLEAR_TANWEENS}${OPEN_TANWEENS}][${ALIFS}](?=[${PAUSE_SIGNS}]|$)`,
};

export type SoundKind = keyof typeof PATTERNS;

export const SOUND_KINDS = Object.keys(PATTERNS) as SoundKind[];

const FINDERS = SOUND_KINDS.map((kind) => ({ kind, pattern: new RegExp(PATTERNS[kind], "g") }));

/** The sounds of each of an ayah's fully vowelled words. */
export function soundsOf(words: readonly string[]): SoundKind[][] {
  const text = words.join(" ");
  const starts = startOffsets(words.map((word) => word.length + 1));
  const sounds = words.map((): SoundKind[] => []);
  for (const { kind, pattern } of FINDERS) {
    for (const match of text.matchAll(pattern))
      sounds[partAt(starts, match.index + match[0].length - 1)].push(kind);
  }
  return sounds;
}
