const HIZB_SIGN = "\u06DE";
const SAJDAH_SIGN = "\u06E9";

/** Tokens that hold two words, as [token index, characters in the first word]. */
const SPLITS: Partial<Record<string, [number, number]>> = {
  "15:7": [0, 5],
  "27:20": [3, 3],
  "36:22": [0, 5],
  "37:164": [0, 5],
  "41:47": [24, 3],
};

/** Tokens that make one word with the next. */
const JOINS: Partial<Record<string, number>> = { "2:181": 2, "8:6": 3, "13:37": 7, "37:130": 2 };

/** Parts an ayah's raw text into the words of the Quranic Arabic Corpus, and the signs that are not words. */
export function partAyah(place: string, raw: string) {
  const words = raw.replaceAll(HIZB_SIGN, "").replaceAll(SAJDAH_SIGN, "").split(" ").filter(Boolean);

  const split = SPLITS[place];
  if (split) {
    const [index, length] = split;
    words.splice(index, 1, words[index].slice(0, length), words[index].slice(length));
  }
  const join = JOINS[place];
  if (join !== undefined) words.splice(join, 2, `${words[join]}\u00A0${words[join + 1]}`);

  return { words, hizb: raw.includes(HIZB_SIGN), sajdah: raw.includes(SAJDAH_SIGN) };
}
