const en = {
  appName: "Mahir",
  home: "Home",
  read: "Read",
  progress: "Progress",
  back: "Back",
  close: "Close",
  cancel: "Cancel",
  done: "Done",
  undo: "Undo",
  tryAgain: "Try again",
  goHome: "Go to Home",
  notFound: "Nothing is at this link",
  notFoundDetail: "Check the link, or start again from Home.",
  decrease: (name: string) => `Decrease ${name.toLowerCase()}`,
  increase: (name: string) => `Increase ${name.toLowerCase()}`,
};

const fr: typeof en = {
  appName: "Mahir",
  home: "Accueil",
  read: "Lire",
  progress: "Progrès",
  back: "Retour",
  close: "Fermer",
  cancel: "Annuler",
  done: "Terminé",
  undo: "Annuler",
  tryAgain: "Réessayer",
  goHome: "Aller à l’accueil",
  notFound: "Ce lien ne mène nulle part",
  notFoundDetail: "Vérifiez le lien ou repartez de l’accueil.",
  decrease: (name) => `Diminuer\u00a0: ${name.toLowerCase()}`,
  increase: (name) => `Augmenter\u00a0: ${name.toLowerCase()}`,
};

export const commonStrings = { en, fr };
