const en = {
  loadFailed: "The Quran’s text did not load",
  listWords: "List the words",
  hideWords: "Hide the list",
  wordsOf: (place: string) => `Words of ${place}`,
  juz: (juz: number) => `Juz ${juz}`,
  hizb: "Quarter of a hizb",
  sajdah: "Sajdah",
  ayahs: (count: number) => `${count} ${count === 1 ? "ayah" : "ayahs"}`,
};

const fr: typeof en = {
  loadFailed: "Le texte du Coran n’a pas pu être chargé",
  listWords: "Lister les mots",
  hideWords: "Masquer la liste",
  wordsOf: (place) => `Mots de ${place}`,
  juz: (juz) => `Juz ${juz}`,
  hizb: "Quart de hizb",
  sajdah: "Prosternation",
  ayahs: (count) => `${count} ${count < 2 ? "verset" : "versets"}`,
};

export const quranStrings = { en, fr };
