const en = {
  title: "Word Lens",
  save: "Save",
  unsave: "Unsave",
  removed: "Word removed",
  full: (limit: string) =>
    `You have ${limit} saved words, which is the limit. Remove some in Progress first.`,
  onlyHere: "Occurs once in the Quran",
  occurs: (times: string) => `Occurs ${times} times in the Quran`,
  sameForm: "With the same letters and marks",
  backToWord: "Back to the word",
  openInReader: "Open in the Reader",
};

const fr: typeof en = {
  title: "Loupe",
  save: "Enregistrer",
  unsave: "Retirer",
  removed: "Mot retiré",
  full: (limit) =>
    `Vous avez atteint la limite de ${limit} mots enregistrés. Retirez-en d’abord dans Progrès.`,
  onlyHere: "Apparaît une seule fois dans le Coran",
  occurs: (times) => `Apparaît ${times}\u00a0fois dans le Coran`,
  sameForm: "Avec les mêmes lettres et les mêmes signes",
  backToWord: "Revenir au mot",
  openInReader: "Lire dans la sourate",
};

export const lensStrings = { en, fr };
