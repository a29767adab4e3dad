const en = {
  search: "Search the Quran",
  searchHint: "Surah, 2:255, or a word",
  clearSearch: "Clear the search",
  lastRead: "Last read",
  browseBy: "Browse by",
  surahs: "Surahs",
  juz: "Juz",
  shareRead: (percent: string) => `${percent} read`,
  results: (count: number, figure: string) => `${figure} ${count === 1 ? "result" : "results"}`,
  nothingFound: "Nothing found",
  searchTips:
    "Try a surah’s name, a place such as 2:255 or juz 30, or words of the Quran or of its translation.",
  surahHasAyahs: (name: string, count: number) => `${name} has ${count} ayahs`,
  quranHasSurahs: (count: number) => `The Quran has ${count} surahs`,
  quranHasJuz: (count: number) => `The Quran has ${count} juz`,
  checkNumber: "Check the number and try again.",
  openSurah: (name: string) => `Open ${name}`,
};

const fr: typeof en = {
  search: "Rechercher dans le Coran",
  searchHint: "Sourate, 2:255 ou un mot",
  clearSearch: "Effacer la recherche",
  lastRead: "Dernières lectures",
  browseBy: "Parcourir par",
  surahs: "Sourates",
  juz: "Juz",
  shareRead: (percent) => `${percent} lu`,
  results: (count, figure) => `${figure} ${count < 2 ? "résultat" : "résultats"}`,
  nothingFound: "Aucun résultat",
  searchTips:
    "Essayez le nom d’une sourate, un repère comme 2:255 ou juz 30, ou des mots du Coran ou de sa traduction.",
  surahHasAyahs: (name, count) => `${name} compte ${count} versets`,
  quranHasSurahs: (count) => `Le Coran compte ${count} sourates`,
  quranHasJuz: (count) => `Le Coran compte ${count} juz`,
  checkNumber: "Vérifiez le numéro, puis réessayez.",
  openSurah: (name) => `Ouvrir ${name}`,
};

export const browseStrings = { en, fr };
