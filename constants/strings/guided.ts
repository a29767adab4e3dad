const en = {
  play: "Play",
  pause: "Pause",
  previousAyah: "Previous ayah",
  nextAyah: "Next ayah",
  options: "Reading settings",
  topics: { reading: "Reading", recitation: "Recitation", offline: "Offline" },

  experimental: "Experimental",
  approximate: "approximate timing",

  paused: "Paused · tap any word",
  reciterLeads: "The reciter sets the pace",
  readAloud: "Your turn: read it aloud",
  round: (round: number, repeats: number) =>
    repeats === Infinity ? `Reading ${round}` : `${round} of ${repeats}`,

  repeats: "Each ayah",
  times: (count: number) => (count === 1 ? "Once" : `${count} times`),
  untilTimeUp: "Until time is up",
  yourTurn: "Your turn",
  yourTurnDetail: "After the reciter, the ayah is lit again in silence for you to read aloud.",
  timing: "Highlight timing",
  timings: { even: "Even spread", wordLength: "By word length" },
  timingNote:
    "By word length gives long vowels and pauses more time, and usually stays closer to the reciter.",
};

const fr: typeof en = {
  play: "Lecture",
  pause: "Pause",
  previousAyah: "Verset précédent",
  nextAyah: "Verset suivant",
  options: "Réglages de lecture",
  topics: { reading: "Lecture", recitation: "Récitation", offline: "Hors ligne" },

  experimental: "Expérimental",
  approximate: "synchronisation approximative",

  paused: "En pause · touchez un mot",
  reciterLeads: "Le récitateur donne le rythme",
  readAloud: "À vous\u00a0: lisez à voix haute",
  round: (round, repeats) => (repeats === Infinity ? `Lecture\u00a0${round}` : `${round} sur ${repeats}`),

  repeats: "Chaque verset",
  times: (count) => `${count}\u00a0fois`,
  untilTimeUp: "Jusqu’à la fin de la séance",
  yourTurn: "À vous",
  yourTurnDetail:
    "Après le récitateur, le verset s’éclaire de nouveau en silence pour que vous le lisiez à voix haute.",
  timing: "Synchronisation",
  timings: { even: "Régulière", wordLength: "Selon les mots" },
  timingNote:
    "«\u00a0Selon les mots\u00a0» laisse plus de temps aux voyelles longues et aux pauses, et suit en général mieux le récitateur.",
};

export const guidedStrings = { en, fr };
