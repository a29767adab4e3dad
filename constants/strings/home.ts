const en = {
  settings: "Settings",
  continue: "Continue",
  review: "Review",
  due: (count: number): string => (count === 1 ? "word due" : "words due"),
  invitation: "Set up your routine",
  invitationDetail: "Pace, length and place, in a minute",
  decline: "No thanks",
  declined: "You can set these at any time in Settings.",
};

const fr: typeof en = {
  settings: "Réglages",
  continue: "Continuer",
  review: "Révision",
  due: (count) => (count < 2 ? "mot à réviser" : "mots à réviser"),
  invitation: "Régler votre pratique",
  invitationDetail: "Rythme, durée et départ, en 1\u00a0min",
  decline: "Non merci",
  declined: "Vous retrouverez ces choix dans les Réglages.",
};

export const homeStrings = { en, fr };
