import type { AyahPlace } from "@/types/quran";
import { placeProblem, type LinkProblem } from "@/utils/session/sourceText";

const WHOLE_NUMBER = /^\s*-?\d{1,9}\s*$/;

/** Reads the numbers of "/reader/2?ayah=255". */
export function parseReaderLink(surah: string, ayah: string | undefined): AyahPlace | LinkProblem {
  const texts = [surah, ayah || "1"];
  if (!texts.every((text) => WHOLE_NUMBER.test(text))) return { cause: "unreadable" };
  const place = { surah: Number(texts[0]), ayah: Number(texts[1]) };
  return placeProblem(place) ?? place;
}
