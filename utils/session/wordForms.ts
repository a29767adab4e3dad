import type { BundledAyah, QuranText, WordPlace } from "@/types/quran";
import { wordAlone } from "@/utils/quran/tashkeel";

// Two words are the same form when their letters and marks agree, pause signs aside.

export interface WordForm {
  first: WordPlace;
  count: number;
}

/** In the order in which the forms first appear. */
export function formsIn(ayahs: readonly BundledAyah[]): Map<string, WordForm> {
  const forms = new Map<string, WordForm>();
  for (const { surah, ayah, words } of ayahs) {
    words.forEach((word, wordIndex) => {
      const form = wordAlone(word);
      const known = forms.get(form);
      if (known) known.count++;
      else forms.set(form, { first: { surah, ayah, wordIndex }, count: 1 });
    });
  }
  return forms;
}

const counted = new WeakMap<QuranText, Map<string, WordForm>>();

export function formsOfQuran(text: QuranText): Map<string, WordForm> {
  const forms = counted.get(text) ?? formsIn(text.ayahs);
  counted.set(text, forms);
  return forms;
}

/** Every place of one word's form. A plain scan, which is far quicker than counting all forms. */
export function occurrencesOf(text: QuranText, place: WordPlace): WordPlace[] {
  const form = wordAlone(text.word(place));
  const places: WordPlace[] = [];
  for (const { surah, ayah, words } of text.ayahs) {
    words.forEach((word, wordIndex) => {
      if (word.startsWith(form) && wordAlone(word) === form) places.push({ surah, ayah, wordIndex });
    });
  }
  return places;
}
