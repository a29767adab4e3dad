const unbroken = (text: string) => text.replace(/ /g, "\u00a0");

const en = {
  title: "Review",
  position: (position: string, total: string) => `${position} of ${total}`,
  showAyah: "Show ayah",
  skip: "Skip the review",
  showMarks: "Show full marks",
  hideMarks: "Hide full marks",
  question: "How did this word feel to read?",
  ratings: { again: "Again", familiar: "Familiar", comfortable: "Comfortable" },
  comesBack: (wait: string) => `Comes back in ${wait}`,
  units: (amount: number) =>
    amount === 1
      ? { minute: "min", day: "day", month: "month", year: "year" }
      : { minute: "min", day: "days", month: "months", year: "years" },

  roundOver: "That’s all for now",
  wordsReviewed: (count: number): string => (count === 1 ? "word reviewed" : "words reviewed"),
  ownView: "Ratings are your own view. They only set when a word comes back.",

  nothingDue: (date: string) => `Nothing due — next review on ${unbroken(date)}`,
  timePattern: "h:mm\u00a0a",
  nextAt: (time: string) =>
    `Your next word comes back at ${time}. Until then, keep reading and save any word that slows you down.`,
  noWords: "Save words from Word Lens",
  noWordsDetail: "Words you save come back for review, less often as they grow familiar.",
  steps: [
    "Tap a word while reading, or pause a drill.",
    "In Word Lens, tap Save.",
    "Open Review to practise it.",
  ],
  startReading: "Start reading",
};

const fr: typeof en = {
  title: "Révision",
  position: (position, total) => `${position} sur ${total}`,
  showAyah: "Afficher le verset",
  skip: "Passer la révision",
  showMarks: "Afficher tous les signes",
  hideMarks: "Masquer les signes",
  question: "Comment avez-vous trouvé ce mot\u202f?",
  ratings: { again: "À revoir", familiar: "Familier", comfortable: "À l’aise" },
  comesBack: (wait) => `Revient dans ${wait}`,
  units: (amount) =>
    amount < 2
      ? { minute: "min", day: "jour", month: "mois", year: "an" }
      : { minute: "min", day: "jours", month: "mois", year: "ans" },

  roundOver: "C’est tout pour le moment",
  wordsReviewed: (count) => (count < 2 ? "mot révisé" : "mots révisés"),
  ownView: "Vos appréciations sont personnelles. Elles fixent seulement le retour de chaque mot.",

  nothingDue: (date) => `Rien à réviser\u00a0— prochaine révision le ${unbroken(date)}`,
  timePattern: "H\u00a0'h'\u00a0mm",
  nextAt: (time) =>
    `Votre prochain mot revient à ${time}. D’ici là, continuez à lire et enregistrez les mots qui vous ralentissent.`,
  noWords: "Enregistrez des mots depuis la Loupe",
  noWordsDetail:
    "Les mots enregistrés reviennent en révision, moins souvent à mesure qu’ils deviennent familiers.",
  steps: [
    "Touchez un mot en lisant, ou mettez un exercice en pause.",
    "Dans la Loupe, touchez «\u00a0Enregistrer\u00a0».",
    "Ouvrez la Révision pour le travailler.",
  ],
  startReading: "Commencer à lire",
};

export const reviewStrings = { en, fr };
