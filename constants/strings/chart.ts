const en = {
  showList: "Show as a list",
  showChart: "Show as a chart",
  weekOf: (date: string) => `Week of ${date}`,
  summary: (title: string, first: string, last: string) => `${title}: from ${first} to ${last}`,
};

const fr: typeof en = {
  showList: "Afficher en liste",
  showChart: "Afficher en graphique",
  weekOf: (date) => `Semaine du ${date}`,
  summary: (title, first, last) => `${title}\u00a0: de ${first} à ${last}`,
};

export const chartStrings = { en, fr };
