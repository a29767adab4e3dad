export interface AyahPlace {
  surah: number;
  ayah: number;
}

export interface WordPlace extends AyahPlace {
  /** Counted from 0 within the ayah. */
  wordIndex: number;
}

/** 1 is full marks and 4 is bare letters. */
export type TashkeelLevel = 1 | 2 | 3 | 4;

export type Language = "en" | "fr";
