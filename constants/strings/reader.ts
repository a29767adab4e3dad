const en = {
  options: "Reading settings",
  arabicSize: "Arabic size",
  playFrom: (place: string) => `Play from ${place}`,
  moreFor: (place: string) => `More for ${place}`,
  fromHere: "Practise from this ayah",
  endOf: (name: string) => `End of ${name}`,
  nextSurah: "Next surah",
  fromTheStart: "Begin again",
  goToAyah: "Go to ayah",
  ayahNumber: (count: number) => `Ayah number, from 1 to ${count}`,
  go: "Go",
  markUnread: "Mark surah as unread",
  ayahsRead: (read: number, total: number) => `${read} of ${total} ayahs read`,
  markUnreadQuestion: (name: string) => `Mark ${name} as unread?`,
  markUnreadDetail: "Its ayahs will no longer count toward your khatam. Bookmarks and saved words stay.",
  markUnreadConfirm: "Mark as unread",
};

const fr: typeof en = {
  options: "Réglages de lecture",
  arabicSize: "Taille de l’arabe",
  playFrom: (place) => `Écouter à partir de ${place}`,
  moreFor: (place) => `Autres actions pour ${place}`,
  fromHere: "Pratiquer à partir de ce verset",
  endOf: (name) => `Fin de la sourate ${name}`,
  nextSurah: "Sourate suivante",
  fromTheStart: "Reprendre au début",
  goToAyah: "Aller au verset",
  ayahNumber: (count) => `Numéro du verset, de 1 à ${count}`,
  go: "Aller",
  markUnread: "Marquer la sourate comme non lue",
  ayahsRead: (read, total) => `${read} ${read < 2 ? "verset lu" : "versets lus"} sur ${total}`,
  markUnreadQuestion: (name) => `Marquer ${name} comme non lue\u202f?`,
  markUnreadDetail:
    "Ses versets ne compteront plus dans votre khatma. Les signets et les mots enregistrés sont conservés.",
  markUnreadConfirm: "Marquer comme non lue",
};

export const readerStrings = { en, fr };
