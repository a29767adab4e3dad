const en = {
  title: "Settings",
  appearance: "Appearance",
  theme: "Theme",
  themes: { system: "System", light: "Light", dark: "Dark" },
  language: "App language",
  reading: "Reading",
  sessions: "Session defaults",

  startOver: "Start over",
  reset: "Reset all data",
  resetDetail: "Erase everything that Mahir keeps on this device",
  resetQuestion: "Reset all data?",
  resetWarning:
    "Your saved words, bookmarks, history, settings, reminder and downloaded audio will be erased for good. To keep a copy, save a backup first.",
  resetWord: "RESET",
  typeToConfirm: (word: string) => `Type ${word} to confirm`,
  resetConfirm: "Reset",
  resetDone: "All data was erased",
  resetFailed: "The device’s storage did not answer, so your data was not erased. Try again.",
};

const fr: typeof en = {
  title: "Réglages",
  appearance: "Apparence",
  theme: "Thème",
  themes: { system: "Système", light: "Clair", dark: "Sombre" },
  language: "Langue de l’application",
  reading: "Lecture",
  sessions: "Réglages des séances",

  startOver: "Repartir de zéro",
  reset: "Effacer toutes les données",
  resetDetail: "Supprime tout ce que Mahir conserve sur cet appareil",
  resetQuestion: "Tout effacer\u202f?",
  resetWarning:
    "Tout sera définitivement effacé\u00a0: mots, signets, historique, réglages, rappel et récitations téléchargées. Pour en garder une copie, faites d’abord une sauvegarde.",
  resetWord: "EFFACER",
  typeToConfirm: (word) => `Saisissez ${word} pour confirmer`,
  resetConfirm: "Effacer",
  resetDone: "Toutes les données ont été effacées",
  resetFailed:
    "Le stockage de l’appareil n’a pas répondu\u00a0: vos données n’ont pas été effacées. Réessayez.",
};

export const settingsStrings = { en, fr };
