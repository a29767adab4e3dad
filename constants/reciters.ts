export const reciterIds = ["alafasy", "husary", "husaryMuallim", "minshawy", "abdulBasit"] as const;

export type ReciterId = (typeof reciterIds)[number];

/** Light enough for the longest ayah, 2:282, to arrive well inside the timeout. */
export const defaultReciter: ReciterId = "alafasy";

interface Recording {
  name: string;
  /** Where the audio host keeps this recording's files. */
  folder: string;
  kbps: number;
  /** A rough pace, used only to estimate a download's size. */
  wordsPerMinute: number;
}

export const reciters: Record<ReciterId, Recording> = {
  alafasy: { name: "Mishary Alafasy", folder: "Alafasy_64kbps", kbps: 64, wordsPerMinute: 44 },
  husary: { name: "Al-Husary", folder: "Husary_64kbps", kbps: 64, wordsPerMinute: 31 },
  husaryMuallim: {
    name: "Al-Husary (Muallim)",
    folder: "Husary_Muallim_128kbps",
    kbps: 128,
    wordsPerMinute: 30,
  },
  minshawy: { name: "Al-Minshawi", folder: "Minshawy_Murattal_128kbps", kbps: 128, wordsPerMinute: 44 },
  abdulBasit: { name: "Abdul Basit", folder: "Abdul_Basit_Murattal_64kbps", kbps: 64, wordsPerMinute: 42 },
};
