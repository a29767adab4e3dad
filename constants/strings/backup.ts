import { MAX_BACKUP_MEGABYTES } from "@/constants/limits";

const en = {
  title: "Backup",
  note: "Mahir has no account, so this device holds the only copy of your progress. A backup file keeps it safe and moves it to a new phone.",
  save: "Save a backup",
  lastSaved: (date: string) => `Last backup: ${date}`,
  neverSaved: "No backup yet",
  restore: "Restore",
  restoreDetail: "From a backup file",
  confirm: {
    title: "Restore this backup?",
    message: (date: string) =>
      `The backup of ${date} will replace the data here, which is kept aside so that you can undo this.`,
    replacesKept: "The data kept aside earlier will be deleted.",
    action: "Replace my data",
    data: "Data",
    here: "Here",
    inFile: "Backup",
    lastPractice: "Last practice",
    never: "None",
  },
  kept: {
    restore: {
      label: "Undo restore",
      detail: "Go back to the data from before",
      question: "Undo the restore?",
    },
    undo: {
      label: "Redo restore",
      detail: "Go back to the restored data",
      question: "Redo the restore?",
    },
  },
  switchMessage: "The data kept aside comes back, and the data here is kept aside in its place.",
  deleteKept: {
    label: "Delete the data kept aside",
    question: "Delete the data kept aside?",
    message: "This frees its space, and you can no longer go back to it. The data in use stays as it is.",
    action: "Delete",
  },
  working: {
    save: "Preparing your backup…",
    read: "Opening the file…",
    restore: "Restoring your backup…",
    switch: "Bringing your data back…",
    delete: "Deleting…",
  },
  done: {
    save: "Keep the backup file somewhere other than this device.",
    restore: "Your backup is restored.",
    switch: "The data kept aside is back in use.",
    delete: "The data kept aside is deleted.",
  },
  failed: {
    save: "The backup could not be made. Free some storage space, then try again.",
    read: "The file could not be opened. Copy it to this device, then try again.",
    restore:
      "The backup could not be stored, so your data is as it was. Free some storage space, then try again.",
    switch: "That could not be done, so your data is as it was. Free some storage space, then try again.",
    delete: "The data kept aside could not all be deleted. The data in use is not affected.",
  },
  textMissing:
    "Nothing was restored: saved words are checked against the Quran’s text, which did not load. Check your connection, then try again.",
  refused: {
    title: "Nothing was changed",
    oversized: `This file is too large: a backup is at most ${MAX_BACKUP_MEGABYTES} MB.`,
    empty: "This file is empty. Send or download the backup again.",
    cutOff: "This backup is cut off or damaged. Send or download it again.",
    foreign: "This file is not a Mahir backup. Choose a file made by “Save a backup”.",
    newer: "This backup comes from a newer version of Mahir. Update the app, then try again.",
    incomplete: "A part of this backup is missing or was altered. Try another copy of it.",
    badRow: (table: string, row: string) =>
      `This backup is damaged: entry ${row} of “${table}” is not valid. Try another copy of it.`,
    tooMany: (table: string, limit: string) => `“${table}” in this backup is over the limit of ${limit}.`,
  },
};

const fr: typeof en = {
  title: "Sauvegarde",
  note: "Mahir fonctionne sans compte\u00a0: cet appareil détient la seule copie de vos progrès. Une sauvegarde les protège et les transfère sur un nouveau téléphone.",
  save: "Faire une sauvegarde",
  lastSaved: (date) => `Dernière sauvegarde\u00a0: ${date}`,
  neverSaved: "Aucune sauvegarde",
  restore: "Restaurer",
  restoreDetail: "Depuis un fichier de sauvegarde",
  confirm: {
    title: "Restaurer cette sauvegarde\u202f?",
    message: (date) =>
      `La sauvegarde du ${date} remplacera vos données actuelles, qui seront mises de côté pour pouvoir revenir en arrière.`,
    replacesKept: "Les données déjà mises de côté seront supprimées.",
    action: "Remplacer mes données",
    data: "Données",
    here: "Ici",
    inFile: "Fichier",
    lastPractice: "Dernière pratique",
    never: "Aucune",
  },
  kept: {
    restore: {
      label: "Défaire la restauration",
      detail: "Revenir aux données d’avant",
      question: "Défaire la restauration\u202f?",
    },
    undo: {
      label: "Rétablir la restauration",
      detail: "Revenir aux données restaurées",
      question: "Rétablir la restauration\u202f?",
    },
  },
  switchMessage:
    "Les données mises de côté reviennent, et les données actuelles sont mises de côté à leur place.",
  deleteKept: {
    label: "Supprimer les données mises de côté",
    question: "Supprimer les données mises de côté\u202f?",
    message:
      "Leur espace sera libéré et vous ne pourrez plus y revenir. Vos données actuelles ne changent pas.",
    action: "Supprimer",
  },
  working: {
    save: "Préparation de la sauvegarde…",
    read: "Ouverture du fichier…",
    restore: "Restauration en cours…",
    switch: "Retour à vos données…",
    delete: "Suppression…",
  },
  done: {
    save: "Conservez le fichier de sauvegarde ailleurs que sur cet appareil.",
    restore: "Votre sauvegarde est restaurée.",
    switch: "Les données mises de côté sont de retour.",
    delete: "Les données mises de côté sont supprimées.",
  },
  failed: {
    save: "La sauvegarde n’a pas pu être créée. Libérez de l’espace de stockage, puis réessayez.",
    read: "Le fichier n’a pas pu être ouvert. Copiez-le sur cet appareil, puis réessayez.",
    restore:
      "La restauration a échoué et vos données n’ont pas changé. Libérez de l’espace de stockage, puis réessayez.",
    switch:
      "L’opération a échoué et vos données n’ont pas changé. Libérez de l’espace de stockage, puis réessayez.",
    delete:
      "Les données mises de côté n’ont pas toutes pu être supprimées. Vos données actuelles sont intactes.",
  },
  textMissing:
    "Rien n’a été restauré\u00a0: les mots enregistrés sont vérifiés d’après le texte du Coran, qui n’a pas pu être chargé. Vérifiez votre connexion, puis réessayez.",
  refused: {
    title: "Rien n’a été modifié",
    oversized: `Ce fichier est trop volumineux\u00a0: une sauvegarde ne dépasse pas ${MAX_BACKUP_MEGABYTES}\u00a0Mo.`,
    empty: "Ce fichier est vide. Renvoyez ou téléchargez à nouveau la sauvegarde.",
    cutOff: "Cette sauvegarde est tronquée ou endommagée. Renvoyez-la ou téléchargez-la à nouveau.",
    foreign:
      "Ce fichier n’est pas une sauvegarde de Mahir. Choisissez un fichier créé par «\u00a0Faire une sauvegarde\u00a0».",
    newer:
      "Cette sauvegarde vient d’une version plus récente de Mahir. Mettez l’application à jour, puis réessayez.",
    incomplete: "Une partie de cette sauvegarde manque ou a été modifiée. Essayez une autre copie.",
    badRow: (table, row) =>
      `Cette sauvegarde est endommagée\u00a0: l’entrée ${row} de «\u00a0${table}\u00a0» n’est pas valide. Essayez une autre copie.`,
    tooMany: (table, limit) => `Dans cette sauvegarde, «\u00a0${table}\u00a0» dépasse la limite de ${limit}.`,
  },
};

export const backupStrings = { en, fr };
