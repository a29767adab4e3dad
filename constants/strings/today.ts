const en = {
  title: "Today’s practice",
  start: "Start today’s practice",
  resume: "Resume today’s practice",
  more: "Practise more",
  doneToday: "Done for today",
  about: (minutes: number) => `About ${minutes} min`,
  left: (minutes: number) => `${minutes} min left`,
  range: (from: string, to: string) => `From ${from} to ${to}`,
  next: (passage: string) => `Next: ${passage}`,
  steps: { review: "Due words", drill: "Drill", guided: "Reading" },
  eachDay: "Each day",
  stepDetails: {
    review: "The words you saved, when their turn comes",
    drill: "The next passage, one word at a time",
    guided: "The same passage, whole, with each word lit in turn",
  },
  stepOf: (step: number, steps: number) => `Step ${step} of ${steps}`,
  stepTitle: (name: string, step: number, steps: number) => `Step ${step}/${steps} · ${name}`,
  wordsReviewed: "Words reviewed",
};

const fr: typeof en = {
  title: "Pratique du jour",
  start: "Commencer la pratique",
  resume: "Reprendre la pratique",
  more: "Pratiquer encore",
  doneToday: "C’est fait pour aujourd’hui",
  about: (minutes) => `Environ ${minutes}\u00a0min`,
  left: (minutes) => `Encore ${minutes}\u00a0min`,
  range: (from, to) => `De ${from} à ${to}`,
  next: (passage) => `À suivre\u00a0: ${passage}`,
  steps: { review: "Révision", drill: "Mot à mot", guided: "Lecture" },
  eachDay: "Chaque jour",
  stepDetails: {
    review: "Vos mots enregistrés, quand vient leur tour",
    drill: "Le passage suivant, un mot à la fois",
    guided: "Le même passage en entier, chaque mot éclairé à son tour",
  },
  stepOf: (step, steps) => `Étape ${step} sur ${steps}`,
  stepTitle: (name, step, steps) => `Étape ${step}/${steps} · ${name}`,
  wordsReviewed: "Mots révisés",
};

export const todayStrings = { en, fr };
