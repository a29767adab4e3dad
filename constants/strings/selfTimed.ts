const en = {
  begin: "Begin reading",
  finished: "I have finished",
  readAloud: "Read aloud in your own time, down to the button.",
  tapHesitant: "Read aloud, and tap any word that makes you hesitate.",
  paused: "The clock is stopped",
  pausedDetail: "Resume when you are ready to read on.",
  doubts: {
    tooShort:
      "That was too quick for reading aloud, so the time was not kept. Read to the end, then tap “I have finished”.",
    tooLong: "The clock seems to have been left running, so the time was not kept.",
  },
  aim: "The aim is measured recitation, not speed. The clock only shows hesitation fading.",

  findPace: "Find my pace",
  skip: "Skip",
  paceHeadline: "Read three ayahs aloud",
  paceDetail:
    "Take your own time, and tap when you reach the end. Mahir then suggests a pace to practise at. It does not listen.",
  yourRate: "words a minute",
  suggestion: (pace: string) => `We suggest ${pace}`,
  reciters: "Reciters read 30 to 71 words a minute. You can change your pace at any time.",

  reread: "Read it again",
  rereadHint: "One passage, three times, in your own time",
  rereadHeadline: "One passage, three readings",
  rereadDetail: "Read aloud in your own time. Listen to the reciter in between if you like.",
  length: "Length",
  lengths: { 50: "Short", 120: "Medium", 200: "Long" },
  readingOf: (round: number, rounds: number) => `Reading ${round} of ${rounds}`,
  beginRound: (round: number) => `Begin reading ${round}`,
  rounds: ["First", "Second", "Third"],
  notYet: "to come",
  tapped: "Words you tapped",
  tappedNote: "Saved words come back in Review.",
  nextPassage: "Next passage",

  chart: "Self-timed reading",
  chartName: "First-reading rate by week",
  chartNote:
    "Your first reading of each passage in Read it again, week by week. It is separate from training pace.",
  chartEmpty:
    "Time yourself on a short passage now and then, and see here how your reading changes over the weeks.",
};

const fr: typeof en = {
  begin: "Commencer à lire",
  finished: "J’ai terminé",
  readAloud: "Lisez à voix haute, jusqu’au bouton.",
  tapHesitant: "Lisez à voix haute et touchez les mots qui vous font hésiter.",
  paused: "Le chronomètre est arrêté",
  pausedDetail: "Reprenez quand vous voulez.",
  doubts: {
    tooShort:
      "C’était trop rapide pour une lecture à voix haute\u00a0: ce temps n’est pas gardé. Lisez jusqu’au bout, puis touchez «\u00a0J’ai terminé\u00a0».",
    tooLong: "Le chronomètre semble être resté en marche\u00a0: ce temps n’est pas gardé.",
  },
  aim: "Le but est une récitation posée, non la vitesse. Le chronomètre montre seulement l’hésitation qui s’efface.",

  findPace: "Trouver mon rythme",
  skip: "Passer",
  paceHeadline: "Lisez trois versets à voix haute",
  paceDetail:
    "Prenez votre temps et touchez le bouton à la fin. Mahir vous proposera un rythme, sans vous écouter.",
  yourRate: "mots par minute",
  suggestion: (pace) => `Nous suggérons ${pace}`,
  reciters: "Les récitateurs lisent 30 à 71 mots par minute. Vous pouvez changer de rythme à tout moment.",

  reread: "Lire et relire",
  rereadHint: "Un passage, trois fois, sans vous presser",
  rereadHeadline: "Un passage, trois lectures",
  rereadDetail:
    "Lisez à voix haute, sans vous presser. Entre deux lectures, vous pouvez écouter le récitateur.",
  length: "Longueur",
  lengths: { 50: "Court", 120: "Moyen", 200: "Long" },
  readingOf: (round, rounds) => `Lecture ${round} sur ${rounds}`,
  beginRound: (round) => `Commencer la lecture ${round}`,
  rounds: ["Première", "Deuxième", "Troisième"],
  notYet: "à venir",
  tapped: "Les mots touchés",
  tappedNote: "Les mots enregistrés reviennent dans la Révision.",
  nextPassage: "Passage suivant",

  chart: "Lecture chronométrée",
  chartName: "Débit en première lecture, par semaine",
  chartNote:
    "Votre première lecture de chaque passage dans «\u00a0Lire et relire\u00a0», semaine après semaine. Elle est distincte du rythme d’entraînement.",
  chartEmpty:
    "Chronométrez-vous de temps en temps sur un court passage, et voyez ici votre lecture évoluer au fil des semaines.",
};

export const selfTimedStrings = { en, fr };
