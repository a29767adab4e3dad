import type { TashkeelLevel } from "@/types/quran";

export const TASHKEEL_LEVELS: readonly TashkeelLevel[] = [1, 2, 3, 4];

// A short vowel with a small meem is how the mushaf writes a tanween before ba.
const SHORT_VOWEL = /[\u064E-\u0650](?![\u06E2\u06ED])/g;
const SHADDA_OR_TANWEEN = /[\u064E-\u0650][\u06E2\u06ED]|[\u064B-\u064D\u0651\u08F0-\u08F2]/g;
// Hamza (0654, 0655) is a letter, and so is missing here.
const OTHER_MARK = /[\u064E-\u0650\u0652\u0653\u0656-\u065F\u0670\u06D6-\u06ED\u08F3]/;
const ANY_MARK = new RegExp(`(${SHADDA_OR_TANWEEN.source})|${OTHER_MARK.source}`, "g");
// A tatweel or narrow space is there to carry a mark, and goes with it. In 7:196 it also carries the
// shadda of a small ya, which would otherwise slide onto the lam and spell another word.
const EMPTY_SEAT = /\u202F|\u0640(?![\u0654\u0655])\u0651?/g;
const ALIF_WASLA = /\u0671/g;

const shaddaAndTanweenOnly = (word: string) =>
  word.replace(ANY_MARK, "$1").replace(EMPTY_SEAT, "").replace(ALIF_WASLA, "\u0627");

/** A fully vowelled word with only the marks that a level keeps. */
export function atTashkeel(word: string, level: TashkeelLevel): string {
  switch (level) {
    case 1:
      return word;
    case 2:
      return word.replace(SHORT_VOWEL, "");
    case 3:
      return shaddaAndTanweenOnly(word);
    case 4:
      return shaddaAndTanweenOnly(word).replace(SHADDA_OR_TANWEEN, "");
  }
}

/** A word without its final pause signs, which mean nothing outside the ayah. */
export const wordAlone = (word: string) => word.replace(/[\u06D6-\u06DC]+$/, "");
