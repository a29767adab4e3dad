import { createHafs } from "quran-meta";
import type { BundledAyah, Surah } from "@/types/quran";
import { corrected } from "./corrections";
import { toStandardUnicode } from "./encoding";
import { readSources } from "./sources";
import { partAyah } from "./words";

type Sources = ReturnType<typeof readSources>;

function buildSurahs(sources: Sources): Surah[] {
  return sources.map((source) => {
    const field = (name: "nameAr" | "nameTranslit" | "meaningEn" | "meaningFr") =>
      corrected(name, String(source.number), source[name]);
    return {
      number: source.number,
      nameAr: field("nameAr"),
      nameTranslit: field("nameTranslit"),
      ayahCount: source.ayahs.length,
      meaning: { en: field("meaningEn"), fr: field("meaningFr").replace(/\b([Lds])'/g, "$1’") },
    };
  });
}

function buildAyahs(sources: Sources): BundledAyah[] {
  const parted = sources
    .flatMap((surah) => surah.ayahs)
    .map((source) => {
      const place = `${source.surah}:${source.ayah}`;
      return { ...source, place, ...partAyah(place, source.arabic) };
    });
  const words = toStandardUnicode(parted.map((ayah) => ayah.words));
  const hafs = createHafs();

  return parted.map(({ surah, ayah, place, hizb, sajdah, en, fr, transliteration }, index) => ({
    surah,
    ayah,
    juz: hafs.findJuzByAyahId(index + 1),
    words: words[index],
    ...(hizb && { hizb }),
    ...(sajdah && { sajdah }),
    translation: { en: corrected("en", place, en), fr: corrected("fr", place, fr) },
    transliteration: transliteration.replaceAll("AA", "ʿ"),
  }));
}

/** One row a line, so that a change to the text shows as a small diff. */
const toJson = (rows: unknown[]) => `[\n${rows.map((row) => JSON.stringify(row)).join(",\n")}\n]\n`;

/** The content of every file in assets/quran, by name. */
export function buildTextFiles(): Record<string, string> {
  const sources = readSources();
  const surahs = buildSurahs(sources);
  const ayahs = buildAyahs(sources);
  const juzOpenings = ayahs.filter((ayah, index) => ayah.juz !== ayahs[index - 1]?.juz);

  const files: Record<string, string> = {
    "surahs.json": toJson(surahs),
    "juz-openings.json": toJson(juzOpenings.map(({ surah, ayah }) => ({ surah, ayah }))),
    "word-counts.json": toJson(
      surahs.map(({ number }) =>
        ayahs.filter(({ surah }) => surah === number).map(({ words }) => words.length),
      ),
    ),
  };
  for (const { juz } of juzOpenings) {
    files[`juz-${String(juz).padStart(2, "0")}.json`] = toJson(ayahs.filter((ayah) => ayah.juz === juz));
  }
  return files;
}
