import { readFileSync } from "node:fs";

interface SourceSurah<Verse> {
  id: number;
  name: string;
  transliteration: string;
  translation: string;
  verses: Verse[];
}

type Translated = SourceSurah<{ id: number; text: string; translation: string }>[];
type Transliterated = SourceSurah<{ transliteration: string }>[];

const readPackage = <T>(path: string): T => JSON.parse(readFileSync(require.resolve(path), "utf8"));

/** Each surah with what the packages hold for it, uncorrected. */
export function readSources() {
  const english = readPackage<Translated>("quran-json/dist/quran_en.json");
  const french = readPackage<Translated>("quran-json/dist/quran_fr.json");
  const latin = readPackage<Transliterated>("quran-json/dist/quran_transliteration.json");

  return english.map((surah, s) => {
    // Version 3 cuts each ayah's last punctuation; version 2 has it, in English only.
    const punctuated = readPackage<SourceSurah<{ text: string }>>(
      `quran-json-english/surahs/${surah.id}.en.json`,
    );
    return {
      number: surah.id,
      nameAr: surah.name,
      nameTranslit: surah.transliteration,
      meaningEn: surah.translation,
      meaningFr: french[s].translation,
      ayahs: surah.verses.map((verse, a) => ({
        surah: surah.id,
        ayah: verse.id,
        arabic: verse.text,
        en: punctuated.verses[a].text,
        fr: french[s].verses[a].translation,
        transliteration: latin[s].verses[a].transliteration,
      })),
    };
  });
}
