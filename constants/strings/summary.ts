const en = {
  title: "Summary",
  words: (count: number): string => (count === 1 ? "word shown" : "words shown"),
  elapsed: "Elapsed time",
  audioLed: "Led by the recitation",
  ayahsCovered: "Ayahs covered",
  wordsSaved: "Words saved",
  savedForReview: "Saved for review",
  tooShort: "This session was under 5 seconds, so it was not recorded.",
  again: "Again",
  nextSurah: "Continue with the next surah",
  nextJuz: "Continue with the next juz",
  thePassage: "Continue with the passage",

  howWasPace: "How was the pace?",
  feelings: { tooFast: "Too fast", aboutRight: "About right", tooEasy: "Too easy" },
  stay: (pace: string) => `Stay at ${pace} for as long as it feels right.`,
  tryNext: (pace: string) => `Try ${pace} next time?`,
  slowest: "This is the slowest pace. Pause and step through the words in your own time.",
  fastest: "This is the fastest pace. For a new challenge, try fewer marks.",
  adopt: (pace: string) => `Use ${pace}`,
  paceSet: (pace: string) => `Your pace is now ${pace}.`,
};

const fr: typeof en = {
  title: "Bilan",
  words: (count) => (count < 2 ? "mot affiché" : "mots affichés"),
  elapsed: "Temps écoulé",
  audioLed: "Mené par la récitation",
  ayahsCovered: "Versets parcourus",
  wordsSaved: "Mots enregistrés",
  savedForReview: "Enregistrés pour la révision",
  tooShort: "Cette séance a duré moins de 5\u00a0secondes\u00a0: elle n’a pas été enregistrée.",
  again: "Recommencer",
  nextSurah: "Continuer avec la sourate suivante",
  nextJuz: "Continuer avec le juz suivant",
  thePassage: "Continuer avec le passage",

  howWasPace: "Comment était le rythme\u202f?",
  feelings: { tooFast: "Trop rapide", aboutRight: "Bien", tooEasy: "Trop facile" },
  stay: (pace) => `Restez à ${pace} tant que cela vous convient.`,
  tryNext: (pace) => `Essayer ${pace} la prochaine fois\u202f?`,
  slowest: "C’est le rythme le plus lent. Faites une pause et avancez mot à mot, à votre aise.",
  fastest: "C’est le rythme le plus rapide. Pour aller plus loin, essayez avec moins de signes.",
  adopt: (pace) => `Passer à ${pace}`,
  paceSet: (pace) => `Votre rythme est maintenant de ${pace}.`,
};

export const summaryStrings = { en, fr };
