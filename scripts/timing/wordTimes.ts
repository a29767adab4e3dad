import { readFileSync } from "node:fs";
import { resolve } from "node:path";
import * as z from "zod/mini";

import { bundledText } from "@/test/support/bundledText";
import { startOffsets } from "@/utils/quran/offsets";
import { isAyahPlace } from "@/utils/quran/places";

const FORM = '{ "surah:ayah": [[startMs, endMs] for each word] }';
const fileSchema = z.record(z.string(), z.array(z.tuple([z.number(), z.number()])));

interface TimedAyah {
  surah: number;
  words: string[];
  times: [startMs: number, endMs: number][];
  /** The last word's end. */
  durationMs: number;
}

function parseWordTimes(json: string): TimedAyah[] {
  const file = fileSchema.safeParse(JSON.parse(json));
  if (!file.success || Object.keys(file.data).length === 0) throw new Error(`It must have the form ${FORM}.`);
  return Object.entries(file.data).map(([key, times]) => {
    const [surah, ayah] = key.split(":").map(Number);
    const place = { surah, ayah };
    if (!/^\d+:\d+$/.test(key) || !isAyahPlace(place)) throw new Error(`There is no ayah ${key}.`);
    const { words } = bundledText.ayah(place);
    if (words.length !== times.length)
      throw new Error(`${key} has ${words.length} words, not ${times.length}.`);
    return { surah, words, times, durationMs: times[times.length - 1][1] };
  });
}

/** Reads the file named on the command line, or says what is wrong with it and exits. */
export function readWordTimes(): TimedAyah[] {
  const path = process.argv[2];
  try {
    if (!path) throw new Error(`Give the path of a JSON file of the form ${FORM}.`);
    // npm runs a script in the project's root, and tells it where the command was typed.
    return parseWordTimes(new TextDecoder().decode(readFileSync(resolve(process.env.INIT_CWD ?? ".", path))));
  } catch (error) {
    console.error(`Cannot read the word times. ${(error as Error).message}`);
    process.exit(1);
  }
}

/** The share of spoken time in which the lit word is the one being spoken. */
export function shareLitRight<Ayah extends TimedAyah>(
  ayahs: Ayah[],
  sharesOf: (ayah: Ayah) => number[],
): number {
  let rightMs = 0;
  let spokenMs = 0;
  for (const ayah of ayahs) {
    const lit = startOffsets(sharesOf(ayah).map((share) => share * ayah.durationMs));
    ayah.times.forEach(([start, end], word) => {
      rightMs += Math.max(0, Math.min(end, lit[word + 1]) - Math.max(start, lit[word]));
      spokenMs += end - start;
    });
  }
  return rightMs / spokenMs;
}

export const asPercentage = (share: number) => `${(share * 100).toFixed(1)}%`;
