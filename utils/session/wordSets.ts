import { WARM_UP_SIZE } from "@/constants/wordSets";
import type { WordSetSource } from "@/types/practice";
import type { AyahSpan, QuranText, WordPlace } from "@/types/quran";
import { ayahsIn } from "@/utils/quran/places";
import { atTashkeel } from "@/utils/quran/tashkeel";

import { formsIn, formsOfQuran, type WordForm } from "./wordForms";

const commonestWords = (text: QuranText, size: number): WordPlace[] =>
  [...formsOfQuran(text).values()]
    .sort((a, b) => b.count - a.count)
    .slice(0, size)
    .map(({ first }) => first);

/** Half of them the longest and half the rarest, in the passage's own order. */
function warmUpWords(text: QuranText, span: AyahSpan): WordPlace[] {
  const everywhere = formsOfQuran(text);
  const measure = ([form, { first, count }]: [string, WordForm]) => ({
    first,
    letters: atTashkeel(form, 4).length,
    count: everywhere.get(form)?.count ?? count,
  });
  const words = [...formsIn(ayahsIn(span).map((place) => text.ayah(place)))].map(measure);

  const longest = [...words].sort((a, b) => b.letters - a.letters || a.count - b.count);
  const rarest = [...words].sort((a, b) => a.count - b.count || b.letters - a.letters);
  const ranked = new Set([...longest.slice(0, WARM_UP_SIZE / 2), ...rarest.slice(0, WARM_UP_SIZE)]);
  const chosen = [...ranked].slice(0, WARM_UP_SIZE);
  return words.filter((word) => chosen.includes(word)).map(({ first }) => first);
}

const shuffled = (places: readonly WordPlace[], random: () => number): WordPlace[] =>
  places
    .map(({ surah, ayah, wordIndex }) => ({ place: { surah, ayah, wordIndex }, rank: random() }))
    .sort((a, b) => a.rank - b.rank)
    .map(({ place }) => place);

/** Shuffled sets give every word its chance in a short drill, and leave no order to learn by heart. */
export function wordsOfSet(
  source: WordSetSource,
  text: QuranText,
  saved: readonly WordPlace[],
  random: () => number,
): WordPlace[] {
  if (source.type === "warmup") return warmUpWords(text, source.span);
  return shuffled(source.type === "saved" ? saved : commonestWords(text, source.size), random);
}
