import { COMMON_WORD_SETS } from "@/constants/wordSets";
import type { PracticeSource } from "@/types/practice";
import type { AyahPlace, AyahSpan } from "@/types/quran";
import type { MissingPlace } from "@/types/search";
import { isJuzNumber } from "@/utils/quran/juz";
import { ayahCountIn, formatPlace, isAyahPlace } from "@/utils/quran/places";
import { isSurahNumber } from "@/utils/quran/surahs";

// A source as links and stored rows write it: "surah:2", "passage:2:1-2:20", "common:300".

export type LinkProblem =
  | ({ cause: "missing" } & MissingPlace)
  | { cause: "outsideSource"; place: AyahPlace }
  | { cause: "wordSetNotGuided" }
  | { cause: "unreadable" };

export const isLinkProblem = (value: object): value is LinkProblem => "cause" in value;

const spanRef = ({ first, last }: AyahSpan) => `${formatPlace(first)}-${formatPlace(last)}`;

export function sourceRef(source: PracticeSource): string {
  switch (source.type) {
    case "surah":
      return String(source.surah);
    case "juz":
      return String(source.juz);
    case "bookmark":
      return formatPlace(source.place);
    case "passage":
    case "warmup":
      return spanRef(source.span);
    case "common":
      return String(source.size);
    case "saved":
      return "";
  }
}

export const formatSource = (source: PracticeSource): string =>
  source.type === "saved" ? source.type : `${source.type}:${sourceRef(source)}`;

export function placeProblem(place: AyahPlace): LinkProblem | undefined {
  if (!isSurahNumber(place.surah)) return { cause: "missing", kind: "surah" };
  return isAyahPlace(place) ? undefined : { cause: "missing", kind: "ayah", surah: place.surah };
}

export function parseSource(text: string): PracticeSource | LinkProblem {
  const numbers = (text.match(/\d+/g) ?? []).map(Number);
  const shape = text
    .toLowerCase()
    .replace(/\d{1,6}/g, "N")
    .replace(/\s/g, "");
  const [number] = numbers;
  const first = { surah: number, ayah: numbers[1] };
  const span = { first, last: { surah: numbers[2], ayah: numbers[3] } };
  const overSpan = (type: "passage" | "warmup"): PracticeSource | LinkProblem =>
    placeProblem(span.first) ??
    placeProblem(span.last) ??
    (ayahCountIn(span) > 0 ? { type, span } : { cause: "unreadable" });

  switch (shape) {
    case "surah:N":
      return placeProblem({ surah: number, ayah: 1 }) ?? { type: "surah", surah: number };
    case "juz:N":
      return isJuzNumber(number) ? { type: "juz", juz: number } : { cause: "missing", kind: "juz" };
    case "bookmark:N:N":
      return placeProblem(first) ?? { type: "bookmark", place: first };
    case "passage:N:N-N:N":
      return overSpan("passage");
    case "warmup:N:N-N:N":
      return overSpan("warmup");
    case "common:N":
      return COMMON_WORD_SETS.some(({ size }) => size === number)
        ? { type: "common", size: number }
        : { cause: "unreadable" };
    case "saved":
      return { type: "saved" };
    default:
      return { cause: "unreadable" };
  }
}
