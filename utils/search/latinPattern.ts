import { latinWords, plainQuery } from "./typed";

/** Every letter that the two translations use. */
export const LATIN_LETTERS = "a-zàâçèéêëîïôùûœ";

const SPELLINGS: Partial<Record<string, string>> = {
  oe: "(?:œ|[oô][eèéêë])",
  a: "[aàâ]",
  c: "[cç]",
  e: "[eèéêë]",
  i: "[iîï]",
  o: "[oô]",
  u: "[uùû]",
  " ": `[^${LATIN_LETTERS}]+`,
};

/** Matches the typed words in a translation, whatever the case, accents and punctuation between them. */
export function latinPattern(typed: string, flags = ""): RegExp | undefined {
  const letters = latinWords(plainQuery(typed)).join(" ").match(/oe|./g);
  if (!letters) return undefined;
  return new RegExp(letters.map((letter) => SPELLINGS[letter] ?? letter).join(""), `i${flags}`);
}
