import type { AyahPlace, Language } from "./quran";

/** A surah or juz, with the ayah that it begins at, or one ayah. */
export interface PlaceFinding {
  kind: "surah" | "juz" | "ayah";
  place: AyahPlace;
}

/** An ayah whose Arabic or translation, `line`, matches from `start` to `end`. */
export interface PassageFinding {
  kind: "passage";
  place: AyahPlace;
  source: "ar" | Language;
  line: string;
  start: number;
  end: number;
  /** The query is there as whole words, side by side. */
  isExact: boolean;
}

export type Finding = PlaceFinding | PassageFinding;

/** What was asked for and does not exist. */
export type MissingPlace = { kind: "surah" | "juz" } | { kind: "ayah"; surah: number };

export interface Findings<Kind extends Finding = Finding> {
  found: Kind[];
  missing?: MissingPlace;
}
