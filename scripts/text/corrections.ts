/** "surah" for a surah's fields, "surah:ayah" for a translation. */
type Where = string;
type SourceField = "nameAr" | "nameTranslit" | "meaningEn" | "meaningFr" | "en" | "fr";

/** Faults in the source packages. The Quran's own text has none here. */
const CORRECTIONS: [SourceField, Where, wrong: string, right: string][] = [
  ["nameAr", "14", "ابراهيم", "إبراهيم"],
  ["nameAr", "76", "الانسان", "الإنسان"],
  ["nameAr", "82", "الإنفطار", "الانفطار"],
  ["nameAr", "84", "الإنشقاق", "الانشقاق"],
  ["nameTranslit", "21", "Al-Anbya", "Al-Anbiya"],
  ["nameTranslit", "42", "Ash-Shuraa", "Ash-Shura"],
  ["nameTranslit", "58", "Al-Mujadila", "Al-Mujadilah"],
  ["nameTranslit", "61", "As-Saf", "As-Saff"],
  ["nameTranslit", "93", "Ad-Duhaa", "Ad-Duha"],
  ["meaningEn", "86", "Nightcommer", "Nightcomer"],
  ["meaningFr", "3", "de 'imran", "de 'Imran"],
  ["en", "17:61", "angles", "angels"],
  ["fr", "2:270", "vœus", "vous"],
  ["fr", "2:270", "vou", "vœu"],
  ["fr", "5:48", "cœvres", "œuvres"],
  ["fr", "7:170", "laSalât", "la Salât"],
  ["fr", "20:40", "vœilà", "voilà"],
  ["fr", "20:40", "oil", "œil"],
  ["fr", "20:114", "éxalté", "exalté"],
  ["fr", "26:137", "mours", "mœurs"],
];

/** Throws when a correction no longer applies, so that a mended package leaves no stale row here. */
export function corrected(field: SourceField, where: Where, source: string): string {
  return CORRECTIONS.filter((row) => row[0] === field && row[1] === where).reduce(
    (text, [, , wrong, right]) => {
      const wholeWord = new RegExp(`(?<!\\p{L})${wrong}(?!\\p{L})`, "gu");
      if (text.match(wholeWord)?.length !== 1) {
        throw new Error(`The correction of "${wrong}" in ${field} ${where} no longer applies.`);
      }
      return text.replace(wholeWord, right);
    },
    source,
  );
}
