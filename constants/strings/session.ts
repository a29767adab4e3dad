const WPM = { en: "wpm", fr: "mots/min" };

const en = {
  modes: { recognition: "Word Recognition", guided: "Guided Reading" },

  pace: "Pace",
  wpmUnit: WPM.en,
  wpm: (wpm: number) => `${wpm} ${WPM.en}`,
  paceNote: "Pace is a training setting. It says nothing of how well you read.",
  duration: "Duration",
  minutes: (minutes: number) => `${minutes} min`,
  tashkeel: "Tashkeel",
  level: (level: number, name: string) => `Level ${level}: ${name}`,
  levels: {
    1: { name: "Full marks", detail: "As in the mushaf" },
    2: { name: "No short vowels", detail: "Sukun and shadda stay" },
    3: { name: "Shadda and tanween", detail: "No other mark" },
    4: { name: "Bare letters", detail: "No marks at all" },
  },

  savedSet: "My saved words",
  commonSet: (size: string) => `The ${size} commonest words`,
  warmUpOf: (passage: string) => `Warm-up: ${passage}`,
  nothingSaved: "No saved words yet",
  howToSave: "Pause a drill or tap a word in the Reader, then save it from Word Lens.",
  chooseAnother: "Choose something else",

  progress: "Session progress",
  timeLeft: (time: string) => `${time} left`,
  onceMore: "Once more",
  tapToPause: "Tap the word to pause",
  pause: "Pause",
  resume: "Resume",
  previousWord: "Previous word",
  nextWord: "Next word",
  adjust: "Pace and tashkeel",
  end: "End",

  outsideSource: (place: string) => `Ayah ${place} is not in the passage that this link names.`,
  wordSetNotGuided: "A word set can be practised only in Word Recognition.",
  unreadable: "This link names no surah, juz or ayah that Mahir can read.",
};

const fr: typeof en = {
  modes: { recognition: "Reconnaissance des mots", guided: "Lecture guidée" },

  pace: "Rythme",
  wpmUnit: WPM.fr,
  wpm: (wpm) => `${wpm}\u00a0${WPM.fr}`,
  paceNote: "Le rythme est un réglage d’entraînement. Il ne dit rien de la qualité de votre lecture.",
  duration: "Durée",
  minutes: (minutes) => `${minutes}\u00a0min`,
  tashkeel: "Tashkil",
  level: (level, name) => `Niveau ${level}\u00a0: ${name}`,
  levels: {
    1: { name: "Tous les signes", detail: "Comme dans le mushaf" },
    2: { name: "Sans voyelles brèves", detail: "Le soukoun et la chadda restent" },
    3: { name: "Chadda et tanwin", detail: "Aucun autre signe" },
    4: { name: "Lettres seules", detail: "Aucun signe" },
  },

  savedSet: "Mes mots enregistrés",
  commonSet: (size) => `Les ${size} mots les plus fréquents`,
  warmUpOf: (passage) => `Échauffement\u00a0: ${passage}`,
  nothingSaved: "Aucun mot enregistré",
  howToSave: "Mettez un exercice en pause ou touchez un mot en lisant, puis enregistrez-le depuis la Loupe.",
  chooseAnother: "Choisir autre chose",

  progress: "Avancement de la séance",
  timeLeft: (time) => `Encore ${time}`,
  onceMore: "Encore une fois",
  tapToPause: "Touchez le mot pour faire une pause",
  pause: "Pause",
  resume: "Reprendre",
  previousWord: "Mot précédent",
  nextWord: "Mot suivant",
  adjust: "Rythme et tashkil",
  end: "Terminer",

  outsideSource: (place) => `Le verset ${place} ne fait pas partie du passage désigné par ce lien.`,
  wordSetNotGuided: "Une liste de mots ne se travaille qu’en Reconnaissance des mots.",
  unreadable: "Mahir ne reconnaît ni sourate, ni juz, ni verset dans ce lien.",
};

export const sessionStrings = { en, fr };
