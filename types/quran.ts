export interface AyahPlace {
  surah: number;
  ayah: number;
}

export interface WordPlace extends AyahPlace {
  /** Counted from 0 within the ayah. */
  wordIndex: number;
}

/** Both ends are included. */
export interface AyahSpan {
  first: AyahPlace;
  last: AyahPlace;
}

/** 1 is full marks and 4 is bare letters. */
export type TashkeelLevel = 1 | 2 | 3 | 4;

export type Language = "en" | "fr";

export interface Surah {
  number: number;
  nameAr: string;
  nameTranslit: string;
  ayahCount: number;
  meaning: Record<Language, string>;
}

/** A row of assets/quran/juz-NN.json. */
export interface BundledAyah extends AyahPlace {
  juz: number;
  /** Fully vowelled, each with the pause sign that follows it. */
  words: string[];
  /** The mushaf prints the sign for a quarter of a hizb before this ayah. */
  hizb?: boolean;
  /** The mushaf prints the sign of prostration after this ayah. */
  sajdah?: boolean;
  translation: Record<Language, string>;
  transliteration: string;
}

export interface Ayah extends BundledAyah {
  textFull: string;
}

/** The whole text, in memory. Every place given to it must exist. */
export interface QuranText {
  ayah(place: AyahPlace): Ayah;
  /** Every ayah as one string, in the order of `ayahs`. */
  lines(language: Language | "ar"): readonly string[];
  word(place: WordPlace): string;
  translation(place: AyahPlace, language: Language): string;
  transliteration(place: AyahPlace): string;
  /** All 6,236 in order, for work that goes through the whole text. */
  ayahs: readonly BundledAyah[];
}
