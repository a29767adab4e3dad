const en = {
  tables: {
    preferences: "Settings",
    savedWords: "Saved words",
    reviewEvents: "Reviews",
    sessions: "Sessions",
    bookmarks: "Bookmarks",
    ayahsRead: "Ayahs read",
    khatams: "Finished khatams",
    positions: "Last places",
    routine: "Daily practice",
    readingWeeks: "Self-timed readings",
    audioCache: "Audio cache",
    lastBackup: "Last backup",
  },
  faults: {
    otherTab: {
      title: "Mahir is open in another tab",
      detail:
        "Two tabs would overwrite each other’s progress. Carry on there, or close it and Mahir will open here.",
    },
    unreadable: {
      title: "Your data could not be read",
      detail: "Nothing has been changed or deleted. Try again.",
    },
    newer: {
      title: "Update Mahir to continue",
      detail:
        "Your data was saved by a newer version of the app. It is untouched, and will open once you update.",
    },
    noRoomToRepair: {
      title: "Some of your data needs repair",
      detail:
        "Mahir keeps a copy of damaged data before repairing it, and could not write that copy. Free some storage space, then try again.",
    },
    resetUnfinished: {
      title: "The reset is not finished",
      detail: "Some of your data could not be deleted yet. Try again to finish the reset.",
    },
  },
  stillUnreadable: {
    title: "Your data still cannot be read",
    detail:
      "Mahir has left it as it was. Free some storage space, restart your device, then open Mahir again.\n\nAs a last resort, reinstall Mahir (in a browser, clear this site’s data) and restore a backup file from Settings. That deletes the data here, so anything not in a backup is lost.",
  },
  rewriting: "Putting your data in place. Keep Mahir open.",
  unsaved: {
    title: "Latest changes not saved",
    text: "Storage may be full. Free some space and keep Mahir open: it will keep trying.",
  },
  damage: {
    title: "Some of your data was damaged",
    affected: (tables: string) => `Affected: ${tables}.`,
    kept: "Everything that could still be read has been kept.",
    snapshot: (date: string) =>
      `The snapshot of ${date} can bring back what is missing. Nothing newer is removed.`,
    noSnapshot: "If something is missing, you can restore a backup from Settings.",
    recover: "Recover from the snapshot",
    decline: "Continue without it",
    carryOn: "Continue",
    failed: "The recovery could not be finished. Free some storage space, then try again.",
  },
  crash: {
    title: "Something went wrong",
    detail: "This screen could not be shown. Your progress and saved words are safe.",
  },
};

const fr: typeof en = {
  tables: {
    preferences: "Réglages",
    savedWords: "Mots enregistrés",
    reviewEvents: "Révisions",
    sessions: "Séances",
    bookmarks: "Signets",
    ayahsRead: "Versets lus",
    khatams: "Khatmas achevées",
    positions: "Derniers passages",
    routine: "Pratique quotidienne",
    readingWeeks: "Lectures chronométrées",
    audioCache: "Cache audio",
    lastBackup: "Dernière sauvegarde",
  },
  faults: {
    otherTab: {
      title: "Mahir est ouvert dans un autre onglet",
      detail:
        "Chaque onglet écraserait les progrès de l’autre. Continuez là-bas, ou fermez-le pour que Mahir s’ouvre ici.",
    },
    unreadable: {
      title: "Vos données n’ont pas pu être lues",
      detail: "Rien n’a été modifié ni supprimé. Réessayez.",
    },
    newer: {
      title: "Mettez Mahir à jour pour continuer",
      detail:
        "Vos données viennent d’une version plus récente de l’application. Elles sont intactes et s’ouvriront après la mise à jour.",
    },
    noRoomToRepair: {
      title: "Certaines données sont à réparer",
      detail:
        "Mahir copie les données endommagées avant de les réparer, et n’a pas pu écrire cette copie. Libérez de l’espace de stockage, puis réessayez.",
    },
    resetUnfinished: {
      title: "L’effacement n’est pas terminé",
      detail: "Certaines données n’ont pas encore pu être supprimées. Réessayez pour terminer.",
    },
  },
  stillUnreadable: {
    title: "Vos données restent illisibles",
    detail:
      "Mahir n’y a pas touché. Libérez de l’espace de stockage, redémarrez votre appareil, puis rouvrez Mahir.\n\nEn dernier recours, réinstallez Mahir (dans un navigateur, effacez les données de ce site) et restaurez une sauvegarde dans les Réglages. Cela efface les données de Mahir\u00a0: tout ce qui n’est pas dans une sauvegarde sera perdu.",
  },
  rewriting: "Mise en place de vos données. Gardez Mahir ouvert.",
  unsaved: {
    title: "Modifications non enregistrées",
    text: "Le stockage est peut-être plein. Libérez de l’espace sans fermer Mahir\u00a0: il continue d’essayer.",
  },
  damage: {
    title: "Certaines données ont été endommagées",
    affected: (tables) => `Données touchées\u00a0: ${tables}.`,
    kept: "Tout ce qui restait lisible a été conservé.",
    snapshot: (date) =>
      `La copie automatique du ${date} peut rétablir ce qui manque. Rien de plus récent ne sera supprimé.`,
    noSnapshot: "S’il manque quelque chose, vous pouvez restaurer une sauvegarde dans les Réglages.",
    recover: "Récupérer depuis la copie",
    decline: "Continuer sans la copie",
    carryOn: "Continuer",
    failed: "La récupération n’a pas abouti. Libérez de l’espace de stockage, puis réessayez.",
  },
  crash: {
    title: "Un problème est survenu",
    detail: "Cet écran n’a pas pu s’afficher. Vos progrès et vos mots enregistrés sont intacts.",
  },
};

export const storageStrings = { en, fr };
